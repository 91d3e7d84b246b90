import { useNavigation } from '@react-navigation/native';

import type { Operation } from '../utils/outbox/operations';
import { useRecord } from './useRecords';

/** Returns the function that opens the form in which `operation` can be corrected, if any. */
export function useOpenRecordForm({
  recordType,
  recordId,
  fields,
}: Operation): (() => void) | null {
  const navigation = useNavigation();
  const record = useRecord(recordType, recordId);
  if (!record) {
    return null;
  }
  switch (recordType) {
    case 'agent':
      return () => navigation.navigate(fields.theme ? 'MiniSiteStyle' : 'ProfileForm');
    case 'property':
      return () => navigation.navigate('PropertyForm', { propertyId: recordId });
    case 'lead':
      return () => navigation.navigate('LeadForm', { leadId: recordId });
    case 'visit':
      return () => navigation.navigate('VisitForm', { visitId: recordId });
    default:
      return null;
  }
}
