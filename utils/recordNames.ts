import type { OperationFields } from './operations';
import type { RecordMaps } from './recordMaps';

/** A visit is named after its property, and a shortlist after its lead. */
export function getRecordName(fields: OperationFields, records: RecordMaps): string {
  const candidates = [
    fields.title,
    fields.name,
    fields.propertyId && records.property.get(fields.propertyId)?.title,
    fields.propertyTitle,
    fields.leadId && records.lead.get(fields.leadId)?.name,
  ];
  return candidates.find((candidate) => typeof candidate === 'string') ?? '';
}
