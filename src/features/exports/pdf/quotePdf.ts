import { requireRecord } from '../../../domain/mutations/preconditions';
import { calculateInvoiceTotals } from '../../../domain/rules/invoiceTotals';
import { formatExportDate, type ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import { renderBlankFields, renderFigure, renderSection, renderTextSection } from './blocks';
import { renderClient, renderTreeProtection } from './jobFacts';
import { buildPdfFile } from './pdfFile';
import { renderTable } from './table';
import { renderTotals } from './totals';

export function buildQuotePdf(context: ExportContext, jobId: string): ExportFile {
  const { records, team, formatter, canSeePrices } = context;
  const job = requireRecord(records, 'job', jobId);
  if (!canSeePrices || job.quotedAmount === null) {
    throw new Error(`job ${jobId} has no quotedAmount that this member can read`);
  }
  const { taxRatePct, currency } = team;
  const totals = calculateInvoiceTotals([{ qty: 1, unitPrice: job.quotedAmount }], taxRatePct);
  const priceText = formatter.formatMoney(totals.subtotal, currency);
  const priceTable = renderTable(
    [job],
    [
      { header: 'Description', widthPct: 80, renderCell: ({ title }) => title },
      { header: 'Amount', widthPct: 20, isNumeric: true, renderCell: () => priceText },
    ],
  );
  const contactText = [team.phone, team.email].filter(Boolean).join(' or ');

  return buildPdfFile(team, {
    title: 'Quote',
    subtitle: job.title,
    summary: [
      ['Prepared for', renderClient(context, job)],
      ['Site', job.siteAddress],
      ['Date', formatExportDate(context)],
      [`Total (${currency})`, renderFigure(formatter.formatMoney(totals.total, currency))],
    ],
    body: [
      renderTextSection('The work', job.description || job.title),
      renderTreeProtection(context, job),
      renderSection('Price', [
        priceTable,
        renderTotals(formatter, { ...totals, taxRatePct, currency }),
      ]),
      renderSection('To accept this quote', renderBlankFields('Name', 'Signature', 'Date')),
    ],
    footnote: `To go ahead, sign and return this quote or contact ${team.name}${contactText && ` on ${contactText}`}.`,
  });
}
