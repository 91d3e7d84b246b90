import flatMap from 'lodash/flatMap';

export interface ListGroup<Name, Item> {
  name: Name;
  items: readonly Item[];
}

/**
 * Flattens `groups` into list rows, with each name as the header row of its items. Empty groups
 * are omitted. The last group is the remainder, so it has no header when it is the only one.
 */
export function flattenGroups<Name, Item>(groups: ListGroup<Name, Item>[]): (Name | Item)[] {
  const filledGroups = groups.filter((group) => group.items.length > 0);
  // Array.prototype.flatMap is several times slower on thousands of rows.
  const rows = flatMap(filledGroups, (group) => [group.name, ...group.items]);
  return rows[0] === groups.at(-1)?.name ? rows.slice(1) : rows;
}
