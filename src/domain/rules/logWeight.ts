// Each range includes both ends.
export const LOG_LENGTH_RANGE_M = { min: 0.1, max: 30 };
export const LOG_DIAMETER_RANGE_CM = { min: 1, max: 300 };
export const DENSITY_RANGE_KG_M3 = { min: 200, max: 1_300 };

export interface LogMeasurements {
  lengthM: number;
  smallDiameterCm: number;
  largeDiameterCm: number;
  densityKgM3: number;
}

interface LogEstimate {
  volumeM3: number;
  weightKg: number;
}

function calculateEndAreaM2(diameterCm: number): number {
  const radiusM = diameterCm / 100 / 2;
  return Math.PI * radiusM ** 2;
}

/** Uses Smalian's formula: the length times the mean of the end areas. Nothing is rounded. */
export function estimateLogWeight({
  lengthM,
  smallDiameterCm,
  largeDiameterCm,
  densityKgM3,
}: LogMeasurements): LogEstimate {
  const meanAreaM2 =
    (calculateEndAreaM2(smallDiameterCm) + calculateEndAreaM2(largeDiameterCm)) / 2;
  const volumeM3 = lengthM * meanAreaM2;
  return { volumeM3, weightKg: volumeM3 * densityKgM3 };
}
