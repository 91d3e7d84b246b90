import type { PhotoPicker, PhotoSource } from '../../services/device/deviceServices';
import samplePhotos from './samplePhotos.json';

export interface FakePhotoPicker extends PhotoPicker {
  isGranted: Record<PhotoSource, boolean>;
  requestedPermissions: PhotoSource[];
  /** The data URIs that each source returns. An empty list simulates a cancelled picker. */
  photoUris: Record<PhotoSource, string[]>;
  /** Set to true to simulate Android destroying the app: the next pick never resolves. */
  isNextPickInterrupted: boolean;
  /** The result of the interrupted pick, until `recoverPickedPhotos` consumes it. */
  recoverableUris: string[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    isGranted: { camera: true, gallery: true },
    requestedPermissions: [],
    photoUris: {
      camera: [samplePhotos.facade],
      gallery: [samplePhotos.livingRoom, samplePhotos.bedroom],
    },
    isNextPickInterrupted: false,
    recoverableUris: [],

    requestPermission(source) {
      picker.requestedPermissions.push(source);
      return Promise.resolve(picker.isGranted[source]);
    },

    pickPhotos(source, maxCount) {
      const uris = picker.photoUris[source].slice(0, maxCount);
      if (!picker.isNextPickInterrupted) {
        return Promise.resolve(uris);
      }
      picker.isNextPickInterrupted = false;
      picker.recoverableUris = uris;
      return new Promise(() => undefined);
    },

    recoverPickedPhotos: () => Promise.resolve(picker.recoverableUris.splice(0)),
  };
  return picker;
}
