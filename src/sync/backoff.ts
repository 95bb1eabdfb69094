const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Returns half to all of a delay that doubles with each failure. `randomFraction` is in [0, 1). */
export function calculateRetryDelayMs(failureCount: number, randomFraction: number): number {
  const fullDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return fullDelayMs * (0.5 + randomFraction / 2);
}
