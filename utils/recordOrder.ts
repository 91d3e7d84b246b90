export function sortNewestFirst<T extends { createdAt: string }>(records: readonly T[]): T[] {
  return records
    .map((record) => ({ record, createdAtMs: Date.parse(record.createdAt) }))
    .sort((first, second) => second.createdAtMs - first.createdAtMs)
    .map(({ record }) => record);
}
