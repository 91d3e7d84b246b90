import { useCallback } from 'react';

import { selectValue } from '../stores/accountCache';
import { useAccount, useCacheState } from './useAppData';

/** One of the agent's JSON values on this device. It is not synced, and sign-out erases it. */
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
