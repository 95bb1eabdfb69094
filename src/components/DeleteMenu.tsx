import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { OverflowMenu } from './overlays/ActionSheet';
import { useDeleteRecord, type Deletion } from './useDeleteRecord';

/** The overflow menu of a form whose only further action is to delete its record. */
export function DeleteMenu({ title, ...deletion }: Deletion & { title: string }): ReactNode {
  const deleteRecord = useDeleteRecord();
  const deleteAction = {
    label: `Delete ${deletion.noun}`,
    glyph: Trash,
    isDestructive: true,
    onPress: () => deleteRecord(deletion),
  };
  return <OverflowMenu title={title} actions={[deleteAction]} />;
}
