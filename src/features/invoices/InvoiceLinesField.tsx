import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '../../components/Button';
import { CappedRows } from '../../components/CappedRows';
import { FieldFrame } from '../../components/form/FieldFrame';
import { MAX_INVOICE_LINE_COUNT } from '../../domain/limits';
import type { InvoiceLine, InvoiceValues } from '../../domain/records/invoice';
import type { InvoiceInput } from './invoiceForm';
import { InvoiceLineRow } from './InvoiceLineRow';
import { InvoiceLineSheet } from './InvoiceLineSheet';

const LINE_LIMIT_HINT = `An invoice holds up to ${MAX_INVOICE_LINE_COUNT} lines. Put the rest on another one.`;

interface InvoiceLinesFieldProps {
  control: Control<InvoiceInput, unknown, InvoiceValues>;
  currency: string;
}

/** The field counts as touched once the user has added, changed or removed a line. */
export function InvoiceLinesField({ control, currency }: InvoiceLinesFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'lines' });
  const { value: lines, onChange, onBlur: markTouched } = field;
  // A new line has the index after the last.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const canAddLine = lines.length < MAX_INVOICE_LINE_COUNT;

  function replaceLine(index: number, replacements: InvoiceLine[]): void {
    onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
    markTouched();
  }

  return (
    <FieldFrame
      name="lines"
      label="Line items"
      hint={canAddLine ? undefined : LINE_LIMIT_HINT}
      errorMessage={fieldState.error?.message}
    >
      <CappedRows
        title="Line items"
        items={Array.from(lines.entries())}
        getKey={([index]) => String(index)}
        renderItem={([index, line]) => (
          <InvoiceLineRow line={line} currency={currency} onPress={() => setEditedIndex(index)} />
        )}
      />
      {canAddLine && (
        <Button
          label="Add line"
          glyph={Plus}
          variant="outlined"
          size="standard"
          onPress={() => setEditedIndex(lines.length)}
        />
      )}
      {editedIndex !== null && (
        <InvoiceLineSheet
          line={lines[editedIndex]}
          currency={currency}
          onSave={(line) => replaceLine(editedIndex, [line])}
          onRemove={() => replaceLine(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldFrame>
  );
}
