import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

const MAX_LONG_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Measures the upright image: the picker's own dimensions can be zero or swapped. */
async function measureImage(
  context: ImageManipulatorContext
): Promise<{ width: number; height: number }> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

/** Writes an upload-sized JPEG of `sourceUri` to the cache directory and returns its URI. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const { width, height } = await measureImage(context);
    // `resize` also enlarges, so a small image must skip it.
    if (Math.max(width, height) > MAX_LONG_EDGE_PIXELS) {
      context.resize(
        width >= height ? { width: MAX_LONG_EDGE_PIXELS } : { height: MAX_LONG_EDGE_PIXELS }
      );
    }
    return await saveJpeg(context);
  } finally {
    context.release();
  }
}
