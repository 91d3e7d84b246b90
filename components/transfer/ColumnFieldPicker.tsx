import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadImportColumn, LeadImportField } from '../../services/api/generated';
import { OptionSheet } from '../common/OptionSheet';
import { SelectField } from '../common/SelectField';

const MAX_SAMPLE_LENGTH = 40;
const FIELDS: LeadImportField[] = [
  'ignore',
  'name',
  'phone',
  'email',
  'notes',
  'interest',
  'status',
  'firstName',
  'middleName',
  'lastName',
  'areaCode',
];

interface ColumnFieldPickerProps {
  label: string;
  column: LeadImportColumn;
  onChange: (field: LeadImportField) => void;
}

export function ColumnFieldPicker({
  label,
  column,
  onChange,
}: ColumnFieldPickerProps): ReactElement {
  const { t } = useTranslation('transfer');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sampleValue = truncate(column.sampleValue, { length: MAX_SAMPLE_LENGTH });

  return (
    <>
      <SelectField
        label={label}
        hint={t('import.example', { value: sampleValue })}
        valueText={t(`import.fields.${column.field}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        values={FIELDS}
        getLabel={(field) => t(`import.fields.${field}`)}
        selectedValue={column.field}
        onSelect={onChange}
      />
    </>
  );
}
