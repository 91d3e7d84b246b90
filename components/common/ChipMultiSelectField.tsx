import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { ChipGroup, type ChipFieldProps } from './ChipGroup';

interface ChipMultiSelectFieldProps<Value> extends ChipFieldProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ChipMultiSelectField<Value>({
  values,
  onChange,
  ...fieldProps
}: ChipMultiSelectFieldProps<Value>): ReactElement {
  return (
    <ChipGroup
      {...fieldProps}
      role="checkbox"
      isSelected={(value) => values.includes(value)}
      onPressOption={(value) => onChange(xor(values, [value]))}
    />
  );
}
