import * as v from 'valibot';

import { createFormatter } from '../../core/formatter';
import { createRequiredSchema, createTaxRateSchema } from '../../core/formSchemas';
import type { LocaleSettings } from '../../core/locale';
import { toLocalDate, type IsoDate } from '../../domain/dates';
import { MAX_INVOICE_TOTAL } from '../../domain/limits';
import {
  invoiceFields,
  type Invoice,
  type InvoiceLine,
  type InvoiceValues,
} from '../../domain/records/invoice';
import type { Job } from '../../domain/records/job';
import type { Team } from '../../domain/records/team';
import { calculateInvoiceTotals } from '../../domain/rules/invoiceTotals';

export interface InvoiceInput {
  jobId?: string | null;
  clientId: string | null;
  issueDate: IsoDate;
  lines: InvoiceLine[];
  taxRatePct: string;
  notes?: string | null;
}

export function createInvoiceFormSchema(
  locale: LocaleSettings,
): v.GenericSchema<InvoiceInput, InvoiceValues> {
  return v.pipe(
    v.object({
      ...invoiceFields,
      clientId: createRequiredSchema(invoiceFields.clientId, 'Choose who the invoice is for'),
      lines: v.message(invoiceFields.lines, 'Add at least one line'),
      taxRatePct: createTaxRateSchema(locale),
    }),
    v.forward(
      v.partialCheck(
        [['lines'], ['taxRatePct']],
        // An unreadable taxRatePct arrives as NaN and has its own message.
        ({ lines, taxRatePct }) =>
          calculateInvoiceTotals(lines, taxRatePct || 0).total <= MAX_INVOICE_TOTAL,
        'The total is too large. Check the quantities and prices.',
      ),
      ['lines'],
    ),
  );
}

/** The quoted amount is before tax, like a unit price. A job without a quote gives no line. */
export function listQuoteLines({ title, quotedAmount }: Job): InvoiceLine[] {
  return quotedAmount === null ? [] : [{ description: title, qty: 1, unitPrice: quotedAmount }];
}

interface InvoiceFormContext {
  /** Undefined for a new invoice. */
  invoice?: Invoice;
  /** The job that a new invoice starts from. */
  job?: Job;
  team: Team;
  locale: LocaleSettings;
}

export function createInvoiceInput(
  { invoice, job, team, locale }: InvoiceFormContext,
  currentTime: Date,
): InvoiceInput {
  const { jobId, clientId, issueDate, lines, taxRatePct, notes } = invoice ?? {
    jobId: job?.id ?? null,
    clientId: job?.clientId ?? null,
    issueDate: toLocalDate(currentTime),
    lines: job ? listQuoteLines(job) : [],
    taxRatePct: team.taxRatePct,
    notes: null,
  };
  return {
    jobId,
    clientId,
    issueDate,
    lines,
    taxRatePct: createFormatter(locale).formatDecimalInput(taxRatePct),
    notes: notes ?? '',
  };
}
