/**
 * Returns a function that runs `task`, never twice at once. Calls during a run share one further
 * run, so each call resolves after a run that started no earlier than the call.
 */
export function createSingleFlight(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      currentRun = null;
    }
  }

  return () => {
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  };
}
