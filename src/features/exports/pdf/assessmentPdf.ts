import { HAZARD_CATEGORY_LABELS } from '../../../core/labels';
import { formatCount } from '../../../core/text';
import { requireRecord } from '../../../domain/mutations/preconditions';
import {
  HAZARD_CATEGORIES,
  type Assessment,
  type Hazard,
} from '../../../domain/records/assessment';
import { listWhere } from '../../../domain/recordSet';
import { findLatestSignedRevision } from '../../../domain/rules/assessmentRevisions';
import { findMemberName, formatExportDate, type ExportContext } from '../exportContext';
import type { ExportFile } from '../exportFile';
import {
  renderBadge,
  renderFacts,
  renderNameWithDetails,
  renderNotice,
  renderSection,
} from './blocks';
import { renderBriefingSection } from './briefingSection';
import { renderHazardTable, renderReportTable } from './hazardTables';
import { renderHtml, type HtmlContent } from './html';
import { renderClient, renderSite } from './jobFacts';
import { buildPdfFile } from './pdfFile';

const NOT_RECORDED = 'Not recorded';
const SCORING_NOTE =
  'Risk is likelihood × severity, each from 1 to 5: 1–4 Low, 5–9 Medium, 10–16 High, 20–25 Very high.';

function renderRevisionNotice({ records }: ExportContext, assessment: Assessment): HtmlContent {
  if (assessment.status === 'draft') {
    return [
      renderHtml`<div class="watermark">DRAFT</div>`,
      renderNotice(
        'Draft.',
        'This assessment has not been signed off. Do not work to it.',
        'danger',
      ),
    ];
  }
  const latest = findLatestSignedRevision(listWhere(records.assessment, 'jobId', assessment.jobId));
  if (latest === undefined || latest.id === assessment.id) return null;
  return renderNotice('Replaced.', `The crew now works to revision ${latest.revision}.`, 'warning');
}

function renderEmergencyDetails(
  { records, emergencyNumber }: ExportContext,
  assessment: Assessment,
): HtmlContent {
  const rescueClimberName =
    assessment.rescueClimberName ?? findMemberName(records, assessment.rescueClimberId);
  return [
    renderFacts([
      ['Nearest hospital', assessment.hospital || NOT_RECORDED],
      ['Rescue climber', rescueClimberName ?? NOT_RECORDED],
      ['Emergency number', emergencyNumber],
    ]),
    renderFacts([['Emergency plan', assessment.emergencyPlan || NOT_RECORDED]]),
  ];
}

/** Separates the groups that were checked and found clear from those that nobody marked. */
function renderGroupsWithoutHazards(assessment: Assessment, hazards: Hazard[]): HtmlContent {
  const categories = HAZARD_CATEGORIES.filter((category) =>
    hazards.every((hazard) => hazard.category !== category),
  );

  function joinLabels(isClear: boolean): string {
    return categories
      .filter((category) => assessment.hazardFreeCategories.includes(category) === isClear)
      .map((category) => HAZARD_CATEGORY_LABELS[category])
      .join(', ');
  }

  return renderFacts([
    ['Checked, no hazards found', joinLabels(true)],
    ['Nothing recorded', joinLabels(false)],
  ]);
}

function renderSignOff(
  { formatter }: ExportContext,
  { signedByName, signedAt }: Assessment,
): HtmlContent {
  if (signedAt === null) return renderBadge('Not signed off', 'danger');
  return renderNameWithDetails(signedByName, formatter.formatDateAndTime(signedAt));
}

export function buildAssessmentPdf(context: ExportContext, assessmentId: string): ExportFile {
  const { records, team } = context;
  const assessment = requireRecord(records, 'assessment', assessmentId);
  const job = requireRecord(records, 'job', assessment.jobId);
  const hazards = listWhere(records.hazard, 'assessmentId', assessmentId);
  const reports = listWhere(records.hazardReport, 'jobId', job.id);
  const isDraft = assessment.status === 'draft';
  const title = isDraft ? 'Draft risk assessment' : 'Risk assessment';
  const subtitle = `${job.title} · Revision ${assessment.revision}`;
  const reportNotice = renderNotice(
    `${formatCount(reports.length, 'open hazard report')}.`,
    'This revision does not cover the reported hazards below.',
    'warning',
  );

  return buildPdfFile(team, {
    title,
    subtitle,
    fileTitle: `${title} rev ${assessment.revision} - ${job.title}`,
    summary: [
      ['Client', renderClient(context, job)],
      ['Site', renderSite(job)],
      ['Weather', assessment.weather || NOT_RECORDED],
      ['Signed off by', renderSignOff(context, assessment)],
    ],
    body: [
      renderRevisionNotice(context, assessment),
      reports.length > 0 && reportNotice,
      renderSection('Reported hazards', renderReportTable(context, reports)),
      renderSection('In an emergency', renderEmergencyDetails(context, assessment)),
      renderSection('Hazards and controls', [
        renderHazardTable(hazards),
        renderGroupsWithoutHazards(assessment, hazards),
      ]),
      !isDraft && renderBriefingSection(context, assessmentId, subtitle),
    ],
    footnote: `${SCORING_NOTE} Printed on ${formatExportDate(context)}.`,
  });
}
