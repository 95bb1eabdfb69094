import type { Formatter } from '../../../core/formatter';
import { GEAR_STATUS_LABELS, INSPECTION_RESULT_LABELS } from '../../../core/labels';
import { formatCount, joinDetails } from '../../../core/text';
import { GEAR_STATUS_TONES, INSPECTION_RESULT_TONES } from '../../../core/theme/statusTones';
import type { GearInspection } from '../../../domain/records/gear';
import type { ExportedGear } from '../exportedGear';
import { renderBadge, renderDetails } from './blocks';
import { renderHtml, type Html, type HtmlContent } from './html';

export function renderStatusBadge({ status }: ExportedGear): Html {
  return renderBadge(GEAR_STATUS_LABELS[status], GEAR_STATUS_TONES[status]);
}

export function renderResultBadge({ result }: GearInspection): Html {
  return renderBadge(INSPECTION_RESULT_LABELS[result], INSPECTION_RESULT_TONES[result]);
}

export function describeInspector({ kind, inspectorId, inspectorName }: GearInspection): string {
  if (kind === 'imported') return joinDetails(inspectorName, 'Imported');
  if (kind === 'pre_use') return joinDetails(inspectorName, 'Pre-use check');
  return joinDetails(inspectorName, inspectorId === null && 'Outside examiner');
}

export function renderLatestInspection(
  { formatDate }: Formatter,
  { inspections: [latest, previous] }: ExportedGear,
): HtmlContent {
  if (latest === undefined) return 'None recorded';
  return [
    `${formatDate(latest.date)} `,
    renderResultBadge(latest),
    renderDetails(describeInspector(latest), previous && `Previous ${formatDate(previous.date)}`),
  ];
}

export function renderNextDue({ formatDate }: Formatter, entry: ExportedGear): HtmlContent {
  if (entry.status === 'quarantined') return 'Before any use';
  const intervalText = `Every ${formatCount(entry.inspectionIntervalDays, 'day')}`;
  return entry.nextDueAt && [formatDate(entry.nextDueAt), renderDetails(intervalText)];
}

/** Renders each unresolved failure, and the latest inspection if it found something to monitor. */
export function renderDefects({ formatDate }: Formatter, entry: ExportedGear): Html[] | null {
  const [latest] = entry.inspections;
  const defects = [...entry.unresolvedFailures, ...(latest?.result === 'monitor' ? [latest] : [])];
  if (defects.length === 0) return null;
  return defects.map((defect) => {
    const { result, date, notes } = defect;
    const source = joinDetails(
      INSPECTION_RESULT_LABELS[result],
      formatDate(date),
      describeInspector(defect),
    );
    const text = notes || 'No details recorded';
    return renderHtml`<p class="defect tone-${INSPECTION_RESULT_TONES[result]}">
      <strong>${source}:</strong> ${text}
    </p>`;
  });
}
