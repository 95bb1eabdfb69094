import { estimateLogWeight } from '../../../src/domain/rules/logWeight';

const TAPERED_LOG = { lengthM: 2, smallDiameterCm: 40, largeDiameterCm: 50, densityKgM3: 1_000 };

it('returns the unrounded volume and weight from the mean of the end areas', () => {
  const { volumeM3, weightKg } = estimateLogWeight(TAPERED_LOG);

  expect(volumeM3).toBeCloseTo(0.3220132, 7);
  expect(weightKg).toBeCloseTo(322.0132, 4);
});

it('returns the volume of a cylinder when the ends are equal', () => {
  const cylinder = { ...TAPERED_LOG, lengthM: 1, smallDiameterCm: 200, largeDiameterCm: 200 };

  expect(estimateLogWeight(cylinder).volumeM3).toBe(Math.PI);
});

it('returns the same estimate when the ends are swapped', () => {
  const reversedLog = { ...TAPERED_LOG, smallDiameterCm: 50, largeDiameterCm: 40 };

  expect(estimateLogWeight(reversedLog)).toEqual(estimateLogWeight(TAPERED_LOG));
});
