import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;

/** Re-encodes a photo, such as HEIC, as a JPEG within `MAX_EDGE_PIXELS`, and returns its URI. */
export async function convertPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's width and height can be 0, so the size comes from the decoded image.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      image.release();
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
      image = await context.renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
  }
}
