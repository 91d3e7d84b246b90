import orderBy from 'lodash/orderBy';

export function sortNewestFirst<T extends { createdAt: string }>(records: readonly T[]): T[] {
  return orderBy(records, (record) => Date.parse(record.createdAt), 'desc');
}
