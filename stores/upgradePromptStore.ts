import { createStore, type StoreApi } from 'zustand/vanilla';

export interface UpgradePromptState {
  /** Names the limit that was reached. Null while the Upgrade dialog is closed. */
  message: string | null;
  show: (message: string) => void;
  dismiss: () => void;
}

export type UpgradePromptStore = StoreApi<UpgradePromptState>;

export function createUpgradePromptStore(): UpgradePromptStore {
  return createStore<UpgradePromptState>((setState) => ({
    message: null,
    show: (message) => setState({ message }),
    dismiss: () => setState({ message: null }),
  }));
}
