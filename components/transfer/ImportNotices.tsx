import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadImportReport } from '../../services/api/generated';
import { Notice } from '../common/Notice';

export function ImportNotices({ report }: { report: LeadImportReport }): ReactElement {
  const { t } = useTranslation('transfer');
  const sheetNames = report.skippedSheetNames.join(', ');
  return (
    <>
      {report.newCount === 0 && (
        <Notice tone="warning" message={report.mappingError ?? t('import.nothingNew')} />
      )}
      {sheetNames !== '' && <Notice message={t('import.skippedSheets', { sheetNames })} />}
    </>
  );
}
