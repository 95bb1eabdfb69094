import {
  calculateLogShape,
  calculateStemRadius,
} from '../../../src/features/toolkit/drawingGeometry';

it('draws an ordinary log in proportion', () => {
  const shape = calculateLogShape({ lengthM: 2, smallDiameterCm: 40, largeDiameterCm: 50 });

  expect(shape.halfLength / shape.largeEndRadius).toBeCloseTo(4);
  expect(shape.smallEndRadius / shape.largeEndRadius).toBeCloseTo(0.8);
});

it('thickens a long thin log and keeps its taper', () => {
  const shape = calculateLogShape({ lengthM: 30, smallDiameterCm: 1, largeDiameterCm: 2 });

  expect(shape).toMatchObject({ smallEndRadius: 4, largeEndRadius: 8 });
});

it('draws a larger stem for a larger circumference', () => {
  expect(calculateStemRadius(300)).toBeGreaterThan(calculateStemRadius(100));
});

it('stops enlarging a stem that fills the drawing', () => {
  expect(calculateStemRadius(5_000)).toBe(calculateStemRadius(1_000));
});
