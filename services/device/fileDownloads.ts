import { fetch } from 'expo/fetch';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileDownloads } from './deviceServices';
import { deleteIfExists } from './fileSystem';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

async function writeStream(
  stream: ReadableStream<Uint8Array>,
  file: File,
  onChunk: (receivedBytes: number) => void
): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const fileHandle = file.open();
  const reader = stream.getReader();
  let receivedBytes = 0;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      fileHandle.writeBytes(chunk.value);
      receivedBytes += chunk.value.byteLength;
      onChunk(receivedBytes);
    }
  } finally {
    fileHandle.close();
  }
}

export const fileDownloads: FileDownloads = {
  // File.downloadFileAsync discards the body of an error response, which holds the server's message.
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok || response.body === null) {
      const isJson = response.headers.get('Content-Type')?.includes('application/json');
      const body: unknown = isJson ? await response.json() : null;
      return { isSaved: false, status: response.status, body };
    }

    const totalBytes = Number(response.headers.get('Content-Length')) || null;
    const file = new File(getDownloadDirectory(), fileName);
    try {
      await writeStream(response.body, file, (receivedBytes) => {
        onProgress({ receivedBytes, totalBytes });
      });
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
    return { isSaved: true, uri: file.uri };
  },

  deleteDownloads: () => deleteIfExists(getDownloadDirectory()),
};
