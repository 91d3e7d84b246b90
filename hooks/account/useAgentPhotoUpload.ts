import { t } from 'i18next';
import { useState } from 'react';

import { uploadAgentPhoto } from '../../services/api/uploads';
import type { PhotoFileKey } from '../../services/device/deviceServices';
import { showSuccessToast } from '../../services/toast';
import { useOnlineAction } from '../useOnlineAction';
import { useRecordActions } from '../useRecords';
import { useApi, useServices } from '../useServices';

interface AgentPhotoUpload {
  /** The local file, from the start of its upload until that succeeds. */
  pendingPhotoUri: string | null;
  isUploading: boolean;
  errorMessage: string | undefined;
  uploadPhoto: (key: PhotoFileKey) => void;
  retryUpload: () => void;
}

export function useAgentPhotoUpload(): AgentPhotoUpload {
  const api = useApi();
  const { photoFiles } = useServices();
  const { storeRecord } = useRecordActions();
  const [pendingKey, setPendingKey] = useState<PhotoFileKey | null>(null);

  const upload = useOnlineAction(async (key: PhotoFileKey) => {
    const agent = await uploadAgentPhoto(api, { file: photoFiles.getUploadFile(key) });
    await storeRecord('agent', agent);
    setPendingKey(null);
    photoFiles.deletePhoto(key);
    showSuccessToast(t('profile:photo.updated'));
  });

  function uploadPhoto(key: PhotoFileKey): void {
    if (pendingKey) photoFiles.deletePhoto(pendingKey);
    setPendingKey(key);
    void upload.run(key);
  }

  function retryUpload(): void {
    if (pendingKey) void upload.run(pendingKey);
  }

  return {
    pendingPhotoUri: pendingKey && photoFiles.getPhotoUri(pendingKey),
    isUploading: upload.isRunning,
    errorMessage: upload.error?.message,
    uploadPhoto,
    retryUpload,
  };
}
