import type { Hazard } from '../domain/records/assessment';
import { calculateRiskScore } from '../domain/rules/riskScore';
import { sortBy, sortByName } from './collections';

/** Highest score first, then by description, so that every phone shows the same order. */
export function sortByRisk<Item extends Pick<Hazard, 'description' | 'likelihood' | 'severity'>>(
  hazards: readonly Item[],
): Item[] {
  const hazardsByName = sortByName(hazards, (hazard) => hazard.description);
  return sortBy(hazardsByName, calculateRiskScore, 'descending');
}

/** Returns the non-empty lines of a hazard's `controls`. */
export function splitControls(controls: string): string[] {
  return controls
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
