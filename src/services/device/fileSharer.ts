import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharer } from '../deviceServices';
import { hasErrorCode } from './hasErrorCode';

export const fileSharer: FileSharer = {
  async shareFile(uri, mimeType) {
    try {
      // Android uses `mimeType`; iOS uses the file extension.
      await shareAsync(uri, { mimeType });
    } catch (error) {
      // Android rejects the second call of a double tap, when the sheet is already open.
      if (!hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error;
    }
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
