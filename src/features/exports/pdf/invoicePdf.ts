import type { Formatter } from '../../../core/formatter';
import { formatInvoiceNumber } from '../../../core/labels';
import { completeInvoice } from '../../../domain/mutations/invoiceHandlers';
import { requireRecord } from '../../../domain/mutations/preconditions';
import type { Invoice, InvoiceValues } from '../../../domain/records/invoice';
import { calculateLineAmount } from '../../../domain/rules/invoiceTotals';
import type { ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import {
  avoidPageBreak,
  renderFigure,
  renderNameWithDetails,
  renderSection,
  renderTextSection,
} from './blocks';
import type { Html } from './html';
import { buildPdfFile } from './pdfFile';
import { renderTable } from './table';
import { renderTotals } from './totals';

function renderLines(
  { formatMoney, formatNumber }: Formatter,
  { lines, currency }: Invoice,
): Html | null {
  return renderTable(lines, [
    { header: 'Description', widthPct: 58, renderCell: (line) => line.description },
    { header: 'Qty', widthPct: 10, isNumeric: true, renderCell: (line) => formatNumber(line.qty) },
    {
      header: 'Unit price',
      widthPct: 17,
      isNumeric: true,
      renderCell: (line) => formatMoney(line.unitPrice, currency),
    },
    {
      header: 'Amount',
      widthPct: 15,
      isNumeric: true,
      renderCell: (line) => formatMoney(calculateLineAmount(line).toNumber(), currency),
    },
  ]);
}

/** With `unsavedValues`, renders the invoice that saving them would produce. */
export function buildInvoicePdf(
  { records, team, formatter }: ExportContext,
  invoiceId: string,
  unsavedValues?: InvoiceValues,
): ExportFile {
  const invoice = unsavedValues
    ? completeInvoice(records, team, { id: invoiceId, ...unsavedValues })
    : requireRecord(records, 'invoice', invoiceId);
  const job = invoice.jobId === null ? undefined : records.job.get(invoice.jobId);
  const numberText = formatInvoiceNumber(invoice);
  return buildPdfFile(team, {
    title: 'Pro-forma invoice',
    subtitle: `${numberText} · This is not a tax invoice`,
    fileTitle: `Pro-forma invoice ${numberText} - ${invoice.clientName}`,
    summary: [
      ['To', renderNameWithDetails(invoice.clientName, invoice.clientAddress)],
      ['For', job && renderNameWithDetails(job.title, job.siteAddress)],
      ['Issue date', formatter.formatDate(invoice.issueDate)],
      [
        `Total (${invoice.currency})`,
        renderFigure(formatter.formatMoney(invoice.total, invoice.currency)),
      ],
    ],
    body: [
      renderSection('Work and materials', [
        renderLines(formatter, invoice),
        renderTotals(formatter, invoice),
      ]),
      renderTextSection('Notes', invoice.notes),
      avoidPageBreak(renderTextSection('How to pay', team.paymentDetails)),
    ],
    footnote: `Issued by ${team.name}. A pro-forma invoice is not a tax invoice.`,
  });
}
