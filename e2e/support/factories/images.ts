import { PNG } from 'pngjs';
import type { ImageType, Session } from '@/api/generated/types.gen';
import { postRecord } from '../api';

type Color = [red: number, green: number, blue: number];

export interface ImageOptions {
  imageType?: ImageType;
  /** The color of the pixel at `x` and `y`, both from 0 to 1. The default is a gradient. */
  getColor?: (x: number, y: number) => Color;
}

const IMAGE_SIZES = {
  photo: { width: 640, height: 480 },
  panorama: { width: 2048, height: 1024 },
};

/** Returns a generated PNG, in the form that Playwright's file chooser takes. */
export function createImageFile({
  imageType = 'photo',
  getColor = (x, y) => [255 * x, 255 * y, 160],
}: ImageOptions = {}): { name: string; mimeType: string; buffer: Buffer } {
  const { width, height } = IMAGE_SIZES[imageType];
  const image = new PNG({ width, height });
  for (let index = 0; index < width * height; index += 1) {
    const color = getColor((index % width) / width, Math.floor(index / width) / height);
    image.data.set([...color, 255], index * 4);
  }
  const buffer = PNG.sync.write(image, { filterType: 1 });
  return { name: `${imageType}.png`, mimeType: 'image/png', buffer };
}

/** Uploads a generated image as `owner` and returns its key. */
export async function uploadImage(owner: Session, options: ImageOptions = {}): Promise<string> {
  const { name, mimeType, buffer } = createImageFile(options);
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  form.append('imageType', options.imageType ?? 'photo');
  const { key } = await postRecord<{ key: string }>('/media', form, owner);
  return key;
}
