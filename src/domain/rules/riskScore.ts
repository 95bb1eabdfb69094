import type { Hazard } from '../records/assessment';

export type RiskLevel = 'low' | 'medium' | 'high' | 'very_high';

const CONTROLS_REQUIRED_SCORE = 10;

export function calculateRiskScore(hazard: Pick<Hazard, 'likelihood' | 'severity'>): number {
  return hazard.likelihood * hazard.severity;
}

/** Returns null unless both residual ratings are set. */
export function calculateResidualScore(
  hazard: Pick<Hazard, 'residualLikelihood' | 'residualSeverity'>,
): number | null {
  if (hazard.residualLikelihood === null || hazard.residualSeverity === null) return null;
  return hazard.residualLikelihood * hazard.residualSeverity;
}

export function getRiskLevel(score: number): RiskLevel {
  if (score <= 4) return 'low';
  if (score <= 9) return 'medium';
  return score <= 16 ? 'high' : 'very_high';
}

/** Returns whether `hazard` blocks sign-off. */
export function isMissingControls(
  hazard: Pick<Hazard, 'likelihood' | 'severity' | 'controls'>,
): boolean {
  return calculateRiskScore(hazard) >= CONTROLS_REQUIRED_SCORE && hazard.controls.trim() === '';
}
