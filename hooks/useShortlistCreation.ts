import { useRef } from 'react';

import type { Shortlist } from '../utils/records';
import { useRecordActions } from './useRecordActions';
import { useSyncActions } from './useSync';

/**
 * Returns a function that saves a shortlist and waits for the server to assign its token. After a
 * failure the shortlist stays in the outbox, so the next call reuses it.
 */
export function useShortlistCreation(
  leadId: string
): (propertyIds: string[]) => Promise<Shortlist> {
  const { createRecord, updateRecord, getRecord } = useRecordActions();
  const { pushRecordEdits } = useSyncActions();
  const shortlistId = useRef<string | null>(null);

  return async (propertyIds) => {
    if (shortlistId.current) {
      await updateRecord('shortlist', shortlistId.current, { propertyIds });
    } else {
      shortlistId.current = (await createRecord('shortlist', { leadId, propertyIds })).id;
    }
    await pushRecordEdits(shortlistId.current);

    const shortlist = getRecord('shortlist', shortlistId.current);
    if (!shortlist) {
      throw new Error(`Shortlist ${shortlistId.current} was deleted with lead ${leadId}`);
    }
    return shortlist;
  };
}
