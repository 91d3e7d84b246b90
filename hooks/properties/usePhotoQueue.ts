import { useStore } from 'zustand';

import { showFailureToast } from '../../services/toast';
import { selectPhotoChanges, selectPhotoQueue } from '../../sync/photoQueueState';
import {
  NO_PHOTO_CHANGES,
  type PhotoChanges,
  type QueuedPhoto,
} from '../../utils/properties/photoChanges';
import { useAccount, useCacheState } from '../useAppData';

interface QueuedUploads {
  photos: QueuedPhoto[];
  retryUploads: () => void;
}

export function usePhotoChanges(propertyId: string | undefined): PhotoChanges {
  return useCacheState((state) =>
    propertyId === undefined ? NO_PHOTO_CHANGES : selectPhotoChanges(state, propertyId)
  );
}

/** The uploads of one property or, without `propertyId`, of the whole portfolio. */
export function useQueuedUploads(propertyId?: string): QueuedUploads {
  const { photoQueue } = useAccount();
  const queue = useCacheState(selectPhotoQueue);
  const propertyIds = propertyId === undefined ? Object.keys(queue) : [propertyId];

  return {
    photos: propertyIds.flatMap((id) => queue[id]?.addedPhotos ?? []),
    retryUploads() {
      Promise.all(propertyIds.map((id) => photoQueue.retryUploads(id))).catch(showFailureToast);
    },
  };
}

/** The uploaded fraction of the photo, or null unless its upload is in flight. */
export function useUploadProgress(photoId: string): number | null {
  return useStore(useAccount().photoQueue.progressStore, (progress) =>
    progress?.photoId === photoId ? progress.fraction : null
  );
}
