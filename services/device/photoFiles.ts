import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFileKey, PhotoFiles } from './deviceServices';
import { deleteIfExists } from './fileSystem';
import { resizePhoto } from './photoResizing';

// The system may empty the cache directory, so photos awaiting upload are kept in documents.
function getAgentDirectory(agentId: string): Directory {
  return new Directory(Paths.document, 'photos', agentId);
}

function getPhotoFile({ agentId, photoId }: PhotoFileKey): File {
  return new File(getAgentDirectory(agentId), `${photoId}.jpg`);
}

export const photoFiles: PhotoFiles = {
  async storePhoto(key, sourceUri) {
    const resizedFile = new File(await resizePhoto(sourceUri));
    getAgentDirectory(key.agentId).create({ intermediates: true, idempotent: true });
    await resizedFile.move(getPhotoFile(key), { overwrite: true });
  },

  getPhotoUri: (key) => getPhotoFile(key).uri,

  getUploadFile(key) {
    const { uri, name } = getPhotoFile(key);
    return { uri, name, type: 'image/jpeg' };
  },

  deletePhoto: (key) => deleteIfExists(getPhotoFile(key)),

  deleteAgentPhotos(agentId) {
    deleteIfExists(getAgentDirectory(agentId));
    void Image.clearDiskCache();
  },
};
