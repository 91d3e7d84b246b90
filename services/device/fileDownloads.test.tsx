import { File, Paths } from 'expo-file-system';

import { fileDownloads } from './fileDownloads';

const mockFetch = jest.fn();

jest.mock('expo/fetch', () => ({ fetch: () => mockFetch() }));

const getExportFile = () => new File(Paths.cache, 'downloads', 'export.zip');

/** Each element of `chunks` is the result of one read; an Error fails that read. */
function mockStreamedResponse(chunks: (string | Error)[], headers = {}) {
  const read = jest.fn().mockResolvedValue({ done: true });
  for (const chunk of chunks) {
    if (chunk instanceof Error) {
      read.mockRejectedValueOnce(chunk);
    } else {
      read.mockResolvedValueOnce({ done: false, value: new TextEncoder().encode(chunk) });
    }
  }
  const body = { getReader: () => ({ read }) };
  mockFetch.mockResolvedValue({ ok: true, headers: new Headers(headers), body });
}

function downloadExport(onProgress = jest.fn()) {
  return fileDownloads.downloadFile({
    url: 'http://127.0.0.1/export',
    headers: {},
    fileName: 'export.zip',
    onProgress,
    signal: new AbortController().signal,
  });
}

it('writes every chunk to the file', async () => {
  mockStreamedResponse(['abc', 'de']);

  const result = await downloadExport();

  expect(result).toEqual({ isSaved: true, uri: getExportFile().uri });
  expect(await getExportFile().text()).toBe('abcde');
});

it('reports progress after each chunk', async () => {
  mockStreamedResponse(['abc', 'de'], { 'Content-Length': '5' });
  const onProgress = jest.fn();

  await downloadExport(onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { receivedBytes: 3, totalBytes: 5 },
    { receivedBytes: 5, totalBytes: 5 },
  ]);
});

it('deletes the partial file when the connection drops', async () => {
  mockStreamedResponse(['abc', new Error('Connection reset')]);

  await expect(downloadExport()).rejects.toThrow('Connection reset');

  expect(getExportFile().exists).toBe(false);
});

it('returns the status and body of a refusal', async () => {
  const body = { code: 'not_found', message: 'Not found.', fieldErrors: {} };
  mockFetch.mockResolvedValue(Response.json(body, { status: 404 }));

  expect(await downloadExport()).toEqual({ isSaved: false, status: 404, body });
});
