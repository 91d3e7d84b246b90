import { useStore } from 'zustand';

import type { UpgradePromptState } from '../stores/upgradePromptStore';
import { useAppData } from './useAppData';

export function useUpgradePrompt(): UpgradePromptState {
  return useStore(useAppData().upgradePromptStore);
}
