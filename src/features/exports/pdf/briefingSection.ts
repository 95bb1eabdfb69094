import { sortBy } from '../../../core/collections';
import {
  SIGNATURE_VIEW_BOX,
  type BriefingAcknowledgement,
} from '../../../domain/records/assessment';
import { listWhere } from '../../../domain/recordSet';
import type { ExportContext } from '../exportContext';
import {
  avoidPageBreak,
  renderDetails,
  renderNameWithDetails,
  renderSection,
  renderTextSection,
} from './blocks';
import { renderHtml, type Html, type HtmlContent } from './html';

const SECTION_TITLE = 'Crew briefing';

function renderSignature(signaturePath: string | null): HtmlContent {
  if (signaturePath === null) return renderDetails('Acknowledged on their own phone');
  const { width, height } = SIGNATURE_VIEW_BOX;
  return renderHtml`<svg viewBox="0 0 ${width} ${height}"><path d="${signaturePath}" /></svg>`;
}

function renderAcknowledgement(
  { formatter }: ExportContext,
  { name, memberId, signaturePath, acknowledgedAt }: BriefingAcknowledgement,
): Html {
  const timeText = formatter.formatDateAndTime(acknowledgedAt);
  return renderHtml`<div class="signature">
    <div class="signature-mark">${renderSignature(signaturePath)}</div>
    ${renderNameWithDetails(name, timeText, memberId === null && 'Subcontractor')}
  </div>`;
}

/** `subject` identifies the revision, because the signatures can fall on a page of their own. */
export function renderBriefingSection(
  context: ExportContext,
  assessmentId: string,
  subject: string,
): Html | null {
  const acknowledgements = sortBy(
    listWhere(context.records.briefingAcknowledgement, 'assessmentId', assessmentId),
    ({ acknowledgedAt }) => acknowledgedAt,
  );
  if (acknowledgements.length === 0) {
    return renderTextSection(SECTION_TITLE, 'Nobody has acknowledged this revision yet.');
  }
  const signatures = acknowledgements.map((entry) => renderAcknowledgement(context, entry));
  return avoidPageBreak(
    renderSection(SECTION_TITLE, [renderHtml`<p>Briefed on ${subject}</p>`, signatures]),
  );
}
