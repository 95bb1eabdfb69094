import { formatRiskScore, HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { formatCount } from '../../core/text';
import type { IsoInstant } from '../../domain/dates';
import type { Mutation } from '../../domain/mutations/mutation';
import type { Assessment, Hazard } from '../../domain/records/assessment';
import { calculateRiskScore } from '../../domain/rules/riskScore';
import { EMERGENCY_LABELS } from './emergencyLabels';
import { findHighestScore, listHazardGroups } from './hazardGroups';

const EMERGENCY_FIELDS = ['emergencyPlan', 'hospital', 'rescueClimberId', 'weather'] as const;

function formatLabelList(prefix: string, labels: readonly string[]): string | null {
  return labels.length === 0 ? null : `${prefix}: ${labels.join(', ').toLowerCase()}.`;
}

/** `otherCount` is the number of further hazards that also block sign-off. */
export function describeMissingControls(hazard: Hazard, otherCount: number): string {
  const score = formatRiskScore(calculateRiskScore(hazard));
  const reason = `“${hazard.description}” scores ${score} and has no control measures.`;
  if (otherCount === 0) return reason;
  return `${reason} ${formatCount(otherCount, 'other hazard needs', 'other hazards need')} them too.`;
}

/** Returns the `message` that the signer confirms. `tone` is `warning` if it lists an omission. */
export function summarizeSignOff(
  draft: Assessment,
  hazards: readonly Hazard[],
  openReportCount: number,
): { message: string; tone: 'ok' | 'warning' } {
  const highestScore = findHighestScore(hazards);
  const uncheckedLabels = listHazardGroups(draft, hazards)
    .filter((group) => !group.isChecked)
    .map((group) => HAZARD_CATEGORY_LABELS[group.category]);
  const blankFields = EMERGENCY_FIELDS.filter((field) => !draft[field]?.trim());
  const blankLabels = blankFields.map((field) => EMERGENCY_LABELS[field]);

  const omissions = [
    formatLabelList('Not checked', uncheckedLabels),
    formatLabelList('Left blank', blankLabels),
    openReportCount > 0 && `Not added: ${formatCount(openReportCount, 'reported hazard')}.`,
  ].filter(Boolean);
  const paragraphs = [
    highestScore === null
      ? 'No hazards recorded.'
      : `${formatCount(hazards.length, 'hazard')}, highest risk ${formatRiskScore(highestScore)}.`,
    ...omissions,
    'Signing locks it. Any later change needs a new revision.',
  ];
  return { message: paragraphs.join('\n\n'), tone: omissions.length > 0 ? 'warning' : 'ok' };
}

export function createSignMutation(
  draft: Assessment,
  hazards: Hazard[],
  signedAt: IsoInstant,
): Mutation {
  const { id, emergencyPlan, hospital, rescueClimberId, weather, hazardFreeCategories } = draft;
  const details = { emergencyPlan, hospital, rescueClimberId, weather, hazardFreeCategories };
  return { type: 'signAssessment', payload: { id, signedAt, hazards, ...details } };
}
