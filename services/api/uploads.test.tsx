import '../../tests/support/installNativeFormData';

import { create as createAxios } from 'axios';

import { DoorfolioApi } from './generated';
import { createClient } from './generated/client';
import { uploadPropertyPhoto } from './uploads';

const FILE = { uri: 'file:///photos/1.jpg', name: '1.jpg', type: 'image/jpeg' };

/** Resolves to the request that reaches the network layer, which never answers it. */
function startUpload() {
  return new Promise((resolve) => {
    const adapter = (request) => new Promise(() => resolve(request));
    const api = new DoorfolioApi({ client: createClient({ axios: createAxios({ adapter }) }) });
    void uploadPropertyPhoto(api, { propertyId: 'property-1', photoId: 'photo-1', file: FILE });
  });
}

beforeAll(() => {
  jest.useFakeTimers();
});

it("passes the file's URI on in React Native's FormData", async () => {
  const { data } = await startUpload();

  expect(data.getParts()).toMatchObject([
    { fieldName: 'id', string: 'photo-1' },
    { fieldName: 'file', ...FILE },
  ]);
});

it('aborts after 15 seconds without progress', async () => {
  const { signal } = await startUpload();

  jest.advanceTimersByTime(15_000);

  expect(signal.aborted).toBe(true);
});

it('continues past 15 seconds while there is progress', async () => {
  const { signal, timeout, onUploadProgress } = await startUpload();

  jest.advanceTimersByTime(14_000);
  onUploadProgress({ progress: 0.5 });
  jest.advanceTimersByTime(14_000);

  expect(signal.aborted).toBe(false);
  expect(timeout).toBe(0);
});
