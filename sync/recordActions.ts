import type { AccountCache } from '../stores/accountCache';
import { buildRecordWrite } from '../utils/recordMaps';
import type {
  CreatableRecordType,
  DeletableRecordType,
  NewRecordFields,
  RecordChanges,
  RecordOf,
  RecordType,
  SyncedRecord,
} from '../utils/records';
import type { Outbox } from './outbox';
import type { SyncEngine } from './syncEngine';

/** The edits resolve once they are on disk, online or not. */
export interface RecordActions {
  getRecord: <T extends RecordType>(recordType: T, id: string) => RecordOf<T> | undefined;
  createRecord: <T extends CreatableRecordType>(
    recordType: T,
    fields: NewRecordFields<T>
  ) => Promise<RecordOf<T>>;
  /** Pass only the changed fields, so that another device's edits to the others survive. */
  updateRecord: <T extends RecordType>(
    recordType: T,
    id: string,
    changes: RecordChanges<T>
  ) => Promise<void>;
  deleteRecord: (recordType: DeletableRecordType, id: string) => Promise<void>;
  /** Caches the new version of a record that a direct API call returned. */
  storeRecord: <T extends RecordType>(recordType: T, record: RecordOf<T>) => Promise<void>;
}

interface Dependencies {
  cache: AccountCache;
  outbox: Outbox;
  syncEngine: SyncEngine;
  createUuid: () => string;
}

export function createRecordActions(dependencies: Dependencies): RecordActions {
  const { cache, outbox, syncEngine, createUuid } = dependencies;

  const getRecord: RecordActions['getRecord'] = (recordType, id) =>
    cache.getState().records[recordType].get(id);

  return {
    getRecord,

    async createRecord(recordType, fields) {
      const recordId = createUuid();
      await outbox.enqueueEdit({ kind: 'create', recordType, recordId, fields });
      const record = getRecord(recordType, recordId);
      if (!record) {
        throw new Error(`Created ${recordType} ${recordId} is missing from the cache`);
      }
      return record;
    },

    updateRecord: (recordType, recordId, fields) =>
      outbox.enqueueEdit({ kind: 'update', recordType, recordId, fields }),

    deleteRecord: (recordType, recordId) =>
      outbox.enqueueEdit({ kind: 'delete', recordType, recordId, fields: {} }),

    async storeRecord(recordType, record) {
      // A pull in flight may hold an earlier version, and must not be committed after this one.
      await syncEngine.runBetweenCycles(() =>
        cache.commit(({ serverRecords }) =>
          isSuperseded(record, serverRecords[recordType].get(record.id))
            ? {}
            : { recordWrites: [buildRecordWrite(recordType, record)] }
        )
      );
      void syncEngine.sync();
    },
  };
}

/** Whether a pull has already delivered a later version of `record`, or its deletion. */
function isSuperseded(record: SyncedRecord, cachedRecord: SyncedRecord | undefined): boolean {
  return !cachedRecord || Date.parse(cachedRecord.updatedAt) > Date.parse(record.updatedAt);
}
