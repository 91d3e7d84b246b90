import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import union from 'lodash/union';

import type { Property } from '../records';

export interface QueuedPhoto {
  id: string;
  /** Null while the upload is pending; the reason once it has failed. */
  errorMessage: string | null;
}

/** The saved edits to one property's photos that the server does not have yet. */
export interface PhotoChanges {
  addedPhotos: QueuedPhoto[];
  removedIds: string[];
  order: string[];
}

export interface PhotoRequest {
  action: 'upload' | 'delete';
  photoId: string;
}

export const NO_PHOTO_CHANGES: PhotoChanges = { addedPhotos: [], removedIds: [], order: [] };

export function countPhotoChanges({ addedPhotos, removedIds }: PhotoChanges): number {
  return addedPhotos.length + removedIds.length;
}

/** Adds the edit from `previousIds` to `nextIds` to the earlier `changes`. */
export function mergePhotoEdit(
  changes: PhotoChanges,
  previousIds: string[],
  nextIds: string[]
): PhotoChanges {
  const removedIds = difference(previousIds, nextIds);
  return {
    addedPhotos: [
      ...changes.addedPhotos.filter(({ id }) => !removedIds.includes(id)),
      ...difference(nextIds, previousIds).map((id) => ({ id, errorMessage: null })),
    ],
    // A queued photo is deleted too: its upload may have succeeded with the response lost.
    removedIds: union(changes.removedIds, removedIds),
    order: nextIds,
  };
}

export function markUploadFailed(
  changes: PhotoChanges,
  photoId: string,
  errorMessage: string
): PhotoChanges {
  const addedPhotos = changes.addedPhotos.map((photo) =>
    photo.id === photoId ? { ...photo, errorMessage } : photo
  );
  return { ...changes, addedPhotos };
}

export function markUploadsPending(changes: PhotoChanges): PhotoChanges {
  const addedPhotos = changes.addedPhotos.map(({ id }) => ({ id, errorMessage: null }));
  return { ...changes, addedPhotos };
}

export function removePhotoRequest(
  changes: PhotoChanges,
  { action, photoId }: PhotoRequest
): PhotoChanges {
  return action === 'upload'
    ? { ...changes, addedPhotos: changes.addedPhotos.filter(({ id }) => id !== photoId) }
    : { ...changes, removedIds: changes.removedIds.filter((id) => id !== photoId) };
}

/** The ids that `order` omits go last. */
export function sortPhotoIds(photoIds: string[], order: string[]): string[] {
  return union(intersection(order, photoIds), photoIds);
}

/** Returns the property's photo ids as they will be once the server has `changes`. */
export function getPhotoIds(property: Property, changes: PhotoChanges): string[] {
  const knownIds = [...property.photos, ...changes.addedPhotos].map(({ id }) => id);
  return sortPhotoIds(difference(knownIds, changes.removedIds), changes.order);
}

/**
 * Deletions go first, because they free slots under the plan's photo limit. The last photo of an
 * active property is the exception: the server keeps it until its replacement is uploaded.
 */
export function getNextPhotoRequest(
  property: Property,
  changes: PhotoChanges
): PhotoRequest | null {
  const [removedId] = changes.removedIds;
  const isAwaitingReplacement =
    property.status === 'active' && property.photos.length === 1 && changes.addedPhotos.length > 0;
  if (removedId !== undefined && !isAwaitingReplacement) {
    return { action: 'delete', photoId: removedId };
  }
  const pendingPhoto = changes.addedPhotos.find(({ errorMessage }) => errorMessage === null);
  return pendingPhoto ? { action: 'upload', photoId: pendingPhoto.id } : null;
}
