import type { ReactElement } from 'react';

import { ChipGroup, type ChipFieldProps } from './ChipGroup';

interface ChipSelectFieldProps<Value> extends ChipFieldProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipSelectField<Value>({
  value,
  onChange,
  ...fieldProps
}: ChipSelectFieldProps<Value>): ReactElement {
  return (
    <ChipGroup
      {...fieldProps}
      role="radio"
      isSelected={(optionValue) => optionValue === value}
      onPressOption={onChange}
    />
  );
}
