import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../deviceServices';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers report a CSV as text/csv, text/plain, an Excel type or application/octet-stream.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
