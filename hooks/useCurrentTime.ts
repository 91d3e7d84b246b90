import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { getLocalDay, type LocalDay } from '../utils/localDays';
import { useServices } from './useServices';

const CLOCK_POLL_INTERVAL_MS = 15_000;

/** Re-renders only when the primitive that `selectValue` derives from the clock changes. */
function useClockValue<T extends string | number>(selectValue: (now: Date) => T): T {
  const { appActivity, getCurrentTime } = useServices();

  const subscribe = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
      const unsubscribeFromActivity = appActivity.subscribe(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribeFromActivity();
      };
    },
    [appActivity]
  );

  return useSyncExternalStore(subscribe, () => selectValue(getCurrentTime()));
}

/** Returns the start of the current minute. */
export function useCurrentTime(): Date {
  const timestamp = useClockValue((now) => startOfMinute(now).getTime());
  return useMemo(() => new Date(timestamp), [timestamp]);
}

export function useToday(): LocalDay {
  return useClockValue(getLocalDay);
}
