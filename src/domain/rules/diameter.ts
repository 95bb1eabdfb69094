/** A circumference must also be greater than 0. */
export const MAX_CIRCUMFERENCE_CM = 5_000;

/** Returns the diameter in the unit of `circumference`, rounded to one decimal. */
export function calculateDiameter(circumference: number): number {
  return Math.round((circumference / Math.PI) * 10) / 10;
}

/** Rounds once, so the result can differ from half of the rounded diameter. */
export function calculateRadius(circumference: number): number {
  return calculateDiameter(circumference / 2);
}
