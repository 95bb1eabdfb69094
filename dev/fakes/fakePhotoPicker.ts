import type { PhotoPicker, PhotoPickResult } from '../../src/services/deviceServices';

// Only the start-of-image and end-of-image markers: enough for `isJpeg`, but not decodable.
const EMPTY_JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

export interface FakePhotoPicker extends PhotoPicker {
  /** Applies to every later call. By default the user picks a photo. */
  setNextResult: (result: PhotoPickResult) => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let nextResult: PhotoPickResult = { kind: 'picked', jpegBytes: new Uint8Array(EMPTY_JPEG_BYTES) };
  return {
    pickPhoto: async () => nextResult,
    setNextResult(result) {
      nextResult = result;
    },
  };
}
