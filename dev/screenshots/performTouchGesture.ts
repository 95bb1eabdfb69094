import type { Page } from '@playwright/test';

const MOVE_EVENT_COUNT = 40;

/** `getTouchPoints` returns the position of each finger for a `progress` from 0 to 1. */
export async function performTouchGesture(
  page: Page,
  getTouchPoints: (progress: number) => { x: number; y: number }[],
): Promise<void> {
  const cdpSession = await page.context().newCDPSession(page);
  for (let index = 0; index <= MOVE_EVENT_COUNT; index++) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(index / MOVE_EVENT_COUNT),
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
