import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES } from '../../domain/limits';

const MAX_EDGE_PX = 1600;

// Tried in order. Dense foliage can exceed `MAX_PHOTO_BYTES` at the first quality.
const JPEG_QUALITIES = [0.75, 0.4];

async function loadScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured after decoding, because the picker reports 0 by 0 for some providers.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_EDGE_PX) return original;

    original.release();
    context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Re-encodes the image at `uri`, which converts HEIC and drops EXIF data such as the position. */
export async function encodeJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const image = await loadScaledImage(uri);
  try {
    for (const quality of JPEG_QUALITIES) {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(result.uri);
      const jpegBytes = await file.bytes();
      file.delete();
      if (jpegBytes.length <= MAX_PHOTO_BYTES) return jpegBytes;
    }
    throw new Error(`The JPEG for ${uri} exceeds ${MAX_PHOTO_BYTES} bytes at every quality`);
  } finally {
    image.release();
  }
}
