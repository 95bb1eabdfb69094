import type { LogMeasurements } from '../../domain/rules/logWeight';

// All values are in the drawings' viewBox units.
const LOG_LENGTH = { min: 24, max: 144 };
const LOG_RADIUS = { min: 8, max: 36 };
const STEM_RADIUS = { min: 18, max: 46 };

interface LogShape {
  halfLength: number;
  smallEndRadius: number;
  largeEndRadius: number;
}

/** Keeps the log's proportions, unless that would make it too thin or too short to see. */
export function calculateLogShape({
  lengthM,
  smallDiameterCm,
  largeDiameterCm,
}: Omit<LogMeasurements, 'densityKgM3'>): LogShape {
  const lengthCm = lengthM * 100;
  const maxDiameterCm = Math.max(smallDiameterCm, largeDiameterCm);
  const scale = Math.min(LOG_LENGTH.max / lengthCm, (2 * LOG_RADIUS.max) / maxDiameterCm);
  const maxRadius = Math.max(LOG_RADIUS.min, (maxDiameterCm * scale) / 2);
  return {
    halfLength: Math.max(LOG_LENGTH.min, lengthCm * scale) / 2,
    smallEndRadius: (maxRadius * smallDiameterCm) / maxDiameterCm,
    largeEndRadius: (maxRadius * largeDiameterCm) / maxDiameterCm,
  };
}

/** Grows with the square root, so that small and large stems both fit and still differ. */
export function calculateStemRadius(circumferenceCm: number): number {
  return Math.min(STEM_RADIUS.max, STEM_RADIUS.min + 1.3 * Math.sqrt(circumferenceCm));
}
