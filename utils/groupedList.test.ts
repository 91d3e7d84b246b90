import { flattenGroups } from './groupedList';

function getRows(pinnedItems: number[], otherItems: number[]) {
  return flattenGroups([
    { name: 'pinned', items: pinnedItems },
    { name: 'others', items: otherItems },
  ]);
}

it('puts a header before the items of each group', () => {
  expect(getRows([1], [2, 3])).toEqual(['pinned', 1, 'others', 2, 3]);
});

it('omits an empty group', () => {
  expect(getRows([1], [])).toEqual(['pinned', 1]);
});

it('omits the header of the last group when it is the only one', () => {
  expect(getRows([], [2, 3])).toEqual([2, 3]);
});
