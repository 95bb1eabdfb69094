import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { useAppTheme } from '../core/theme/appTheme';
import { useIsUnsent, useSyncStatus } from '../sync/workspaceHooks';
import { IconText } from './IconText';

/** Marks a record with a queued change. With signal it stays hidden, as it would only flicker. */
export function UnsentLabel({ recordId }: { recordId: string }): ReactNode {
  const { palette } = useAppTheme();
  const isUnsent = useIsUnsent(recordId);
  const hasSyncProblem = useSyncStatus((status) => status.problem !== null);
  if (!isUnsent || !hasSyncProblem) return null;
  return <IconText glyph={CloudUpload} text="Waiting to sync" color={palette.tones.warning.text} />;
}
