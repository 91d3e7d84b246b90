import { useMemo, useState, type ReactElement } from 'react';

import type { PickerSource } from './PickerList';
import { PickerSheet } from './PickerSheet';
import { SelectField, type SelectFieldProps } from './SelectField';

interface PickerFieldProps<Item>
  extends PickerSource<Item>, Omit<SelectFieldProps, 'valueText' | 'onPress'> {
  selectedKey: string | null;
  onSelect: (item: Item) => void;
}

/** A form field that selects one item from a searchable sheet. */
export function PickerField<Item>({
  items,
  getOption,
  searchItems,
  emptyMessage,
  selectedKey,
  onSelect,
  ...fieldProps
}: PickerFieldProps<Item>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedItem = useMemo(
    () => items.find((item) => getOption(item).key === selectedKey),
    [items, getOption, selectedKey]
  );

  return (
    <>
      <SelectField
        valueText={selectedItem === undefined ? null : getOption(selectedItem).label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <PickerSheet
        title={fieldProps.label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        items={items}
        getOption={getOption}
        searchItems={searchItems}
        emptyMessage={emptyMessage}
        selectedKey={selectedKey}
        onSelect={onSelect}
      />
    </>
  );
}
