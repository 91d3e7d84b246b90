import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { ShortlistForm } from '../../components/shortlists/ShortlistForm';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function ShortlistFormScreen({ route }: ScreenProps<'ShortlistForm'>): ReactElement {
  const { t } = useTranslation('leads');
  const lead = useRecord('lead', route.params.leadId);
  if (!lead) {
    return (
      <MissingRecordScreen headerTitle={t('details.title')} title={t('details.missingTitle')} />
    );
  }

  return <ShortlistForm lead={lead} />;
}
