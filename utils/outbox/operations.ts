import mergeWith from 'lodash/mergeWith';
import uniqBy from 'lodash/uniqBy';

import type { RecordMaps } from '../recordMaps';
import type { RecordType } from '../records';

/** A request body. Only the fields that the outbox itself reads are named. */
export interface OperationFields {
  leadId?: string | null;
  propertyId?: string | null;
  propertyIds?: string[];
  photoOrder?: string[];
  [fieldName: string]: unknown;
}

export interface Refusal {
  status: number | null;
  code: string;
  message: string;
  fieldErrors: Record<string, string>;
}

/** One saved edit that the server has not confirmed. */
export interface Operation {
  /** Sent as Idempotency-Key. */
  id: string;
  kind: 'create' | 'update' | 'delete';
  recordType: RecordType;
  recordId: string;
  /** Names the record under "Not synced", also after it has left the cache. */
  recordName: string;
  fields: OperationFields;
  /** Sent as X-Edited-At. */
  editedAt: string;
  internalErrorCount: number;
  refusal: Refusal | null;
}

/** Merges nested objects (address, theme) part by part, and replaces arrays whole. */
export function mergeFields<T extends object>(base: T, changes: OperationFields): T {
  return mergeWith({}, base, changes, (_baseValue: unknown, changedValue: unknown) =>
    Array.isArray(changedValue) ? changedValue : undefined
  );
}

export function getReferencedIds({ fields }: Operation): string[] {
  const ids = [fields.leadId, fields.propertyId, ...(fields.propertyIds ?? [])];
  return ids.filter((id) => typeof id === 'string');
}

export function getRecordOperations(
  operations: readonly Operation[],
  recordId: string
): Operation[] {
  return operations.filter((operation) => operation.recordId === recordId);
}

export function isRefused(operation: Operation): operation is Operation & { refusal: Refusal } {
  return operation.refusal !== null;
}

/**
 * Returns the oldest operation that can be sent. An operation waits for the earlier operations
 * of its own record, and for the creation of every record that it references.
 */
export function findSendableOperation(operations: readonly Operation[]): Operation | undefined {
  const uncreatedIds = new Set(
    operations.filter(({ kind }) => kind === 'create').map(({ recordId }) => recordId)
  );
  return uniqBy(operations, ({ recordId }) => recordId).find(
    (operation) =>
      operation.refusal === null && !getReferencedIds(operation).some((id) => uncreatedIds.has(id))
  );
}

/** Returns the refusal that the record's operations wait for, directly or through a reference. */
export function findBlockingRefusal(
  operations: readonly Operation[],
  recordId: string
): Refusal | undefined {
  const [nextOperation] = getRecordOperations(operations, recordId);
  if (!nextOperation || nextOperation.refusal) {
    return nextOperation?.refusal ?? undefined;
  }
  const creates = operations.filter(({ kind }) => kind === 'create');
  return getReferencedIds(nextOperation)
    .map((id) => findBlockingRefusal(creates, id))
    .find((refusal) => refusal !== undefined);
}

/** The field errors name the cause; with them, `message` only points at a form. */
export function describeRefusal({ message, fieldErrors }: Refusal): string {
  const fieldMessages = [...new Set(Object.values(fieldErrors))];
  return fieldMessages.length > 0 ? fieldMessages.join('\n') : message;
}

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
