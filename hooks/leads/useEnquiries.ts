import { useFocusEffect } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import { useCallback, useMemo } from 'react';

import { showFailureToast } from '../../services/toast';
import type { Enquiry } from '../../utils/records';
import { useRecordActions, useRecords } from '../useRecords';

function useUnreadEnquiries(): Enquiry[] {
  const enquiries = useRecords('enquiry');
  return useMemo(() => enquiries.filter((enquiry) => !enquiry.isRead), [enquiries]);
}

export function useUnreadEnquiryCount(): number {
  return useUnreadEnquiries().length;
}

export function useUnreadCountsByLeadId(): ReadonlyMap<string, number> {
  const unreadEnquiries = useUnreadEnquiries();
  return useMemo(
    () => new Map(Object.entries(countBy(unreadEnquiries, (enquiry) => enquiry.leadId))),
    [unreadEnquiries]
  );
}

/** Marks the enquiry as read once the calling component is on the focused screen. */
export function useMarkEnquiryRead(enquiryId: string): void {
  const { getRecord, updateRecord } = useRecordActions();

  useFocusEffect(
    useCallback(() => {
      const enquiry = getRecord('enquiry', enquiryId);
      if (enquiry && !enquiry.isRead) {
        updateRecord('enquiry', enquiryId, { isRead: true }).catch(showFailureToast);
      }
    }, [enquiryId, getRecord, updateRecord])
  );
}
