import { selectValue, type CacheState } from '../stores/accountCache';

export const SYNC_STATE_KEY = 'syncState';
export const PLAN_LIMITS_KEY = 'planLimits';

/** What the last pull learned. */
export interface SyncState {
  cursor: string;
  /** False while a first sync, or a reload after a restore, still has pages to fetch. */
  isCacheComplete: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
  publicBaseUrl: string;
}

/** Undefined before the first pull. */
export function selectSyncState(state: CacheState): SyncState | undefined {
  return selectValue(state, SYNC_STATE_KEY);
}
