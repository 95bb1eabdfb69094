import type { FileSharer } from '../../src/services/deviceServices';
import { decodeExportFileUri, type ExportFile } from './exportFileUri';

interface SharedFile extends ExportFile {
  mimeType: string;
}

export interface FakeFileSharer extends FileSharer {
  sharedFiles: SharedFile[];
  sharedPhotoUris: string[];
  sharedTexts: string[];
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: SharedFile[] = [];
  const sharedPhotoUris: string[] = [];
  const sharedTexts: string[] = [];
  let isSheetOpen = false;
  return {
    sharedFiles,
    sharedPhotoUris,
    sharedTexts,
    async shareFile(uri, mimeType) {
      // Android rejects a second share while the first sheet is open.
      if (isSheetOpen) throw new Error('shareFile was called while another share was pending');
      if (mimeType === 'image/jpeg') sharedPhotoUris.push(uri);
      else sharedFiles.push({ ...decodeExportFileUri(uri), mimeType });
      isSheetOpen = true;
      await Promise.resolve();
      isSheetOpen = false;
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
