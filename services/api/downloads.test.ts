import type { DownloadRequest, DownloadResult } from '../device/deviceServices';
import { downloadApiFile } from './downloads';

const PROGRESS = { receivedBytes: 1, totalBytes: null };

/** Starts a download whose transfer stays open until `finishTransfer` or an abort. */
function startDownload(options = {}) {
  let finishTransfer!: (result: DownloadResult) => void;
  let request!: DownloadRequest;
  const downloadFile = (downloadRequest: DownloadRequest) =>
    new Promise<DownloadResult>((resolve, reject) => {
      request = downloadRequest;
      finishTransfer = resolve;
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });

  const download = downloadApiFile(
    { downloadFile, deleteDownloads: jest.fn() },
    { url: 'http://127.0.0.1/export', token: 'token-1', fileName: 'export.zip', ...options }
  );
  return { download, request, finishTransfer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the bearer token and the language', () => {
  const { request } = startDownload();

  expect(request.headers).toEqual({ Authorization: 'Bearer token-1', 'Accept-Language': 'en' });
});

it('removes path separators from the file name', () => {
  const { request } = startDownload({ fileName: 'Ático 2/3.pdf' });

  expect(request.fileName).toBe('Ático-2-3.pdf');
});

it("rejects with the server's message", async () => {
  const { download, finishTransfer } = startDownload();
  const body = { code: 'not_found', message: 'It no longer exists.', fieldErrors: {} };

  finishTransfer({ isSaved: false, status: 404, body });

  await expect(download).rejects.toThrow('It no longer exists.');
});

it('times out after 15 seconds without progress', async () => {
  const { download } = startDownload();

  jest.advanceTimersByTime(15_000);

  await expect(download).rejects.toMatchObject({ code: 'no_response' });
});

it('continues past 15 seconds while bytes arrive', () => {
  const { request } = startDownload();

  jest.advanceTimersByTime(14_000);
  request.onProgress(PROGRESS);
  jest.advanceTimersByTime(14_000);

  expect(request.signal.aborted).toBe(false);
});

it('resolves to null when the caller cancels', async () => {
  const controller = new AbortController();
  const { download } = startDownload({ signal: controller.signal });

  controller.abort();

  expect(await download).toBeNull();
});
