import { groupBy, sortBy } from '../../core/collections';
import { createSearch } from '../../core/text';
import type { IsoDate } from '../../domain/dates';
import type { Invoice } from '../../domain/records/invoice';

/** Sorts newest first. On one date, an invoice that has no number yet is the newest. */
export function sortInvoices(invoices: Iterable<Invoice>): Invoice[] {
  // The padding orders PF-10000 after PF-9999, and "~" sorts after every number.
  const getSortKey = ({ issueDate, number }: Invoice): string =>
    issueDate + (number?.padStart(16) ?? '~');
  return sortBy(invoices, getSortKey, 'descending');
}

export const searchInvoices = createSearch<Invoice>(({ clientName, number }) => [
  clientName,
  number,
]);

/** The key is the first day of the month of issue. */
export function groupInvoicesByMonth(invoices: readonly Invoice[]): Map<IsoDate, Invoice[]> {
  return groupBy(invoices, ({ issueDate }) => `${issueDate.slice(0, 7)}-01`);
}
