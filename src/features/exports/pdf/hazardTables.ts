import { sortBy } from '../../../core/collections';
import { sortByRisk, splitControls } from '../../../core/hazards';
import { formatRiskScore, HAZARD_CATEGORY_LABELS } from '../../../core/labels';
import { getRiskTone } from '../../../core/theme/statusTones';
import type { Hazard, HazardReport } from '../../../domain/records/assessment';
import {
  calculateResidualScore,
  calculateRiskScore,
  isMissingControls,
} from '../../../domain/rules/riskScore';
import { findMemberName, type ExportContext } from '../exportContext';
import { renderBadge, renderDetails, renderNameWithDetails } from './blocks';
import { renderHtml, type Html, type HtmlContent } from './html';
import { renderTable, type TableColumn } from './table';

function renderScore(score: number | null, ratings: (number | null)[]): HtmlContent {
  if (score === null) return renderDetails('Not scored');
  return [
    renderBadge(formatRiskScore(score), getRiskTone(score)),
    renderDetails(ratings.join(' × ')),
  ];
}

function renderControls(hazard: Hazard | HazardReport): HtmlContent {
  if (isMissingControls(hazard)) return renderBadge('Control measures needed', 'danger');
  const controls = splitControls(hazard.controls);
  if (controls.length === 0) return renderDetails('None recorded');
  return renderHtml`<ul>
    ${controls.map((control) => renderHtml`<li>${control}</li>`)}
  </ul>`;
}

const HAZARD_COLUMNS: TableColumn<Hazard | HazardReport>[] = [
  {
    header: 'Hazard',
    widthPct: 27,
    renderCell: ({ description, category }) =>
      renderNameWithDetails(description, HAZARD_CATEGORY_LABELS[category]),
  },
  {
    header: 'Risk',
    widthPct: 14,
    renderCell: (hazard) =>
      renderScore(calculateRiskScore(hazard), [hazard.likelihood, hazard.severity]),
  },
  { header: 'Control measures', widthPct: 42, renderCell: renderControls },
];

export function renderHazardTable(hazards: readonly Hazard[]): Html | null {
  return renderTable<Hazard>(sortByRisk(hazards), [
    ...HAZARD_COLUMNS,
    {
      header: 'After controls',
      widthPct: 17,
      renderCell: (hazard) =>
        renderScore(calculateResidualScore(hazard), [
          hazard.residualLikelihood,
          hazard.residualSeverity,
        ]),
    },
  ]);
}

export function renderReportTable(
  { records, formatter }: ExportContext,
  reports: readonly HazardReport[],
): Html | null {
  const sortedReports = sortBy(reports, (report) => report.reportedAt);
  return renderTable<HazardReport>(sortedReports, [
    ...HAZARD_COLUMNS,
    {
      header: 'Reported by',
      widthPct: 17,
      renderCell: ({ reportedBy, reportedAt }) => [
        findMemberName(records, reportedBy),
        renderDetails(formatter.formatDateAndTime(reportedAt)),
      ],
    },
  ]);
}
