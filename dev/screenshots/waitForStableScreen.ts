import type { Page } from '@playwright/test';

const POLL_INTERVAL_MS = 200;
// A screen with a running animation never stops changing, so it is captured after this many polls.
const MAX_POLL_COUNT = 15;

/** Waits until the DOM is the same in two consecutive polls, each after a rendered frame. */
export async function waitForStableScreen(page: Page): Promise<void> {
  let previousHtml: string | null = null;
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const html = await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      return document.body.innerHTML;
    });
    if (html === previousHtml) return;
    previousHtml = html;
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
}
