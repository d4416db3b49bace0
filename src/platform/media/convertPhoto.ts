import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// A limit on the longer edge would make a long screenshot or a panorama illegible.
const MAX_SHORT_EDGE_PIXELS = 1920;
const MAX_PIXEL_COUNT = 16_000_000;
const JPEG_QUALITY = 0.85;

function getScale(width: number, height: number): number {
  const edgeScale = MAX_SHORT_EDGE_PIXELS / Math.min(width, height);
  return Math.min(edgeScale, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
}

/** Re-encodes a photo, such as HEIC, as a JPEG within the size limits, and returns its URI. */
export async function convertPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's width and height can be 0, so the size comes from the decoded image.
    let image = await context.renderAsync();
    const { width, height } = image;
    const scale = getScale(width, height);
    if (scale < 1) {
      image.release();
      context.resize({ width: Math.round(width * scale) });
      image = await context.renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
  }
}
