import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { RequestError, createLocalError } from '../services/api/requestError';
import {
  markUploadsPending,
  mergePhotoEdit,
  NO_PHOTO_CHANGES,
} from '../utils/properties/photoChanges';
import { selectPhotoChanges, selectPhotoQueue, updatePhotoChanges } from './photoQueueState';
import { sendPhotoRequests, type PhotoContext, type UploadProgress } from './photoRequests';
import { selectSyncState } from './syncState';

/**
 * Keeps saved photo additions and removals on the device, and sends them after each successful
 * sync cycle. They bypass the outbox, so that a slow upload never delays a record edit.
 */
export class PhotoQueue {
  /** The upload in flight. */
  readonly progressStore = createStore<UploadProgress | null>(() => null);
  private readonly mutex = new Mutex();

  constructor(private readonly context: PhotoContext) {
    context.syncEngine.subscribe((cycleError) => {
      if (cycleError === null) {
        this.sendInBackground();
      }
    });
  }

  /** Queues the edit from `previousIds` to `nextIds`, and makes failed uploads pending again. */
  async saveEdit(propertyId: string, previousIds: string[], nextIds: string[]): Promise<void> {
    await updatePhotoChanges(this.context.cache, propertyId, (changes) =>
      markUploadsPending(mergePhotoEdit(changes, previousIds, nextIds))
    );
    void this.context.syncEngine.sync();
  }

  async retryUploads(propertyId: string): Promise<void> {
    await updatePhotoChanges(this.context.cache, propertyId, markUploadsPending);
    void this.context.syncEngine.sync();
  }

  /** Sends the property's changes now. Rejects with RequestError unless every photo is uploaded. */
  async pushChanges(propertyId: string): Promise<void> {
    await this.sendChanges(propertyId);
    if (selectPhotoChanges(this.context.cache.getState(), propertyId).addedPhotos.length > 0) {
      throw createLocalError('upload_incomplete', t('propertyForm:uploads.incomplete'));
    }
  }

  private sendInBackground(): void {
    const { cache, device } = this.context;
    for (const propertyId of Object.keys(selectPhotoQueue(cache.getState()))) {
      this.sendChanges(propertyId).catch((error: unknown) => {
        // After a RequestError or the end of the session, the changes stay queued for a later cycle.
        if (!(error instanceof RequestError) && !cache.isClosed) {
          device.crashReporter.reportError(error);
        }
      });
    }
  }

  private sendChanges(propertyId: string): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.isPropertyDeleted(propertyId)
        ? this.discardChanges(propertyId)
        : sendPhotoRequests({
            ...this.context,
            propertyId,
            onProgress: this.progressStore.setState,
          })
    );
  }

  /** A property is also absent while the cache reloads after a database restore. */
  private isPropertyDeleted(propertyId: string): boolean {
    const state = this.context.cache.getState();
    const isCacheComplete = selectSyncState(state)?.isCacheComplete ?? false;
    return isCacheComplete && !state.records.property.has(propertyId);
  }

  private async discardChanges(propertyId: string): Promise<void> {
    const { cache, device, agentId } = this.context;
    const { addedPhotos, removedIds } = selectPhotoChanges(cache.getState(), propertyId);
    await updatePhotoChanges(cache, propertyId, () => NO_PHOTO_CHANGES);
    for (const photoId of [...addedPhotos.map(({ id }) => id), ...removedIds]) {
      device.photoFiles.deletePhoto({ agentId, photoId });
    }
  }
}
