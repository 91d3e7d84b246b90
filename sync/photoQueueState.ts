import sumBy from 'lodash/sumBy';

import { selectValue, type AccountCache, type CacheState } from '../stores/accountCache';
import {
  countPhotoChanges,
  NO_PHOTO_CHANGES,
  type PhotoChanges,
} from '../utils/properties/photoChanges';

const PHOTO_QUEUE_KEY = 'photoQueue';

/** The unsent photo changes by property id. A property with none has no entry. */
type PhotoQueueState = Record<string, PhotoChanges>;

const EMPTY_QUEUE: PhotoQueueState = {};

export function selectPhotoQueue(state: CacheState): PhotoQueueState {
  return selectValue<PhotoQueueState>(state, PHOTO_QUEUE_KEY) ?? EMPTY_QUEUE;
}

export function selectPhotoChanges(state: CacheState, propertyId: string): PhotoChanges {
  return selectPhotoQueue(state)[propertyId] ?? NO_PHOTO_CHANGES;
}

/** Counts what a sign-out would lose: the outbox and the queued photo changes. */
export function selectUnsyncedCount(state: CacheState): number {
  return state.operations.length + sumBy(Object.values(selectPhotoQueue(state)), countPhotoChanges);
}

export function updatePhotoChanges(
  cache: AccountCache,
  propertyId: string,
  update: (changes: PhotoChanges) => PhotoChanges
): Promise<void> {
  return cache.commit((state) => {
    const { [propertyId]: changes = NO_PHOTO_CHANGES, ...queue } = selectPhotoQueue(state);
    const nextChanges = update(changes);
    if (countPhotoChanges(nextChanges) > 0) {
      queue[propertyId] = nextChanges;
    }
    return { values: { [PHOTO_QUEUE_KEY]: queue } };
  });
}
