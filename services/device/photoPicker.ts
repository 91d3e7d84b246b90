import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker } from './deviceServices';

function getPhotoUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

function launchGallery(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    // A selectionLimit of 0 means unlimited.
    selectionLimit: Math.max(maxCount, 1),
    orderedSelection: true,
  });
}

export const photoPicker: PhotoPicker = {
  async requestPermission(source) {
    // `granted` is also true for limited library access.
    const { granted } =
      source === 'camera'
        ? await requestCameraPermissionsAsync()
        : await requestMediaLibraryPermissionsAsync();
    return granted;
  },

  async pickPhotos(source, maxCount) {
    const result =
      source === 'camera'
        ? await launchCameraAsync({ mediaTypes: 'images' })
        : await launchGallery(maxCount);
    // Android devices without the system photo picker ignore selectionLimit.
    return getPhotoUris(result).slice(0, maxCount);
  },

  async recoverPickedPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) {
      return [];
    }
    if ('code' in result) {
      throw new Error(`The pending image picker result has error code ${result.code}`);
    }
    return getPhotoUris(result);
  },
};
