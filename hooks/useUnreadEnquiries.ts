import countBy from 'lodash/countBy';
import { useMemo } from 'react';

import type { Enquiry } from '../utils/records';
import { useRecords } from './useRecords';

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
