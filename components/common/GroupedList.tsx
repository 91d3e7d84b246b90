import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import { flattenGroups, type ListGroup } from '../../utils/groupedList';
import { AppText } from './AppText';

type ForwardedListProps = Pick<
  FlashListProps<unknown>,
  'refreshControl' | 'contentContainerStyle' | 'ListEmptyComponent'
>;

interface GroupedListProps<Name, Item> extends ForwardedListProps {
  groups: ListGroup<Name, Item>[];
  getGroupTitle: (name: Name) => string;
  renderRecord: (record: Item) => ReactElement;
}

export function GroupedList<Name extends string, Item extends { id: string }>({
  groups,
  getGroupTitle,
  renderRecord,
  ...listProps
}: GroupedListProps<Name, Item>): ReactElement {
  const rows = useMemo(() => flattenGroups(groups), [groups]);

  function renderRow({ item: row }: { item: Name | Item }): ReactElement {
    if (typeof row !== 'string') return renderRecord(row);
    return (
      <AppText variant="small" weight="bold" color="muted" role="heading" className="px-6 py-2">
        {getGroupTitle(row)}
      </AppText>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => (typeof row === 'string' ? 'header' : 'record')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList scrolls a row inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
