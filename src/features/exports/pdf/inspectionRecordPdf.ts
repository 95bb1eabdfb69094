import { groupBy } from '../../../core/collections';
import type { Formatter } from '../../../core/formatter';
import { GEAR_CATEGORY_LABELS, GEAR_STATUS_LABELS } from '../../../core/labels';
import { joinDetails } from '../../../core/text';
import { formatExportDate, type ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import { listExportedGear, type ExportedGear } from '../exportedGear';
import {
  avoidPageBreak,
  renderBlankFields,
  renderDetails,
  renderFacts,
  renderFigure,
  renderNameWithDetails,
  renderSection,
  type Fact,
} from './blocks';
import {
  describeInspector,
  renderDefects,
  renderLatestInspection,
  renderNextDue,
  renderResultBadge,
  renderStatusBadge,
} from './gearBlocks';
import type { Html, HtmlContent } from './html';
import { buildPdfFile } from './pdfFile';
import { renderTable } from './table';

interface RecordLayout {
  summary: Fact[];
  body: HtmlContent;
}

const NO_VALUE = '–';

function renderHistoryTable({ formatDate }: Formatter, entry: ExportedGear): Html | null {
  return renderTable(entry.inspections, [
    { header: 'Date', widthPct: 15, renderCell: ({ date }) => formatDate(date) },
    { header: 'Result', widthPct: 11, renderCell: renderResultBadge },
    { header: 'Inspector', widthPct: 30, renderCell: describeInspector },
    { header: 'Findings', widthPct: 44, renderCell: ({ notes }) => notes },
  ]);
}

function buildItemLayout(formatter: Formatter, entry: ExportedGear): RecordLayout {
  const { formatDate } = formatter;
  const identity = renderFacts([
    ['Category', GEAR_CATEGORY_LABELS[entry.category].singular],
    ['Manufacturer', entry.manufacturer ?? NO_VALUE],
    ['Serial', entry.serial ?? NO_VALUE],
    ['Working load limit', entry.workingLoadLimit ?? NO_VALUE],
    ['Bought', entry.purchaseDate ? formatDate(entry.purchaseDate) : NO_VALUE],
    ['First used', entry.firstUseDate ? formatDate(entry.firstUseDate) : NO_VALUE],
    ['Retire by', entry.retireByDate ? formatDate(entry.retireByDate) : NO_VALUE],
    ['Issued to', entry.issuedToName ?? NO_VALUE],
  ]);
  return {
    summary: [
      ['Item', renderNameWithDetails(entry.name, entry.kitName)],
      ['Latest inspection', renderLatestInspection(formatter, entry)],
      ['Next due', renderNextDue(formatter, entry)],
      ['Status', renderStatusBadge(entry)],
    ],
    body: [
      renderSection('Identity', identity),
      renderSection('Defects', renderDefects(formatter, entry)),
      renderSection('Inspection history', renderHistoryTable(formatter, entry)),
    ],
  };
}

function renderRegisterTable(formatter: Formatter, entries: ExportedGear[]): Html | null {
  const { formatDate } = formatter;

  function renderIdentity(entry: ExportedGear): Html {
    return renderNameWithDetails(
      entry.name,
      joinDetails(entry.manufacturer, entry.serial ? `Serial ${entry.serial}` : 'No serial'),
      entry.workingLoadLimit && `Working load limit ${entry.workingLoadLimit}`,
      joinDetails(entry.kitName, entry.issuedToName),
    );
  }

  function renderDates({ purchaseDate, firstUseDate, retireByDate }: ExportedGear): Html[] {
    return renderDetails(
      purchaseDate && `Bought ${formatDate(purchaseDate)}`,
      firstUseDate && `First used ${formatDate(firstUseDate)}`,
      retireByDate && `Retire by ${formatDate(retireByDate)}`,
    );
  }

  return renderTable(
    entries,
    [
      { header: 'Item', widthPct: 30, renderCell: renderIdentity },
      { header: 'Dates', widthPct: 20, renderCell: renderDates },
      {
        header: 'Latest inspection',
        widthPct: 23,
        renderCell: (entry) => renderLatestInspection(formatter, entry),
      },
      { header: 'Next due', widthPct: 15, renderCell: (entry) => renderNextDue(formatter, entry) },
      { header: 'Status', widthPct: 12, renderCell: renderStatusBadge },
    ],
    (entry) => renderDefects(formatter, entry),
  );
}

function buildRegisterLayout(formatter: Formatter, entries: ExportedGear[]): RecordLayout {
  const statusCounts = Object.entries(GEAR_STATUS_LABELS).map(([status, label]): Fact => {
    return [label, renderFigure(entries.filter((entry) => entry.status === status).length)];
  });
  return {
    summary: [['Items', renderFigure(entries.length)], ...statusCounts],
    body: Array.from(
      groupBy(entries, (entry) => entry.category),
      ([category, group]) =>
        renderSection(
          `${GEAR_CATEGORY_LABELS[category].plural} (${group.length})`,
          renderRegisterTable(formatter, group),
        ),
    ),
  };
}

/** One item gets its whole history. Several get a table for each category. */
export function buildInspectionRecordPdf(
  context: ExportContext,
  gearIds: readonly string[],
  subject: string,
): ExportFile {
  const { team, formatter } = context;
  const entries = listExportedGear(context, gearIds);
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const { summary, body } = onlyEntry
    ? buildItemLayout(formatter, onlyEntry)
    : buildRegisterLayout(formatter, entries);
  const examinerFields = [
    renderBlankFields('Name and qualifications', 'Place of inspection'),
    renderBlankFields('Signature', 'Date'),
  ];
  return buildPdfFile(team, {
    title: 'Inspection record',
    subtitle: `${subject} · ${formatExportDate(context)}`,
    fileTitle: `Inspection record - ${subject}`,
    summary,
    body: [body, avoidPageBreak(renderSection('For the examiner to complete', examinerFields))],
    footnote: `This record lists the inspections that ${team.name} has logged. It is not a certificate.`,
  });
}
