import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { IconText } from '../../components/IconText';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useAppTheme } from '../../core/theme/appTheme';
import { useIsUploadPending } from './photoHooks';

export const PENDING_UPLOAD_LABEL = 'Waiting to upload';

interface PhotoSyncLabelProps {
  recordId: string;
  photoId: string | null;
}

/** The `UnsentLabel` of a record that can have a photo. A pending upload takes precedence. */
export function PhotoSyncLabel({ recordId, photoId }: PhotoSyncLabelProps): ReactNode {
  const { warning } = useAppTheme().palette.tones;
  const isUploadPending = useIsUploadPending(photoId);
  if (!isUploadPending) return <UnsentLabel recordId={recordId} />;
  return <IconText glyph={CloudUpload} text={PENDING_UPLOAD_LABEL} color={warning.text} />;
}
