import { readFileSync } from 'node:fs';

import { DENSITY_RANGE_KG_M3 } from '../../../src/domain/rules/logWeight';
import {
  addRecentSpecies,
  ALL_SPECIES,
  listSpeciesByRecency,
} from '../../../src/features/toolkit/species';

it('documents a source for every bundled density', () => {
  const sourcePage = readFileSync('docs/sources/species.md', 'utf8').replace(/ +/g, ' ');

  const undocumentedSpecies = ALL_SPECIES.filter(
    ({ name, scientificName, greenDensityKgM3 }) =>
      !sourcePage.includes(`| ${name} | ${scientificName} | ${greenDensityKgM3} |`),
  );

  expect(undocumentedSpecies).toEqual([]);
});

it('bundles only densities that the estimator accepts', () => {
  const densities = ALL_SPECIES.map((species) => species.greenDensityKgM3);

  expect(Math.min(...densities)).toBeGreaterThanOrEqual(DENSITY_RANGE_KG_M3.min);
  expect(Math.max(...densities)).toBeLessThanOrEqual(DENSITY_RANGE_KG_M3.max);
});

it('lists every species once, with the known recent names first', () => {
  const names = listSpeciesByRecency(['Rowan', 'Unknown', 'Apple']).map(({ name }) => name);

  expect(names.slice(0, 3)).toEqual(['Rowan', 'Apple', 'Ailanthus']);
  expect(names).toHaveLength(ALL_SPECIES.length);
});

it('moves a repeated choice to the front', () => {
  expect(addRecentSpecies(['Rowan', 'Apple'], 'Apple')).toEqual(['Apple', 'Rowan']);
});

it('keeps the five latest choices', () => {
  expect(addRecentSpecies(['E', 'D', 'C', 'B', 'A'], 'F')).toEqual(['F', 'E', 'D', 'C', 'B']);
});
