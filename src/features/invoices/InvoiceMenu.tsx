import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { formatInvoiceNumber } from '../../core/labels';
import type { Invoice } from '../../domain/records/invoice';

interface InvoiceMenuProps {
  invoice: Invoice;
  onEdit: () => void;
}

export function InvoiceMenu({ invoice, onEdit }: InvoiceMenuProps): ReactNode {
  const deleteRecord = useDeleteRecord();

  function deleteInvoice(): Promise<void> {
    return deleteRecord({
      noun: 'invoice',
      message: `${invoice.number ?? 'The invoice'} for ${invoice.clientName} will be deleted. Its number won’t be used again.`,
      mutation: { type: 'deleteInvoice', payload: { id: invoice.id } },
    });
  }

  return (
    <OverflowMenu
      title={formatInvoiceNumber(invoice)}
      actions={[
        { label: 'Edit invoice', glyph: Pencil, onPress: onEdit },
        { label: 'Delete invoice', glyph: Trash, isDestructive: true, onPress: deleteInvoice },
      ]}
    />
  );
}
