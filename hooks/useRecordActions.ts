import type { RecordActions } from '../sync/recordActions';
import { useAccount } from './useAppData';

export function useRecordActions(): RecordActions {
  return useAccount().recordActions;
}
