import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageType } from '@/api/generated/types.gen';

/** The largest sizes that the server serves. More pixels would only lengthen the upload. */
const MAX_LONG_EDGES: Record<ImageType, number> = { photo: 2048, panorama: 4096 };
const JPEG_QUALITIES: Record<ImageType, number> = { photo: 0.8, panorama: 0.92 };

/**
 * Writes the image at `uri` as an upright JPEG without metadata, and returns the new URI.
 * It re-encodes every image, because neither a name nor a MIME type reveals HEIC content.
 */
export async function encodeImage(uri: string, imageType: ImageType): Promise<string> {
  const maxLongEdge = MAX_LONG_EDGES[imageType];
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size has the EXIF orientation applied, which the picker's size may lack.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxLongEdge) {
      const original = image;
      context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
      image = await context.renderAsync();
      original.release();
    }
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITIES[imageType] };
    const file = await image.saveAsync(options).finally(() => image.release());
    return file.uri;
  } finally {
    context.release();
  }
}
