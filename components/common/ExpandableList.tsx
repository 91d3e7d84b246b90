import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';

const INITIAL_ITEM_COUNT = 3;
const PAGE_SIZE = 10;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Must set the `key` of the element that it returns. */
  renderItem: (item: Item) => ReactElement;
}

/** Renders a long list page by page inside a scroll view, where it cannot be virtualised. */
export function ExpandableList<Item>({
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const remainingCount = items.length - visibleCount;

  return (
    <View className="gap-3">
      {items.slice(0, visibleCount).map(renderItem)}
      {remainingCount > 0 && (
        <ActionButton
          variant="text"
          size="small"
          label={t('showMore', { remainingCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
