import type { AppActivity, Unsubscribe } from '../services/device/deviceServices';
import type { ConnectionStore } from '../stores/connectionStore';
import type { SyncEngine } from './syncEngine';

const SYNC_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;

/** Runs a cycle now, on foreground, on reconnect, and on a timer while in the foreground. */
export function startSyncScheduler(
  syncEngine: Pick<SyncEngine, 'sync' | 'subscribe'>,
  connectionStore: ConnectionStore,
  appActivity: AppActivity
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;

  function startCycle(): void {
    clearTimeout(timer);
    void syncEngine.sync();
  }

  const subscriptions = [
    syncEngine.subscribe((error) => {
      failureCount = error ? failureCount + 1 : 0;
      clearTimeout(timer);
      if (isForeground) {
        timer = setTimeout(startCycle, getCycleDelay(failureCount));
      }
    }),
    appActivity.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      clearTimeout(timer);
      if (isForeground) {
        startCycle();
      }
    }),
    connectionStore.subscribe((connection, previousConnection) => {
      if (connection.isConnected && !previousConnection.isConnected) {
        startCycle();
      }
    }),
  ];
  startCycle();

  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Doubles with each consecutive failure, up to the regular interval. */
function getCycleDelay(failureCount: number): number {
  return failureCount === 0
    ? SYNC_INTERVAL_MS
    : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), SYNC_INTERVAL_MS);
}
