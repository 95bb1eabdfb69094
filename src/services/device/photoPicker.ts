import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../deviceServices';
import { encodeJpeg } from './encodeJpeg';
import { hasErrorCode } from './hasErrorCode';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

async function readResult({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = assets?.[0];
  if (asset === undefined) return { kind: 'cancelled' };
  return { kind: 'picked', jpegBytes: await encodeJpeg(asset.uri) };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { kind: 'denied' };

  try {
    return await readResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 9 and earlier, launching the camera also prompts for storage access.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { kind: 'denied' };
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') return takePhoto();
    // The system photo picker runs in its own process and needs no permission.
    return readResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },
};
