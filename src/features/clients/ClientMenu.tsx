import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { useConfirmation } from '../../components/overlays/confirmation';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { describeErrorCode } from '../../core/errorMessages';
import type { Client } from '../../domain/records/client';
import { useRecordsWhere } from '../../sync/workspaceHooks';

export function ClientMenu({ client: { id, name } }: { client: Client }): ReactNode {
  const jobs = useRecordsWhere('job', 'clientId', id);
  const invoices = useRecordsWhere('invoice', 'clientId', id);
  const requestConfirmation = useConfirmation();
  const deleteRecord = useDeleteRecord();

  async function deleteClient(): Promise<void> {
    if (jobs.length > 0 || invoices.length > 0) {
      await requestConfirmation({
        title: 'This client can’t be deleted',
        message: describeErrorCode('client_in_use'),
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    await deleteRecord({
      noun: 'client',
      message: `${name} and their contact details will be deleted for the whole team.`,
      mutation: { type: 'deleteClient', payload: { id } },
    });
  }

  return (
    <OverflowMenu
      title={name}
      actions={[
        {
          label: 'Edit client',
          glyph: Pencil,
          onPress: () => router.navigate({ pathname: '/client-edit', params: { id } }),
        },
        { label: 'Delete client', glyph: Trash, isDestructive: true, onPress: deleteClient },
      ]}
    />
  );
}
