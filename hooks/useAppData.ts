import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppDataContext } from '../contexts/AppDataProvider';
import type { CacheState } from '../stores/accountCache';
import type { Account } from '../sync/account';
import type { AppData } from '../sync/appData';
import type { SessionState } from '../sync/session';

export function useAppData(): AppData {
  const appData = useContext(AppDataContext);
  if (!appData) {
    throw new Error('useAppData requires an AppDataProvider ancestor');
  }
  return appData;
}

export function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(useAppData().session.store, select);
}

/** For the screens behind sign-in. */
export function useAccount(): Account {
  const account = useSessionState((state) => state.account);
  if (!account) {
    throw new Error('useAccount requires session status "signedIn"');
  }
  return account;
}

/** Renders again only when the result of `select` changes identity. */
export function useCacheState<T>(select: (state: CacheState) => T): T {
  return useStore(useAccount().cache.store, select);
}
