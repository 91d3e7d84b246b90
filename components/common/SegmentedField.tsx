import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { ChipFieldProps, ChipOption } from './ChipGroup';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';

interface SegmentedFieldProps<Value> extends ChipFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three options that share the width of one track. */
export function SegmentedField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedFieldProps<Value>): ReactElement {
  function renderSegment(option: ChipOption<Value>): ReactElement {
    const isSelected = option.value === value;
    const color = isSelected ? 'primary' : 'foreground';

    return (
      <Pressable
        key={option.label}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        className={clsx(
          'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-full border px-2 active:opacity-70',
          isSelected ? 'border-primary bg-primary-tint' : 'border-transparent'
        )}>
        {option.icon && <Icon name={option.icon} size={18} color={color} />}
        <AppText variant="small" weight="semibold" color={color} className="shrink">
          {option.label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" className="flex-row rounded-full bg-subtle p-1">
        {options.map(renderSegment)}
      </View>
    </FieldFrame>
  );
}
