import { showFailureToast } from '../../services/toast';
import type { RecordChanges } from '../../utils/records';
import { useRecordActions } from '../useRecords';

/** Returns a function that saves a one-tap edit of the lead and reports a failure in a toast. */
export function useLeadUpdate(leadId: string): (changes: RecordChanges<'lead'>) => void {
  const { updateRecord } = useRecordActions();
  return (changes) => {
    updateRecord('lead', leadId, changes).catch(showFailureToast);
  };
}
