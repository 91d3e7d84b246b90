import { useCallback, useMemo } from 'react';

import { selectValue } from '../stores/accountCache';
import { useAccount, useCacheState } from './useAppData';

interface ValueStorage {
  getValue: <T>(key: string) => T | undefined;
  /** Undefined deletes `key`. The new value is readable once the promise resolves. */
  saveValue: (key: string, value: unknown) => Promise<void>;
}

/** The agent's JSON values on this device. They are not synced, and sign-out erases them. */
export function useValueStorage(): ValueStorage {
  const { cache } = useAccount();
  return useMemo(
    () => ({
      getValue: (key) => selectValue(cache.getState(), key),
      saveValue: (key, value) => cache.saveValue(key, value),
    }),
    [cache]
  );
}

/** Subscribes to one key of useValueStorage. The value is already loaded at the first render. */
export function useStoredValue<T>(
  key: string
): [value: T | undefined, saveValue: (value: T | undefined) => Promise<void>] {
  const { cache } = useAccount();
  const value = useCacheState((state) => selectValue<T>(state, key));
  const saveValue = useCallback(
    (nextValue: T | undefined) => cache.saveValue(key, nextValue),
    [cache, key]
  );
  return [value, saveValue];
}
