import { sortByRisk } from '../../core/hazards';
import {
  HAZARD_CATEGORIES,
  type Assessment,
  type Hazard,
  type HazardCategory,
} from '../../domain/records/assessment';
import { calculateRiskScore } from '../../domain/rules/riskScore';

export interface HazardGroup {
  category: HazardCategory;
  /** Highest score first. */
  hazards: Hazard[];
  /** Whether the group has a hazard or is marked "None here". */
  isChecked: boolean;
}

export function listHazardGroups(
  { hazardFreeCategories }: Pick<Assessment, 'hazardFreeCategories'>,
  hazards: readonly Hazard[],
): HazardGroup[] {
  const sortedHazards = sortByRisk(hazards);
  return HAZARD_CATEGORIES.map((category) => {
    const groupHazards = sortedHazards.filter((hazard) => hazard.category === category);
    const isChecked = groupHazards.length > 0 || hazardFreeCategories.includes(category);
    return { category, hazards: groupHazards, isChecked };
  });
}

export function countCheckedGroups(groups: readonly HazardGroup[]): number {
  return groups.filter((group) => group.isChecked).length;
}

/** Returns "5 of 7 groups checked". */
export function describeProgress(groups: readonly HazardGroup[]): string {
  return `${countCheckedGroups(groups)} of ${groups.length} groups checked`;
}

/** Returns null when `hazards` is empty. */
export function findHighestScore(hazards: readonly Hazard[]): number | null {
  return hazards.length === 0 ? null : Math.max(...hazards.map(calculateRiskScore));
}
