import { photoPicker } from './photoPicker';

const mockLaunchImageLibrary = jest.fn();
const mockGetPendingResult = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: () => mockLaunchImageLibrary(),
  getPendingResultAsync: () => mockGetPendingResult(),
}));

function buildPickerResult(uris: string[]) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

it('returns no more than maxCount photos when the system ignores the limit', async () => {
  mockLaunchImageLibrary.mockResolvedValue(buildPickerResult(['1.jpg', '2.jpg', '3.jpg']));

  expect(await photoPicker.pickPhotos('gallery', 2)).toEqual(['1.jpg', '2.jpg']);
});

it('returns no photos when the picker is cancelled', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('gallery', 2)).toEqual([]);
});

it('recovers the photo of a pending Android result', async () => {
  mockGetPendingResult.mockResolvedValue(buildPickerResult(['1.jpg']));

  expect(await photoPicker.recoverPickedPhotos()).toEqual(['1.jpg']);
});

it('rejects when the pending Android result is an error', async () => {
  mockGetPendingResult.mockResolvedValue({ code: 'ERR_FAILED_TO_READ', message: 'Failed' });

  await expect(photoPicker.recoverPickedPhotos()).rejects.toThrow('ERR_FAILED_TO_READ');
});
