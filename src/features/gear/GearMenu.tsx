import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { useConfirmation } from '../../components/overlays/confirmation';
import { showToast } from '../../components/overlays/toast';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import type { GearItem } from '../../domain/records/gear';
import { useIsOwner } from '../../sync/workspaceHooks';

interface GearMenuProps {
  gearItem: GearItem;
  hasInspections: boolean;
  onLogService: () => void;
}

export function GearMenu({ gearItem, hasInspections, onLogService }: GearMenuProps): ReactNode {
  const { id, name } = gearItem;
  const isOwner = useIsOwner();
  const requestConfirmation = useConfirmation();
  const enqueueMutations = useEnqueueMutations();
  const deleteRecord = useDeleteRecord();
  const isRetired = gearItem.retiredAt !== null;
  const canRetire = isOwner && !isRetired;
  const canDelete = isOwner && !hasInspections;

  async function retireGear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Retire this gear?',
      message: `${name} will be out of use for good. Its history is kept. This can’t be undone.`,
      confirmLabel: 'Retire gear',
      tone: 'danger',
      glyph: Archive,
    });
    if (isConfirmed && (await enqueueMutations([{ type: 'retireGearItem', payload: { id } }]))) {
      showToast('Gear retired');
    }
  }

  function deleteGear(): Promise<void> {
    return deleteRecord({
      noun: 'gear',
      message: `${name} will be deleted for the whole team, with its photo and service log.`,
      mutation: { type: 'deleteGearItem', payload: { id } },
    });
  }

  return (
    <OverflowMenu
      title={name}
      actions={[
        isOwner && {
          label: 'Edit gear',
          glyph: Pencil,
          onPress: () => router.navigate({ pathname: '/gear-edit', params: { id } }),
        },
        isOwner && {
          label: 'Add another like this',
          glyph: CopyPlus,
          onPress: () => router.navigate({ pathname: '/gear-edit', params: { templateId: id } }),
        },
        !isRetired && { label: 'Log a service', glyph: Wrench, onPress: onLogService },
        canRetire && {
          label: 'Retire gear',
          glyph: Archive,
          isDestructive: true,
          onPress: retireGear,
        },
        canDelete && {
          label: 'Delete gear',
          glyph: Trash,
          isDestructive: true,
          onPress: deleteGear,
        },
      ]}
    />
  );
}
