import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { showFailureToast } from '../services/toast';
import { useRecordActions } from './useRecordActions';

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
