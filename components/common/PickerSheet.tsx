import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PickerList, type PickerSource } from './PickerList';
import type { SheetProps } from './Sheet';
import { SheetModal } from './SheetModal';

interface PickerSheetProps<Item> extends PickerSource<Item>, Omit<SheetProps, 'children'> {
  selectedKey: string | null;
  onSelect: (item: Item) => void;
}

/** Selects one item, and closes on selection. */
export function PickerSheet<Item>({
  title,
  isVisible,
  onClose,
  selectedKey,
  onSelect,
  ...source
}: PickerSheetProps<Item>): ReactElement | null {
  const insets = useSafeAreaInsets();

  function selectItem(item: Item): void {
    onSelect(item);
    onClose();
  }

  if (!isVisible) return null;
  return (
    <SheetModal title={title} onClose={onClose} isFullHeight>
      <PickerList
        {...source}
        role="radio"
        isSelected={(key) => key === selectedKey}
        onPressItem={selectItem}
      />
      <View style={{ height: insets.bottom }} />
    </SheetModal>
  );
}
