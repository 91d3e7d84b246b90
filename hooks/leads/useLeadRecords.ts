import { useMemo } from 'react';

import type { RecordOf } from '../../utils/records';
import { useRecords } from '../useRecords';

/** Returns the records of `recordType` that belong to the lead with `leadId`, unsorted. */
export function useLeadRecords<T extends 'enquiry' | 'shortlist' | 'visit'>(
  recordType: T,
  leadId: string
): RecordOf<T>[] {
  const records = useRecords(recordType);
  return useMemo(() => records.filter((record) => record.leadId === leadId), [records, leadId]);
}
