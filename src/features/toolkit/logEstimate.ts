import type { Formatter } from '../../core/formatter';
import { estimateLogWeight } from '../../domain/rules/logWeight';
import type { Measurement } from './measurements';

const KG_PER_POUND = 0.45359237;

export interface LogDimensions {
  length: Measurement;
  smallEnd: Measurement;
  largeEnd: Measurement;
}

interface LogEstimateTexts {
  volume: string;
  kilograms: string;
  pounds: string;
}

/** Returns null until every measurement is valid. */
export function describeLogEstimate(
  { length, smallEnd, largeEnd }: LogDimensions,
  densityKgM3: number | null,
  { formatNumber }: Formatter,
): LogEstimateTexts | null {
  if (length.value === null || densityKgM3 === null) return null;
  if (smallEnd.value === null || largeEnd.value === null) return null;
  const { volumeM3, weightKg } = estimateLogWeight({
    lengthM: length.value,
    smallDiameterCm: smallEnd.value,
    largeDiameterCm: largeEnd.value,
    densityKgM3,
  });

  function formatNonZero(value: number, decimalCount: number): string {
    const resolution = 10 ** -decimalCount;
    if (value < resolution) return `< ${formatNumber(resolution)}`;
    return formatNumber(value, decimalCount);
  }

  function formatWeight(weight: number): string {
    return formatNonZero(weight, weight < 10 ? 1 : 0);
  }

  return {
    volume: `${formatNonZero(volumeM3, 3)} m³`,
    kilograms: `${formatWeight(weightKg)} kg`,
    pounds: `${formatWeight(weightKg / KG_PER_POUND)} lb`,
  };
}

/** Returns why there is no estimate. An invalid measurement takes precedence over a blank one. */
export function describeInputProblem(
  { length, smallEnd, largeEnd }: LogDimensions,
  density: Measurement,
): string {
  if (density.errorMessage) return 'Check the density';
  if (length.errorMessage) return 'Check the length';
  if (smallEnd.errorMessage) return 'Check the small end';
  if (largeEnd.errorMessage) return 'Check the large end';
  if (density.value === null) return 'Needs a species or density';
  return length.value === null ? 'Needs the length' : 'Needs both ends';
}
