import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { SearchBar } from './SearchBar';

export interface PickerOption {
  key: string;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface PickerSource<Item> {
  items: readonly Item[];
  getOption: (item: Item) => PickerOption;
  searchItems: (items: readonly Item[], query: string) => readonly Item[];
  /** Shown when `items` is empty. */
  emptyMessage?: string;
}

interface PickerListProps<Item> extends PickerSource<Item> {
  role: 'radio' | 'checkbox';
  isSelected: (key: string) => boolean;
  onPressItem: (item: Item) => void;
}

/** The search bar and virtualized list inside PickerSheet and MultiPickerSheet. */
export function PickerList<Item>({
  items,
  getOption,
  searchItems,
  emptyMessage,
  role,
  isSelected,
  onPressItem,
}: PickerListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const [query, setQuery] = useState('');
  const matchingItems = useMemo(() => searchItems(items, query), [searchItems, items, query]);

  function renderItem({ item }: { item: Item }): ReactElement {
    const { key, ...option } = getOption(item);
    return (
      <View className="px-4 pb-1">
        <OptionRow
          {...option}
          role={role}
          isSelected={isSelected(key)}
          onPress={() => onPressItem(item)}
        />
      </View>
    );
  }

  return (
    <View className="flex-1 gap-3">
      <SearchBar placeholder={t('search.label')} onSearch={setQuery} className="mx-4" />
      <FlashList
        data={matchingItems}
        keyExtractor={(item) => getOption(item).key}
        renderItem={renderItem}
        renderScrollComponent={SheetScrollView}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText color="muted" className="p-6 text-center">
            {items.length === 0 ? emptyMessage : t('search.noResults')}
          </AppText>
        }
      />
    </View>
  );
}
