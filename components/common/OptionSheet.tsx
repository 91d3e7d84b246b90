import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Selects one of a few values, and closes on selection. */
export function OptionSheet<Value extends string>({
  values,
  getLabel,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {values.map((value) => (
          <OptionRow
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
