import type { Operation } from '../../utils/outbox/operations';
import { buildRecordWrite, type RecordWrite } from '../../utils/recordMaps';
import type { RecordType, SyncedRecord } from '../../utils/records';
import { createResponseError } from './requestError';
import type { DoorfolioApi, SyncResponse } from './generated';
import type { Client } from './generated/client';

export const COLLECTION_PATHS: Record<RecordType, string> = {
  agent: '/agent',
  property: '/properties',
  lead: '/leads',
  visit: '/visits',
  enquiry: '/enquiries',
  shortlist: '/shortlists',
};

type RequestOptions = Pick<Parameters<Client['request']>[0], 'method' | 'url' | 'body'>;

/** Resolves to the record as the server now has it, or to null after a delete. */
export async function sendOperation(
  client: Client,
  operation: Operation
): Promise<SyncedRecord | null> {
  const { status, data } = await client.request<{ 200: SyncedRecord }, unknown, true>({
    ...getRequestOptions(operation),
    security: [{ type: 'http', scheme: 'bearer' }],
    headers: { 'Idempotency-Key': operation.id, 'X-Edited-At': operation.editedAt },
  });
  const isDelete = operation.kind === 'delete';
  // A 2xx from a proxy must not count as a confirmation, or the edit would be lost.
  const isConfirmed = isDelete ? status === 204 : data.id === operation.recordId;
  if (!isConfirmed) {
    throw createResponseError(status);
  }
  return isDelete ? null : data;
}

function getRequestOptions({ kind, recordType, recordId, fields }: Operation): RequestOptions {
  const collectionPath = COLLECTION_PATHS[recordType];
  const recordPath = recordType === 'agent' ? collectionPath : `${collectionPath}/${recordId}`;
  switch (kind) {
    case 'create':
      return { method: 'POST', url: collectionPath, body: { ...fields, id: recordId } };
    case 'update':
      return { method: 'PATCH', url: recordPath, body: fields };
    case 'delete':
      return { method: 'DELETE', url: recordPath };
  }
}

export async function fetchChanges(api: DoorfolioApi, cursor?: string): Promise<SyncResponse> {
  const { status, data } = await api.pullChanges({ query: { cursor } });
  if (typeof data.nextCursor !== 'string') {
    throw createResponseError(status);
  }
  return data;
}

export function getRecordWrites(changes: SyncResponse): RecordWrite[] {
  return [
    ...(changes.agent ? [buildRecordWrite('agent', changes.agent)] : []),
    ...changes.properties.map((record) => buildRecordWrite('property', record)),
    ...changes.leads.map((record) => buildRecordWrite('lead', record)),
    ...changes.visits.map((record) => buildRecordWrite('visit', record)),
    ...changes.enquiries.map((record) => buildRecordWrite('enquiry', record)),
    ...changes.shortlists.map((record) => buildRecordWrite('shortlist', record)),
    ...changes.deletions.map((deletion) => ({ ...deletion, record: null })),
  ];
}
