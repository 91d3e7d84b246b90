import type { PhotoFileKey, PhotoFiles } from '../../services/device/deviceServices';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

export interface FakePhotoFiles extends PhotoFiles {
  /** Data URIs by `<agentId>/<photoId>`. */
  storedPhotos: Map<string, string>;
}

function getPath({ agentId, photoId }: PhotoFileKey): string {
  return `${agentId}/${photoId}`;
}

export function createFakePhotoFiles(): FakePhotoFiles {
  const storedPhotos = new Map<string, string>();

  // As on a phone, a missing file still has a URI; only its content is absent.
  const getPhotoUri = (key: PhotoFileKey): string =>
    storedPhotos.get(getPath(key)) ?? JPEG_URI_PREFIX;

  return {
    storedPhotos,
    getPhotoUri,

    storePhoto(key, sourceUri) {
      if (!sourceUri.startsWith(JPEG_URI_PREFIX)) {
        return Promise.reject(new Error('sourceUri is not a JPEG data URI'));
      }
      storedPhotos.set(getPath(key), sourceUri);
      return Promise.resolve();
    },

    getUploadFile(key) {
      const binaryText = atob(getPhotoUri(key).slice(JPEG_URI_PREFIX.length));
      const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
      return new File([bytes], `${key.photoId}.jpg`, { type: 'image/jpeg' });
    },

    deletePhoto(key) {
      storedPhotos.delete(getPath(key));
    },

    deleteAgentPhotos(agentId) {
      for (const path of storedPhotos.keys()) {
        if (path.startsWith(`${agentId}/`)) {
          storedPhotos.delete(path);
        }
      }
    },
  };
}
