import { useFocusEffect } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useCallback, useState } from 'react';

import { getErrorMessage } from '../services/api/requestError';
import type { DoorfolioApi } from '../services/api/generated';
import { useAccount } from './useAppData';
import { useStableCallback } from './useStableCallback';
import { useStoredValue } from './useStoredValue';

export interface ServerValue<T> {
  /** The last loaded value, also after a restart or a failed refresh. */
  value: T | undefined;
  /** True only while there is neither a value nor an error to show. */
  isLoading: boolean;
  errorMessage: string | null;
  refresh: () => Promise<void>;
}

/** Caches a read-only response, and reloads it on focus and after each sync cycle while focused. */
export function useServerValue<T>(
  cacheKey: string,
  fetchValue: (api: DoorfolioApi) => Promise<T>
): ServerValue<T> {
  const { api, syncEngine } = useAccount();
  const [value, saveValue] = useStoredValue<T>(cacheKey);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const fetchLatestValue = useStableCallback(fetchValue);

  const loadValue = useCallback(async () => {
    try {
      await saveValue(await fetchLatestValue(api));
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }, [api, fetchLatestValue, saveValue]);

  // Refreshes run in order, so that an earlier result cannot replace a later one.
  const [mutex] = useState(() => new Mutex());
  const refresh = useCallback(() => mutex.runExclusive(loadValue), [loadValue, mutex]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      return syncEngine.subscribe(() => void refresh());
    }, [refresh, syncEngine])
  );

  return { value, isLoading: value === undefined && errorMessage === null, errorMessage, refresh };
}
