import axios from 'axios';

import type { FileDownloads } from '../../services/device/deviceServices';

export interface FakeFileDownloads extends FileDownloads {
  /** File contents by URI. */
  downloadedFiles: Map<string, Uint8Array>;
}

/** Sends the real HTTP request, and keeps the response in memory instead of a file. */
export function createFakeFileDownloads(): FakeFileDownloads {
  const downloadedFiles = new Map<string, Uint8Array>();

  return {
    downloadedFiles,

    async downloadFile({ url, headers, fileName, onProgress, signal }) {
      const response = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded, total }) =>
          onProgress({ receivedBytes: loaded, totalBytes: total ?? null }),
      });
      const content = new Uint8Array(response.data);

      if (response.status !== 200) {
        const isJson = response.headers['content-type'] === 'application/json';
        const body: unknown = isJson ? JSON.parse(new TextDecoder().decode(content)) : null;
        return { isSaved: false, status: response.status, body };
      }

      const uri = `file:///cache/downloads/${fileName}`;
      downloadedFiles.set(uri, content);
      return { isSaved: true, uri };
    },

    deleteDownloads: () => downloadedFiles.clear(),
  };
}
