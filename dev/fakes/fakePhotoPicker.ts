import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../../src/services/deviceServices';

// Only the start-of-image and end-of-image markers: enough for `isJpeg`, but not decodable.
const EMPTY_JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

export interface FakePhotoPicker extends PhotoPicker {
  requestedSources: PhotoSource[];
  /** Applies to every later call. By default the user picks a photo. */
  setNextResult: (result: PhotoPickResult) => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const requestedSources: PhotoSource[] = [];
  let nextResult: PhotoPickResult = { kind: 'picked', jpegBytes: new Uint8Array(EMPTY_JPEG_BYTES) };
  return {
    requestedSources,
    async pickPhoto(source) {
      requestedSources.push(source);
      return nextResult;
    },
    setNextResult(result) {
      nextResult = result;
    },
  };
}
