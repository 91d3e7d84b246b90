import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadImportColumn, LeadImportField } from '../../services/api/generated';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { ColumnFieldPicker } from './ColumnFieldPicker';

interface ColumnMappingSectionProps {
  columns: LeadImportColumn[];
  isDisabled: boolean;
  onChange: (columnIndex: number, field: LeadImportField) => void;
}

/** Leaves out columns with no values: a contacts export has dozens of them. */
export function ColumnMappingSection({
  columns,
  isDisabled,
  onChange,
}: ColumnMappingSectionProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Section
      title={t('import.columnsTitle')}
      className={clsx(isDisabled && 'pointer-events-none opacity-50')}>
      <AppText variant="small" color="muted">
        {t('import.columnsHint')}
      </AppText>
      {columns.map((column, index) =>
        column.sampleValue === '' ? null : (
          <ColumnFieldPicker
            key={index}
            label={column.header || t('import.unnamedColumn', { number: index + 1 })}
            column={column}
            onChange={(field) => onChange(index, field)}
          />
        )
      )}
    </Section>
  );
}
