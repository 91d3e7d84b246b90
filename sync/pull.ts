import type { DoorfolioApi } from '../services/api/generated';
import { fetchChanges, getRecordWrites } from '../services/api/syncRequests';
import { REQUEST_TIMEOUT_MS } from '../services/api/timeouts';
import type { AccountChanges } from '../services/database/accountRows';
import type { AccountCache, CacheState } from '../stores/accountCache';
import type { RecordMaps, RecordWrite } from '../utils/recordMaps';
import type { DeletableRecordType } from '../utils/records';
import { selectSyncState, SYNC_STATE_KEY, type SyncState } from './syncState';

const RELOADED_TYPES: DeletableRecordType[] = ['property', 'lead', 'visit', 'enquiry', 'shortlist'];

export interface PullContext {
  api: DoorfolioApi;
  cache: AccountCache;
  getCurrentTime: () => Date;
}

interface Page {
  recordWrites: RecordWrite[];
  isReset: boolean;
  hasMore: boolean;
  syncState: SyncState;
}

/**
 * Fetches every change after the stored cursor. The pages are committed together, because each
 * commit copies the record maps. After a failure, the pages that did arrive are kept.
 */
export async function pullChanges(context: PullContext): Promise<void> {
  let page = await fetchPage(context, selectSyncState(context.cache.getState()));
  let pages = [page];
  try {
    while (page.hasMore) {
      page = await fetchPage(context, page.syncState);
      pages = page.isReset ? [page] : [...pages, page];
    }
  } finally {
    await context.cache.commit((state) => ({
      ...mergePages(state, pages),
      values: { [SYNC_STATE_KEY]: page.syncState },
    }));
  }
}

async function fetchPage(context: PullContext, previous: SyncState | undefined): Promise<Page> {
  const sentAtMs = context.getCurrentTime().getTime();
  const response = await fetchChanges(context.api, previous?.cursor);
  const receivedAtMs = context.getCurrentTime().getTime();
  // A request outlasts its timeout only if the app was suspended, and serverTime is then stale.
  const wasSuspended = receivedAtMs - sentAtMs > REQUEST_TIMEOUT_MS;
  const measuredOffsetMs = Date.parse(response.serverTime) - receivedAtMs;
  const wasCacheComplete = !response.reset && (previous?.isCacheComplete ?? false);
  return {
    recordWrites: getRecordWrites(response),
    isReset: response.reset,
    hasMore: response.hasMore,
    syncState: {
      cursor: response.nextCursor,
      isCacheComplete: wasCacheComplete || !response.hasMore,
      clockOffsetMs: wasSuspended ? (previous?.clockOffsetMs ?? 0) : measuredOffsetMs,
      publicBaseUrl: response.publicBaseUrl,
    },
  };
}

function mergePages(state: CacheState, pages: Page[]): AccountChanges {
  const pulledWrites = pages.flatMap((page) => page.recordWrites);
  const resetWrites = pages.some((page) => page.isReset) ? getResetWrites(state.serverRecords) : [];
  const latestWrites = new Map(
    [...resetWrites, ...pulledWrites].map((write) => [`${write.recordType}/${write.id}`, write])
  );

  // A deletion supersedes its record's queued operations. Otherwise a create whose response was
  // lost would show the record again.
  const deletedIds = new Set(pulledWrites.filter(({ record }) => !record).map(({ id }) => id));
  const supersededOperations = state.operations.filter(({ recordId }) => deletedIds.has(recordId));

  return {
    recordWrites: [...latestWrites.values()],
    removedOperationIds: supersededOperations.map(({ id }) => id),
  };
}

/** After a database restore, the cache may hold records that the server no longer has. */
function getResetWrites(serverRecords: RecordMaps): RecordWrite[] {
  return RELOADED_TYPES.flatMap((recordType) =>
    [...serverRecords[recordType].keys()].map((id) => ({ recordType, id, record: null }))
  );
}
