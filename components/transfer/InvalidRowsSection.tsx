import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvalidImportRow } from '../../services/api/generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { ExpandableList } from '../common/ExpandableList';

export function InvalidRowsSection({ rows }: { rows: InvalidImportRow[] }): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Section title={t('import.invalidRowsTitle')}>
      <ExpandableList
        items={rows}
        renderItem={({ rowNumber, name, reason }) => (
          <Card key={rowNumber} className="gap-1">
            <AppText variant="label" numberOfLines={1}>
              {compact([t('import.row', { number: rowNumber }), name]).join(' · ')}
            </AppText>
            <AppText variant="small" color="error">
              {reason}
            </AppText>
          </Card>
        )}
      />
    </Section>
  );
}
