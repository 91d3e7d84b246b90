import { t } from 'i18next';
import { useState } from 'react';

import type { PhotoFileKey, PhotoSource } from '../services/device/deviceServices';
import { showErrorToast } from '../services/toast';
import { useAgent } from './useRecords';
import { useServices } from './useServices';

export interface PhotoSelection {
  /** Resolves to the stored photos; to none if the agent cancels, denies access or it fails. */
  selectPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoFileKey[]>;
  /** Stores the photos picked while Android had destroyed the app. */
  recoverPhotos: () => Promise<PhotoFileKey[]>;
  isPreparing: boolean;
  /** The source whose permission was denied, until `dismissDenial`. */
  deniedSource: PhotoSource | null;
  dismissDenial: () => void;
}

/** Gets photos from the camera or gallery and stores them on the phone, resized for upload. */
export function usePhotoSelection(): PhotoSelection {
  const { photoPicker, photoFiles, crashReporter, createUuid } = useServices();
  const agentId = useAgent().id;
  const [isPreparing, setIsPreparing] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function storePhotos(uris: string[]): Promise<PhotoFileKey[]> {
    const keys: PhotoFileKey[] = [];
    // One at a time: a decoded camera photo takes about 50 MB of memory.
    for (const uri of uris) {
      const key = { agentId, photoId: createUuid() };
      await photoFiles.storePhoto(key, uri).then(() => keys.push(key), crashReporter.reportError);
    }
    if (keys.length < uris.length) {
      showErrorToast(t('propertyForm:photos.notAdded', { count: uris.length - keys.length }));
    }
    return keys;
  }

  async function preparePhotos(
    pickedUris: Promise<string[]>,
    failureMessage: string
  ): Promise<PhotoFileKey[]> {
    setIsPreparing(true);
    try {
      return await storePhotos(await pickedUris);
    } catch (error) {
      crashReporter.reportError(error);
      showErrorToast(failureMessage);
      return [];
    } finally {
      setIsPreparing(false);
    }
  }

  async function pickWithPermission(source: PhotoSource, maxCount: number): Promise<string[]> {
    if (await photoPicker.requestPermission(source)) {
      return photoPicker.pickPhotos(source, maxCount);
    }
    setDeniedSource(source);
    return [];
  }

  return {
    selectPhotos: (source, maxCount) =>
      preparePhotos(
        pickWithPermission(source, maxCount),
        t(`propertyForm:photos.pickerFailed.${source}`)
      ),
    recoverPhotos: () =>
      preparePhotos(photoPicker.recoverPickedPhotos(), t('propertyForm:photos.recoveryFailed')),
    isPreparing,
    deniedSource,
    dismissDenial: () => setDeniedSource(null),
  };
}
