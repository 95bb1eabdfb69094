import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useConfirmation } from '../../components/overlays/confirmation';
import { useFormatter } from '../../components/useFormatter';
import type { InvoiceLine } from '../../domain/records/invoice';
import { useServices } from '../../services/servicesContext';
import { createLineFormSchema } from './lineFormSchema';

interface InvoiceLineSheetProps {
  /** Undefined for a new line. */
  line: InvoiceLine | undefined;
  currency: string;
  onSave: (line: InvoiceLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function InvoiceLineSheet({
  line,
  currency,
  onSave,
  onRemove,
  onClose,
}: InvoiceLineSheetProps): ReactNode {
  const { locale } = useServices();
  const { formatDecimalInput } = useFormatter();
  const requestConfirmation = useConfirmation();
  const form = useAppForm(createLineFormSchema(locale), {
    description: line?.description ?? '',
    qty: formatDecimalInput(line?.qty ?? 1),
    unitPrice: formatDecimalInput(line?.unitPrice),
  });

  function saveLine(values: InvoiceLine): boolean {
    onSave(values);
    return true;
  }

  async function removeLine(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this line?',
      message: 'It will be taken off the invoice and its total.',
      confirmLabel: 'Remove',
      tone: 'danger',
      glyph: Trash,
    });
    if (!isConfirmed) return;
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      title={line ? 'Edit line' : 'New line'}
      form={form}
      saveLabel="Save line"
      onSave={saveLine}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Reduce crown, chip and take away…"
        autoFocus={line === undefined}
      />
      <Columns>
        <TextField control={form.control} name="qty" label="Quantity" kind="decimal" />
        <TextField
          control={form.control}
          name="unitPrice"
          label="Unit price"
          hint="Before tax"
          kind="decimal"
          suffix={currency}
        />
      </Columns>
      {line && (
        <Button
          label="Remove line"
          glyph={Trash}
          variant="text"
          size="standard"
          onPress={() => void removeLine()}
        />
      )}
    </FormSheet>
  );
}
