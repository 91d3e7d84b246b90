import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** Whether the operating system reports a network. */
  isConnected: boolean;
  /** False from a request with no response until the next response. */
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isConnected: true, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isServerReachable;
}
