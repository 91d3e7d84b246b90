import i18next from 'i18next';

import type { DownloadProgress, FileDownloads } from '../device/deviceServices';
import { createResponseError } from './requestError';
import { runWithIdleTimeout } from './timeouts';

/** A file name can come from a title, and must not name another directory. */
const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{N}._-]+/gu;

export interface Download {
  url: string;
  token: string;
  fileName: string;
  onProgress?: (progress: DownloadProgress) => void;
  /** Cancels the download. */
  signal?: AbortSignal;
}

/**
 * Downloads an API response to a file, and times out only when idle. Resolves to the file's URI,
 * or to null if `signal` cancelled it. Rejects with RequestError.
 */
export async function downloadApiFile(
  fileDownloads: FileDownloads,
  { url, token, fileName, onProgress, signal }: Download
): Promise<string | null> {
  const result = await runWithIdleTimeout((timeout) =>
    fileDownloads.downloadFile({
      url,
      headers: { Authorization: `Bearer ${token}`, 'Accept-Language': i18next.language },
      fileName: fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-'),
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
      onProgress(progress) {
        timeout.restartTimeout();
        onProgress?.(progress);
      },
    })
  ).catch((cause: unknown) => {
    if (signal?.aborted) {
      return null;
    }
    throw Object.assign(createResponseError(null), { cause });
  });

  if (result?.isSaved === false) {
    throw createResponseError(result.status, result.body);
  }
  return result?.uri ?? null;
}
