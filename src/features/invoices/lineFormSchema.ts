import * as v from 'valibot';

import { createFormatter } from '../../core/formatter';
import { createNumberTextSchema, createRequiredSchema } from '../../core/formSchemas';
import type { LocaleSettings } from '../../core/locale';
import { MAX_PRICE, MAX_QUANTITY } from '../../domain/limits';
import { invoiceLineSchema, type InvoiceLine } from '../../domain/records/invoice';

interface LineInput {
  description: string | null;
  qty: string;
  unitPrice: string;
}

export function createLineFormSchema(
  locale: LocaleSettings,
): v.GenericSchema<LineInput, InvoiceLine> {
  const { formatNumber } = createFormatter(locale);
  const { description, qty, unitPrice } = invoiceLineSchema.entries;
  return v.object({
    description: createRequiredSchema(description, 'Say what this line is for'),
    qty: createNumberTextSchema(
      qty,
      locale,
      `Enter more than 0 and at most ${formatNumber(MAX_QUANTITY)}, with up to 3 decimals`,
    ),
    unitPrice: createNumberTextSchema(
      unitPrice,
      locale,
      `Enter 0 to ${formatNumber(MAX_PRICE)}, with up to 4 decimals`,
    ),
  });
}
