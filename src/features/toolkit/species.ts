import speciesDensities from './speciesDensities.json';

const MAX_RECENT_SPECIES_COUNT = 5;

export interface Species {
  name: string;
  scientificName: string;
  greenDensityKgM3: number;
}

/** In name order. docs/sources/species.md gives the source of each density. */
export const ALL_SPECIES: readonly Species[] = speciesDensities;

/** Returns every species once: those in `recentNames` in that order, then the others. */
export function listSpeciesByRecency(recentNames: readonly string[]): Species[] {
  return [
    ...recentNames.flatMap((name) => ALL_SPECIES.filter((species) => species.name === name)),
    ...ALL_SPECIES.filter(({ name }) => !recentNames.includes(name)),
  ];
}

export function addRecentSpecies(recentNames: readonly string[], name: string): string[] {
  return [...new Set([name, ...recentNames])].slice(0, MAX_RECENT_SPECIES_COUNT);
}
