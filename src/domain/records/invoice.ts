import * as v from 'valibot';

import {
  createDecimalSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  noteSchema,
  optionalAddressSchema,
  optionalNoteSchema,
} from '../fieldSchemas';
import { MAX_INVOICE_LINE_COUNT, MAX_INVOICE_TOTAL, MAX_PRICE, MAX_QUANTITY } from '../limits';
import { currencySchema, taxRateSchema } from './team';

export const invoiceLineSchema = v.object({
  description: v.pipe(noteSchema, v.nonEmpty()),
  qty: createDecimalSchema(0.001, MAX_QUANTITY, 3),
  unitPrice: createDecimalSchema(0, MAX_PRICE, 4),
});

export const invoiceFields = {
  jobId: defaultToNull(idSchema),
  clientId: idSchema,
  issueDate: dateSchema,
  lines: v.pipe(v.array(invoiceLineSchema), v.minLength(1), v.maxLength(MAX_INVOICE_LINE_COUNT)),
  taxRatePct: taxRateSchema,
  notes: optionalNoteSchema,
};

export const invoiceSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  ...invoiceFields,
  /** Null until the server stores the invoice. */
  number: defaultToNull(v.string()),
  currency: currencySchema,
  clientName: nameSchema,
  clientAddress: optionalAddressSchema,
  subtotal: v.number(),
  tax: v.number(),
  total: v.pipe(v.number(), v.maxValue(MAX_INVOICE_TOTAL)),
});

export type InvoiceLine = v.InferOutput<typeof invoiceLineSchema>;
export type Invoice = v.InferOutput<typeof invoiceSchema>;
export type InvoiceValues = Pick<Invoice, keyof typeof invoiceFields>;
