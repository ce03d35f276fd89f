import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/**
 * Returns the URI of a temporary upright JPEG with a long edge of at most MAX_EDGE_PIXELS. A smaller
 * image keeps its size but is encoded too, which removes its GPS and other EXIF data.
 */
export async function encodeReceiptImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The size that a camera or picker reports can ignore the EXIF rotation; the decoded size cannot.
    const sourceImage = await context.renderAsync();
    const { width, height } = sourceImage;
    sourceImage.release();

    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const outputImage = await context.renderAsync();
    const { uri } = await outputImage
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => outputImage.release());
    return uri;
  } finally {
    context.release();
  }
}
