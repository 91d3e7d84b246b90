import { createFakeAppActivity } from '../dev/fakes/fakeSystem';
import { createListenerSet } from '../dev/fakes/listenerSet';
import { createOfflineError } from '../services/api/requestError';
import { createConnectionStore } from '../stores/connectionStore';
import { startSyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** The first `failureCount` cycles fail. `cycleSeconds` collects the time of each cycle. */
function startScheduler({ failureCount = 0 } = {}) {
  const { subscribe, notifyListeners } = createListenerSet();
  const cycleSeconds = [];
  const sync = () => {
    cycleSeconds.push(Date.now() / 1000);
    notifyListeners(cycleSeconds.length <= failureCount ? createOfflineError() : null);
  };
  const connectionStore = createConnectionStore();
  const appActivity = createFakeAppActivity();
  const stopScheduler = startSyncScheduler({ sync, subscribe }, connectionStore, appActivity);
  return { cycleSeconds, connectionStore, appActivity, stopScheduler };
}

it('syncs on launch and every 30 seconds', () => {
  const { cycleSeconds } = startScheduler();

  jest.advanceTimersByTime(60_000);

  expect(cycleSeconds).toEqual([0, 30, 60]);
});

it('doubles the retry delay up to 30 seconds', () => {
  const { cycleSeconds } = startScheduler({ failureCount: Infinity });

  jest.advanceTimersByTime(90_000);

  expect(cycleSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

it('returns to the regular interval after a success', () => {
  const { cycleSeconds } = startScheduler({ failureCount: 1 });

  jest.advanceTimersByTime(40_000);

  expect(cycleSeconds).toEqual([0, 2, 32]);
});

it('pauses in the background and syncs on foreground', () => {
  const { cycleSeconds, appActivity } = startScheduler();

  appActivity.setForeground(false);
  jest.advanceTimersByTime(100_000);
  appActivity.setForeground(true);

  expect(cycleSeconds).toEqual([0, 100]);
});

it('syncs on reconnect', () => {
  const { cycleSeconds, connectionStore } = startScheduler();

  connectionStore.setState({ isConnected: false });
  jest.advanceTimersByTime(5000);
  connectionStore.setState({ isConnected: true });

  expect(cycleSeconds).toEqual([0, 5]);
});

it('starts no cycle once stopped', () => {
  const { cycleSeconds, appActivity, stopScheduler } = startScheduler();

  stopScheduler();
  appActivity.setForeground(true);
  jest.advanceTimersByTime(60_000);

  expect(cycleSeconds).toEqual([0]);
});
