import { calculateDiameter, calculateRadius } from '../../../src/domain/rules/diameter';

it.each([
  [314.2, 100],
  [100, 31.8],
  [1, 0.3],
  [5_000, 1591.5],
])('converts a circumference of %d to a diameter of %d', (circumference, expectedDiameter) => {
  expect(calculateDiameter(circumference)).toBe(expectedDiameter);
});

it('derives the radius from the unrounded diameter', () => {
  expect(calculateDiameter(100.1)).toBe(31.9);
  expect(calculateRadius(100.1)).toBe(15.9);
});
