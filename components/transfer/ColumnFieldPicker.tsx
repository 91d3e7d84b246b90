import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeadImportColumn, LeadImportField } from '../../services/api/generated';
import { OptionRow } from '../common/OptionRow';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';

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

  function selectField(field: LeadImportField): void {
    setIsSheetVisible(false);
    onChange(field);
  }

  return (
    <>
      <SelectField
        label={label}
        hint={t('import.example', { value: sampleValue })}
        valueText={t(`import.fields.${column.field}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={label} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup">
          {FIELDS.map((field) => (
            <OptionRow
              key={field}
              label={t(`import.fields.${field}`)}
              isSelected={field === column.field}
              onPress={() => selectField(field)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
