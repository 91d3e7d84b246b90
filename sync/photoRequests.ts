import isEqual from 'lodash/isEqual';

import { RequestError, isTransientError } from '../services/api/requestError';
import type { DoorfolioApi } from '../services/api/generated';
import { uploadPropertyPhoto } from '../services/api/uploads';
import type { DeviceServices } from '../services/device/deviceServices';
import type { AccountCache } from '../stores/accountCache';
import {
  getNextPhotoRequest,
  markUploadFailed,
  removePhotoRequest,
  sortPhotoIds,
  type PhotoRequest,
} from '../utils/properties/photoChanges';
import { selectPhotoChanges, updatePhotoChanges } from './photoQueueState';
import type { RecordActions } from './recordActions';
import type { SyncEngine } from './syncEngine';

export interface UploadProgress {
  photoId: string;
  fraction: number;
}

export interface PhotoContext {
  agentId: string;
  api: DoorfolioApi;
  cache: AccountCache;
  syncEngine: SyncEngine;
  recordActions: RecordActions;
  device: Pick<DeviceServices, 'photoFiles' | 'crashReporter'>;
  onPlanLimit: (message: string) => void;
}

interface RequestContext extends PhotoContext {
  propertyId: string;
  onProgress: (progress: UploadProgress | null) => void;
}

/**
 * Sends one property's queued requests, one at a time. A refused upload is marked as failed and
 * the others go on. Rejects with RequestError if the server cannot be reached.
 */
export async function sendPhotoRequests(context: RequestContext): Promise<void> {
  // The queue is read again after each request, because the form can change it meanwhile.
  for (let request = findNextRequest(context); request; request = findNextRequest(context)) {
    await (request.action === 'upload' ? sendUpload : sendDeletion)(context, request);
  }
}

/** Returns null until the server has the property. */
function findNextRequest({ cache, propertyId }: RequestContext): PhotoRequest | null {
  const state = cache.getState();
  const property = state.serverRecords.property.get(propertyId);
  return property ? getNextPhotoRequest(property, selectPhotoChanges(state, propertyId)) : null;
}

async function sendUpload(context: RequestContext, request: PhotoRequest): Promise<void> {
  const { api, device, agentId, propertyId, onProgress } = context;
  const { photoId } = request;
  onProgress({ photoId, fraction: 0 });
  try {
    await uploadPropertyPhoto(api, {
      propertyId,
      photoId,
      file: device.photoFiles.getUploadFile({ agentId, photoId }),
      onProgress: (fraction) => onProgress({ photoId, fraction }),
    });
    await refreshProperty(context);
    await restorePhotoOrder(context);
    await completeRequest(context, request);
  } catch (error) {
    await handleUploadFailure(context, photoId, error);
  } finally {
    onProgress(null);
  }
}

async function handleUploadFailure(
  context: RequestContext,
  photoId: string,
  error: unknown
): Promise<void> {
  // Without a network or a valid token, the upload stays pending.
  if (!(error instanceof RequestError) || error.code === 'offline' || error.status === 401) {
    throw error;
  }
  await updatePhotoChanges(context.cache, context.propertyId, (changes) =>
    markUploadFailed(changes, photoId, error.message)
  );
  if (error.status === 402) {
    context.onPlanLimit(error.message);
  } else if (error.status === null) {
    throw error;
  }
}

async function sendDeletion(context: RequestContext, request: PhotoRequest): Promise<void> {
  const path = { id: context.propertyId, photoId: request.photoId };
  try {
    await context.api.deletePropertyPhoto({ path });
  } catch (error) {
    // A refusal is final: the photo is already gone, or has become an active property's last one.
    if (!(error instanceof RequestError) || isTransientError(error)) {
      throw error;
    }
  }
  await refreshProperty(context);
  await completeRequest(context, request);
}

async function refreshProperty({ api, recordActions, propertyId }: RequestContext): Promise<void> {
  const { data: property } = await api.getProperty({ path: { id: propertyId } });
  await recordActions.storeRecord('property', property);
}

/** The server appends an upload, so a photo that belongs elsewhere needs an order edit. */
async function restorePhotoOrder({
  cache,
  recordActions,
  propertyId,
}: RequestContext): Promise<void> {
  const photos = recordActions.getRecord('property', propertyId)?.photos ?? [];
  const photoIds = photos.map(({ id }) => id);
  const photoOrder = sortPhotoIds(photoIds, selectPhotoChanges(cache.getState(), propertyId).order);
  if (!isEqual(photoOrder, photoIds)) {
    await recordActions.updateRecord('property', propertyId, { photoOrder });
  }
}

async function completeRequest(context: RequestContext, request: PhotoRequest): Promise<void> {
  const { cache, device, agentId, propertyId } = context;
  await updatePhotoChanges(cache, propertyId, (changes) => removePhotoRequest(changes, request));
  device.photoFiles.deletePhoto({ agentId, photoId: request.photoId });
}
