import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from './photoResizing';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/source.heic';

/** `width` and `height` are those of the rendered image, after its EXIF orientation is applied. */
function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: () => Promise.resolve(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

it('limits the width of a landscape photo to 1600 pixels', async () => {
  const { context } = mockSourceImage(4000, 3000);

  await resizePhoto(SOURCE_URI);

  expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
});

it('limits the height of a photo that EXIF orientation makes portrait', async () => {
  const { context } = mockSourceImage(3000, 4000);

  await resizePhoto(SOURCE_URI);

  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

it('does not enlarge a small photo', async () => {
  const { context } = mockSourceImage(800, 600);

  await resizePhoto(SOURCE_URI);

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG at quality 0.8', async () => {
  const { image } = mockSourceImage(800, 600);

  await resizePhoto(SOURCE_URI);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the native image when saving fails', async () => {
  const { image, context } = mockSourceImage(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(resizePhoto(SOURCE_URI)).rejects.toThrow('No space left on device');

  expect(context.release).toHaveBeenCalled();
});
