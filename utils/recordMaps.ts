import groupBy from 'lodash/groupBy';

import type { Agent, RecordOf, RecordType, SyncedRecord } from './records';

/** Every record of one account, by type and id. */
export type RecordMaps = { readonly [T in RecordType]: ReadonlyMap<string, RecordOf<T>> };

export interface RecordWrite {
  recordType: RecordType;
  id: string;
  /** Null deletes the record. */
  record: SyncedRecord | null;
}

export const RECORD_TYPES: RecordType[] = [
  'agent',
  'property',
  'lead',
  'visit',
  'enquiry',
  'shortlist',
];

export const EMPTY_RECORD_MAPS: RecordMaps = {
  agent: new Map(),
  property: new Map(),
  lead: new Map(),
  visit: new Map(),
  enquiry: new Map(),
  shortlist: new Map(),
};

/** An account has exactly one agent record, which sign-in stores. */
export function getAgent(maps: RecordMaps): Agent {
  const [agent] = maps.agent.values();
  if (!agent) {
    throw new Error('maps.agent is empty; expected exactly one agent record');
  }
  return agent;
}

export function buildRecordWrite(recordType: RecordType, record: SyncedRecord): RecordWrite {
  return { recordType, id: record.id, record };
}

/** Copies only the maps that `writes` touch, so subscribers of the other types do not render. */
export function applyRecordWrites(maps: RecordMaps, writes: readonly RecordWrite[]): RecordMaps {
  const writesByType = groupBy(writes, (write) => write.recordType);
  let nextMaps = maps;
  for (const recordType of RECORD_TYPES) {
    const typeWrites = writesByType[recordType];
    if (typeWrites) {
      nextMaps = { ...nextMaps, [recordType]: copyWithWrites(maps[recordType], typeWrites) };
    }
  }
  return nextMaps;
}

function copyWithWrites(
  records: ReadonlyMap<string, SyncedRecord>,
  writes: readonly RecordWrite[]
): ReadonlyMap<string, SyncedRecord> {
  const nextRecords = new Map(records);
  for (const { id, record } of writes) {
    if (record) {
      nextRecords.set(id, record);
    } else {
      nextRecords.delete(id);
    }
  }
  return nextRecords;
}
