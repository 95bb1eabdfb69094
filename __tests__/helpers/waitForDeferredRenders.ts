import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';

/** `useDeferredValue` renders after the content that a test has waited for. */
export function waitForDeferredRenders() {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
}
