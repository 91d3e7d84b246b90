import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import { sortPhotoIds } from '../properties/photoChanges';
import { applyRecordWrites, getAgent, type RecordMaps, type RecordWrite } from '../recordMaps';
import type { Agent, Photo, SyncedRecord } from '../records';
import { getCascadeWrites } from './deletionCascades';
import { mergeFields, type Operation } from './operations';
import { buildDefaultRecord } from './recordDefaults';

/**
 * Returns `serverRecords` with `operations` applied on top. A record whose content equals its
 * counterpart in `previousRecords` keeps that object, so its row does not render again.
 */
export function getDisplayedRecords(
  serverRecords: RecordMaps,
  operations: readonly Operation[],
  previousRecords: RecordMaps
): RecordMaps {
  const editWrites = getEditWrites(serverRecords, operations);
  const records = applyRecordWrites(serverRecords, reuseRecords(editWrites, previousRecords));
  const cascadeWrites = getCascadeWrites(records, operations);
  return applyRecordWrites(records, reuseRecords(cascadeWrites, previousRecords));
}

function getEditWrites(serverRecords: RecordMaps, operations: readonly Operation[]): RecordWrite[] {
  const writesById = new Map<string, RecordWrite>();
  for (const operation of operations) {
    const { recordType, recordId: id } = operation;
    const earlierWrite = writesById.get(id);
    const baseRecord = earlierWrite ? earlierWrite.record : serverRecords[recordType].get(id);
    const record = applyOperation(baseRecord ?? null, operation, getAgent(serverRecords));
    writesById.set(id, { recordType, id, record });
  }
  return [...writesById.values()];
}

function applyOperation(
  record: SyncedRecord | null,
  operation: Operation,
  agent: Agent
): SyncedRecord | null {
  switch (operation.kind) {
    case 'create':
      // The record is already cached if the response was lost and a pull delivered it.
      return record ?? applyFields(buildDefaultRecord(operation, agent), operation);
    case 'update':
      return record && applyFields(record, operation);
    case 'delete':
      return null;
  }
}

function applyFields(record: SyncedRecord, { fields, editedAt }: Operation): SyncedRecord {
  const { photoOrder, ...recordFields } = fields;
  const isLatestEdit = Date.parse(editedAt) > Date.parse(record.updatedAt);
  const updatedAt = isLatestEdit ? editedAt : record.updatedAt;
  const mergedRecord = mergeFields(record, { ...recordFields, updatedAt });
  if (photoOrder && 'photos' in mergedRecord) {
    return { ...mergedRecord, photos: reorderPhotos(mergedRecord.photos, photoOrder) };
  }
  return mergedRecord;
}

/** Ignores unknown ids and appends omitted photos, as the server does. */
function reorderPhotos(photos: Photo[], photoOrder: string[]): Photo[] {
  const sortedIds = sortPhotoIds(map(photos, 'id'), photoOrder);
  const sortedPhotos = sortBy(photos, ({ id }) => sortedIds.indexOf(id));
  return sortedPhotos.map((photo, order) => ({ ...photo, order }));
}

function reuseRecords(writes: RecordWrite[], previousRecords: RecordMaps): RecordWrite[] {
  return writes.map((write) => {
    const record = previousRecords[write.recordType].get(write.id);
    return record && isEqual(record, write.record) ? { ...write, record } : write;
  });
}
