import type { AxiosProgressEvent } from 'axios';

import type { Agent, Photo } from '../../utils/records';
import type { UploadFile } from '../device/deviceServices';
import type { DoorfolioApi } from './generated';
import { runWithIdleTimeout } from './timeouts';

interface Upload {
  file: UploadFile;
  /** Text parts to send with the file. */
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

interface MultipartOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  timeout: number;
  signal: AbortSignal;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/** Calls `send` with the SDK options of a multipart request that times out only when idle. */
export function uploadFile<T>(
  { file, fields = {}, onProgress }: Upload,
  send: (options: MultipartOptions) => Promise<{ data: T }>
): Promise<T> {
  // React Native's FormData takes {uri, name, type} wherever the DOM types declare a Blob.
  const body = { file: file as Blob };
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', body.file);

  return runWithIdleTimeout(async ({ signal, restartTimeout }) => {
    const { data } = await send({
      body,
      // The SDK's own serializer would turn {uri, name, type} into a JSON string.
      bodySerializer: () => formData,
      timeout: 0,
      signal,
      onUploadProgress({ progress = 0 }) {
        restartTimeout();
        onProgress?.(progress);
      },
    });
    return data;
  });
}

/** A retry with the same `photoId` returns the stored photo and makes no second copy. */
export function uploadPropertyPhoto(
  api: DoorfolioApi,
  upload: Omit<Upload, 'fields'> & { propertyId: string; photoId: string }
): Promise<Photo> {
  return uploadFile({ ...upload, fields: { id: upload.photoId } }, (options) =>
    api.uploadPropertyPhoto({ ...options, path: { id: upload.propertyId } })
  );
}

export function uploadAgentPhoto(
  api: DoorfolioApi,
  upload: Omit<Upload, 'fields'>
): Promise<Agent> {
  return uploadFile(upload, (options) => api.uploadAgentPhoto(options));
}
