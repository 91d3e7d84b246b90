import difference from 'lodash/difference';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import type { PhotoFileKey, PhotoSource } from '../../services/device/deviceServices';
import { usePlan, usePlanChecks } from '../account/usePlan';
import type { PhotoSelection } from '../usePhotoSelection';
import { useMediaUrl } from '../usePublicUrls';
import { useAgent, useRecord } from '../useRecords';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';
import { usePhotoChanges } from './usePhotoQueue';
import type { PropertyEditor } from './usePropertyForm';

/** Bounds one selection while the plan's limits are not loaded yet. */
const DEFAULT_SELECTION_LIMIT = 10;

export interface FormPhoto {
  id: string;
  uri: string;
  uploadState: 'pending' | 'uploaded' | 'failed';
}

interface PropertyFormPhotos {
  photos: FormPhoto[];
  maxPhotoCount: number | undefined;
  errorMessage: string | undefined;
  addPhotos: (source: PhotoSource) => Promise<void>;
  setPhotoIds: (photoIds: string[]) => void;
}

/** Resolves the form's photo ids, and omits those that another device has deleted. */
function useFormPhotoList(
  { propertyId, savedValues }: PropertyEditor,
  photoIds: string[]
): FormPhoto[] {
  const { photoFiles } = useServices();
  const agentId = useAgent().id;
  const getMediaUrl = useMediaUrl();
  const property = useRecord('property', propertyId);
  const { addedPhotos } = usePhotoChanges(propertyId);

  return photoIds.flatMap((id): FormPhoto[] => {
    const uploadedPhoto = property?.photos.find((photo) => photo.id === id);
    if (uploadedPhoto) {
      return [{ id, uri: getMediaUrl(uploadedPhoto.storageKey, 480), uploadState: 'uploaded' }];
    }
    const queuedPhoto = addedPhotos.find((photo) => photo.id === id);
    if (!queuedPhoto && savedValues.photoIds.includes(id)) {
      return [];
    }
    const uri = photoFiles.getPhotoUri({ agentId, photoId: id });
    return [{ id, uri, uploadState: queuedPhoto?.errorMessage ? 'failed' : 'pending' }];
  });
}

/** Returns a function that deletes the files of the form's unsaved photos, except `keptIds`. */
export function useUnsavedPhotoCleanup({
  form,
  savedValues,
}: PropertyEditor): (keptIds?: string[]) => void {
  const { photoFiles } = useServices();
  const agentId = useAgent().id;

  return (keptIds = []) => {
    for (const photoId of difference(form.getValues('photoIds'), savedValues.photoIds, keptIds)) {
      photoFiles.deletePhoto({ agentId, photoId });
    }
  };
}

export function usePropertyFormPhotos(
  editor: PropertyEditor,
  selection: PhotoSelection
): PropertyFormPhotos {
  const { form, isRestored, saveSnapshot } = editor;
  const { field, fieldState } = useController({ control: form.control, name: 'photoIds' });
  const photos = useFormPhotoList(editor, field.value);
  const deleteUnsavedPhotos = useUnsavedPhotoCleanup(editor);
  const maxPhotoCount = usePlan().limits?.maxPhotosPerProperty;
  const { checkPhotoLimit } = usePlanChecks();

  function setPhotoIds(photoIds: string[]): void {
    deleteUnsavedPhotos(photoIds);
    field.onChange(photoIds);
    void saveSnapshot();
  }

  function appendPhotos(keys: PhotoFileKey[]): void {
    setPhotoIds([...form.getValues('photoIds'), ...keys.map(({ photoId }) => photoId)]);
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (!checkPhotoLimit(photos.length)) {
      return;
    }
    // Android may end the app's process while the camera or gallery is in front.
    await saveSnapshot();
    const maxCount = maxPhotoCount ? maxPhotoCount - photos.length : DEFAULT_SELECTION_LIMIT;
    appendPhotos(await selection.selectPhotos(source, maxCount));
  }

  const recoverPhotos = useStableCallback(async () =>
    appendPhotos(await selection.recoverPhotos())
  );

  useEffect(() => {
    if (isRestored) {
      void recoverPhotos();
    }
  }, [isRestored, recoverPhotos]);

  return { photos, maxPhotoCount, errorMessage: fieldState.error?.message, addPhotos, setPhotoIds };
}
