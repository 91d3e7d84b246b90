import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountChanges, AccountSnapshot } from '../services/database/accountRows';
import type { LocalDatabase } from '../services/database/localDatabase';
import { getDisplayedRecords } from '../utils/outbox/displayedRecords';
import type { Operation } from '../utils/outbox/operations';
import { applyOutboxChanges } from '../utils/outbox/outboxChanges';
import { applyRecordWrites, EMPTY_RECORD_MAPS, type RecordMaps } from '../utils/recordMaps';

export interface CacheState {
  /** The records as the server last sent them. */
  serverRecords: RecordMaps;
  /** The outbox, oldest first. */
  operations: readonly Operation[];
  /** What screens show: `serverRecords` with `operations` applied on top. */
  records: RecordMaps;
  values: Readonly<Record<string, unknown>>;
}

export const EMPTY_CACHE_STATE: CacheState = {
  serverRecords: EMPTY_RECORD_MAPS,
  operations: [],
  records: EMPTY_RECORD_MAPS,
  values: {},
};

export function selectValue<T>(state: CacheState, key: string): T | undefined {
  // Values are stored as JSON; the one module that owns a key declares its type.
  return state.values[key] as T | undefined;
}

/** One agent's records, outbox and stored values: in memory for screens, and on disk. */
export class AccountCache {
  readonly store: StoreApi<CacheState>;
  isClosed = false;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly database: LocalDatabase,
    private readonly agentId: string,
    { records, operations, values }: AccountSnapshot
  ) {
    const changes = { recordWrites: records, savedOperations: operations, values };
    this.store = createStore(() => applyChanges(EMPTY_CACHE_STATE, changes));
  }

  static async load(database: LocalDatabase, agentId: string): Promise<AccountCache> {
    return new AccountCache(database, agentId, await database.readAccount(agentId));
  }

  getState(): CacheState {
    return this.store.getState();
  }

  /**
   * Writes the changes in one transaction, and only then shows them. Commits run one at a time,
   * so `getChanges` always receives the state that its result is applied to.
   */
  async commit(getChanges: (state: CacheState) => AccountChanges): Promise<void> {
    this.assertOpen();
    await this.mutex.runExclusive(async () => {
      const state = this.getState();
      const changes = omitUnchanged(state, getChanges(state));
      await this.database.writeAccount(this.agentId, changes);
      this.store.setState(applyChanges(state, changes));
    });
  }

  /** Undefined deletes `key`. Does nothing once closed, when screens may still be unmounting. */
  async saveValue(key: string, value: unknown): Promise<void> {
    if (!this.isClosed) {
      await this.commit(() => ({ values: { [key]: value } }));
    }
  }

  assertOpen(): void {
    if (this.isClosed) {
      throw new Error(`AccountCache of agent ${this.agentId} is closed`);
    }
  }

  /** Rejects further commits, and resolves when the queued ones have finished. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.mutex.waitForUnlock();
  }
}

/** A pull repeats each record that this device pushed; it needs neither a write nor a render. */
function omitUnchanged(state: CacheState, changes: AccountChanges): AccountChanges {
  return {
    ...changes,
    recordWrites: changes.recordWrites?.filter(
      ({ recordType, id, record }) =>
        !isEqual(record, state.serverRecords[recordType].get(id) ?? null)
    ),
    values: omitBy(changes.values, (value, key) => isEqual(value, state.values[key])),
  };
}

function applyChanges(state: CacheState, changes: AccountChanges): CacheState {
  const serverRecords = applyRecordWrites(state.serverRecords, changes.recordWrites ?? []);
  const operations = applyOutboxChanges(state.operations, changes);
  const isUnchanged = serverRecords === state.serverRecords && operations === state.operations;
  const records = isUnchanged
    ? state.records
    : getDisplayedRecords(serverRecords, operations, state.records);
  return { serverRecords, operations, records, values: { ...state.values, ...changes.values } };
}
