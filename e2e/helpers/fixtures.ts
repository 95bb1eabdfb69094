import { test as baseTest, expect, type Page } from '@playwright/test';

import { setPreviewOptions } from '../../dev/preview/automation/previewControls';

// Form defaults and Home depend on the time of day, so every device starts at the same instant.
const DEVICE_START_TIME = '2026-03-10T07:00:00.000Z';

interface Fixtures {
  /** Opens the app signed out, with its own storage. A page or console error fails the test. */
  openDevice: () => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openDevice: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const errorMessages: string[] = [];
    await provideFixture(async () => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error')
          errorMessages.push(`${message.text()} (${message.location().url})`);
      });
      // `apiUrl` overrides an EXPO_PUBLIC_API_URL that was set when the preview was exported.
      await setPreviewOptions(page, { apiUrl: '/api', startTime: DEVICE_START_TIME });
      await page.goto('/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errorMessages, 'page and console errors').toEqual([]);
  },
});
