/** A stand-in for expo-image-manipulator. It saves `a.png` as `a.png.<width>x<height>.<format>`. */
type Size = { width: number; height: number };

const sizesByUri = new Map<string, Size>();

/** An image that is not registered fails to decode. */
export function registerImage(uri: string, size: Size): void {
  sizesByUri.set(uri, size);
}

function scaleSize(size: Size, target: Partial<Size>): Size {
  const scale = target.width ? target.width / size.width : (target.height ?? 0) / size.height;
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}

function manipulate(uri: string) {
  let size = sizesByUri.get(uri);
  return {
    resize(target: Partial<Size>) {
      size &&= scaleSize(size, target);
    },
    async renderAsync() {
      if (!size) throw new Error(`Cannot decode ${uri}`);
      const { width, height } = size;
      const saveAsync = async ({ format }: { format: string }) => ({
        uri: `${uri}.${width}x${height}.${format}`,
      });
      return { width, height, saveAsync, release() {} };
    },
    release() {},
  };
}

export const ImageManipulator = { manipulate };
export const SaveFormat = { JPEG: 'jpeg' };
