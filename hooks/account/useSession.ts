import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';

import { EMPTY_CACHE_STATE } from '../../stores/accountCache';
import type { ExpiredAccount, Session, SessionState } from '../../sync/session';
import { getAgent } from '../../utils/recordMaps';
import type { Agent } from '../../utils/records';
import { useAppData, useSessionState } from '../useAppData';

type SessionActions = Pick<Session, 'signUp' | 'signIn' | 'signOut' | 'deleteAccount'>;

const SIGNED_OUT_STORE = createStore(() => EMPTY_CACHE_STATE);

export function useSessionStatus(): SessionState['status'] {
  return useSessionState((state) => state.status);
}

export function useExpiredAccount(): ExpiredAccount | null {
  return useSessionState((state) => state.expiredAccount);
}

/** For components that also render while signed out. The others use useAgent. */
export function useSignedInAgent(): Agent | null {
  const account = useSessionState((state) => state.account);
  return useStore(account?.cache.store ?? SIGNED_OUT_STORE, (state) =>
    account ? getAgent(state.records) : null
  );
}

export function useSessionActions(): SessionActions {
  const { session } = useAppData();
  return useMemo(
    () => ({
      signUp: (fields) => session.signUp(fields),
      signIn: (fields) => session.signIn(fields),
      signOut: () => session.signOut(),
      deleteAccount: () => session.deleteAccount(),
    }),
    [session]
  );
}
