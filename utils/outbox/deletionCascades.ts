import type { RecordMaps, RecordWrite } from '../recordMaps';
import type { Enquiry, Lead, RecordOf, RecordType, Shortlist, Visit } from '../records';
import type { Operation } from './operations';

/** Pending delete operations by record id. */
type Deletions = ReadonlyMap<string, Operation>;

/** Returns the writes that the server will make to related records when it applies the deletes. */
export function getCascadeWrites(
  records: RecordMaps,
  operations: readonly Operation[]
): RecordWrite[] {
  const deletions: Deletions = new Map(
    operations.filter(hasCascade).map((operation) => [operation.recordId, operation])
  );
  if (deletions.size === 0) {
    return [];
  }
  return [
    ...collectWrites(records, 'lead', (lead) => unlinkProperties(lead, deletions)),
    ...collectWrites(records, 'visit', (visit) => cascadeToVisit(visit, deletions)),
    ...collectWrites(records, 'enquiry', (enquiry) => cascadeToEnquiry(enquiry, deletions)),
    ...collectWrites(records, 'shortlist', (shortlist) =>
      deletions.has(shortlist.leadId) ? null : unlinkProperties(shortlist, deletions)
    ),
  ];
}

function hasCascade({ kind, recordType }: Operation): boolean {
  return kind === 'delete' && (recordType === 'property' || recordType === 'lead');
}

/** `applyCascade` returns its argument for an unaffected record, and null for a deleted one. */
function collectWrites<T extends RecordType>(
  records: RecordMaps,
  recordType: T,
  applyCascade: (record: RecordOf<T>) => RecordOf<T> | null
): RecordWrite[] {
  const writes: RecordWrite[] = [];
  for (const [id, record] of records[recordType]) {
    const nextRecord = applyCascade(record);
    if (nextRecord !== record) {
      writes.push({ recordType, id, record: nextRecord });
    }
  }
  return writes;
}

function unlinkProperties<T extends Lead | Shortlist>(record: T, deletions: Deletions): T {
  const propertyIds = record.propertyIds.filter((id) => !deletions.has(id));
  return propertyIds.length === record.propertyIds.length ? record : { ...record, propertyIds };
}

function cascadeToVisit(visit: Visit, deletions: Deletions): Visit {
  const isLeadDeleted = visit.leadId !== null && deletions.has(visit.leadId);
  const unlinkedVisit = isLeadDeleted ? { ...visit, leadId: null } : visit;
  const propertyDeletion = visit.propertyId && deletions.get(visit.propertyId);
  if (!propertyDeletion) {
    return unlinkedVisit;
  }
  const isUpcoming =
    visit.status === 'scheduled' &&
    Date.parse(visit.startAt) > Date.parse(propertyDeletion.editedAt);
  return {
    ...unlinkedVisit,
    propertyId: null,
    propertyTitle: propertyDeletion.recordName,
    status: isUpcoming ? 'cancelled' : visit.status,
  };
}

function cascadeToEnquiry(enquiry: Enquiry, deletions: Deletions): Enquiry | null {
  if (deletions.has(enquiry.leadId)) {
    return null;
  }
  const isPropertyDeleted = enquiry.propertyId !== null && deletions.has(enquiry.propertyId);
  return isPropertyDeleted ? { ...enquiry, propertyId: null } : enquiry;
}
