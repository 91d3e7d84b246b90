import { randomUUID } from 'node:crypto';

import uniqBy from 'lodash/uniqBy';

import { mergeFields } from '../../utils/outbox/operations';
import { buildDefaultRecord } from '../../utils/outbox/recordDefaults';
import { buildMediaUrl } from '../../utils/publicUrls';
import type { Photo, RecordType } from '../../utils/records';
import { buildErrorReply, type Reply, type ServerRequest } from './faultServer';
import { PUBLIC_BASE_URL, type MemoryAccount } from './memoryAccount';

export const NOT_FOUND_REPLY = buildErrorReply(404, 'not_found');

const DELETED_REPLY = buildErrorReply(404, 'record_deleted');
const MULTIPART_ID_PATTERN = /name="id"\r\n\r\n([\w-]+)/;

interface RecordRequest extends ServerRequest {
  account: MemoryAccount;
  recordType: RecordType;
}

export function handleCollectionRequest(request: RecordRequest): Reply {
  const { account, recordType } = request;
  if (request.method === 'GET') {
    return { status: 200, body: { items: account.listRecords(recordType), nextCursor: null } };
  }
  const { id = randomUUID(), ...fields } = JSON.parse(request.body.toString());
  if (!account.findRow(recordType, id)) {
    const create = { recordType, recordId: id, editedAt: new Date().toISOString() };
    account.writeRow(
      recordType,
      id,
      mergeFields(buildDefaultRecord(create, account.agent), fields)
    );
  }
  const record = account.findRow(recordType, id)?.record;
  return record ? { status: 201, body: record } : DELETED_REPLY;
}

export function handleRecordRequest(request: RecordRequest, id: string): Reply {
  const { account, recordType, method } = request;
  const operationId = String(request.headers['idempotency-key'] ?? randomUUID());
  const isReplay = account.appliedOperationIds.has(operationId);
  const row = account.findRow(recordType, id);
  if (isReplay && method === 'DELETE') {
    return { status: 204 };
  }
  if (!row?.record) {
    return row ? DELETED_REPLY : NOT_FOUND_REPLY;
  }
  if (isReplay || method === 'GET') {
    return { status: 200, body: row.record };
  }

  account.appliedOperationIds.add(operationId);
  if (method === 'DELETE') {
    account.writeRow(recordType, id, null);
    return { status: 204 };
  }
  const changes = { ...JSON.parse(request.body.toString()), updatedAt: new Date().toISOString() };
  const record = mergeFields(row.record, changes);
  account.writeRow(recordType, id, record);
  return { status: 200, body: record };
}

/** Adds a photo, or with `photoId` removes one. The image itself is not kept. */
export function handlePhotoRequest(
  { account, body }: RecordRequest,
  propertyId: string,
  photoId: string | undefined
): Reply {
  const property = account.listRecords('property').find(({ id }) => id === propertyId);
  if (!property) {
    return NOT_FOUND_REPLY;
  }
  if (photoId) {
    const photos = property.photos.filter(({ id }) => id !== photoId);
    account.writeRow('property', propertyId, { ...property, photos });
    return { status: 204 };
  }
  const uploadId = MULTIPART_ID_PATTERN.exec(body.toString())?.[1] ?? randomUUID();
  const photos = uniqBy([...property.photos, buildPhoto(uploadId, property.photos.length)], 'id');
  account.writeRow('property', propertyId, { ...property, photos });
  return { status: 201, body: photos.find(({ id }) => id === uploadId) };
}

function buildPhoto(id: string, order: number): Photo {
  const storageKey = `${id}.jpg`;
  const url = buildMediaUrl(PUBLIC_BASE_URL, storageKey);
  return { id, storageKey, url, width: 1600, height: 1200, order, uploadState: 'uploaded' };
}
