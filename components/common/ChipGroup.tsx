import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { FilterChip } from './FilterChip';
import type { IconName } from './Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChipFieldProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
}

interface ChipGroupProps<Value> extends ChipFieldProps<Value> {
  role: 'radio' | 'checkbox';
  isSelected: (value: Value) => boolean;
  onPressOption: (value: Value) => void;
}

/** The labeled, wrapping chips inside ChipSelectField and ChipMultiSelectField. */
export function ChipGroup<Value>({
  options,
  role,
  isSelected,
  onPressOption,
  ...fieldProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ value, label, icon }) => (
          <FilterChip
            key={label}
            role={role}
            label={label}
            icon={icon}
            isSelected={isSelected(value)}
            onPress={() => onPressOption(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
