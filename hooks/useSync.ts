import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '../services/toast';
import { selectIsOnline } from '../stores/connectionStore';
import { selectUnsyncedCount } from '../sync/photoQueueState';
import { getRecordOperations, isRefused } from '../utils/outbox/operations';
import { useAccount, useAppData, useCacheState } from './useAppData';

type RecordSyncStatus = 'synced' | 'pending' | 'refused';

interface SyncActions {
  /** Runs a sync cycle. Never rejects. */
  syncNow: () => Promise<void>;
  /** Runs a sync cycle. Rejects with RequestError unless the record's queued edits were applied. */
  pushRecordEdits: (recordId: string) => Promise<void>;
}

interface PullToRefresh {
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

export function useIsOnline(): boolean {
  return useStore(useAppData().connectionStore, selectIsOnline);
}

export function useRecordSyncStatus(recordId: string): RecordSyncStatus {
  return useCacheState((state) => {
    const operations = getRecordOperations(state.operations, recordId);
    if (operations.length === 0) {
      return 'synced';
    }
    return operations.some(isRefused) ? 'refused' : 'pending';
  });
}

/** Counts pending and refused edits, and queued photo changes. */
export function useUnsyncedCount(): number {
  return useCacheState(selectUnsyncedCount);
}

export function useRefusedCount(): number {
  return useCacheState((state) => state.operations.filter(isRefused).length);
}

/** Why the last sync cycle failed. Null before the first cycle and after a successful one. */
export function useSyncErrorMessage(): string | null {
  return useStore(useAccount().syncEngine.lastCycleStore, ({ error }) => error?.message ?? null);
}

export function useSyncActions(): SyncActions {
  const { syncEngine } = useAccount();
  return useMemo(
    () => ({
      async syncNow() {
        await syncEngine.sync();
      },
      pushRecordEdits: (recordId) => syncEngine.pushRecordEdits(recordId),
    }),
    [syncEngine]
  );
}

export function usePullToRefresh(): PullToRefresh {
  const { syncEngine } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    const error = await syncEngine.sync();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error.message);
    }
  }, [syncEngine]);

  return { isRefreshing, refresh };
}
