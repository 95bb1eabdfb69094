import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toast';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { joinDetails } from '../../core/text';
import type { Invoice } from '../../domain/records/invoice';
import { useRecord } from '../../sync/workspaceHooks';

/** Renders only while the client's name or address differs from the copy in `invoice`. */
export function ClientChangeNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const client = useRecord('client', invoice.clientId);
  const enqueueMutations = useEnqueueMutations();
  if (client === undefined) return null;
  if (client.name === invoice.clientName && client.address === invoice.clientAddress) return null;

  async function refreshClientDetails(): Promise<void> {
    const payload = { id: invoice.id, isClientRefreshRequested: true };
    if (await enqueueMutations([{ type: 'saveInvoice', payload }])) showToast('Invoice updated');
  }

  return (
    <Notice
      title="The client’s details have changed"
      message={joinDetails(client.name, client.address ?? 'No address')}
      action={{ label: 'Use on this invoice', onPress: refreshClientDetails }}
    />
  );
}
