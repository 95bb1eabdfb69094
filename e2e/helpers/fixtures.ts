import { test as baseTest, expect, type Page } from '@playwright/test';

import { seedSampleTeam, type SampleTeam } from '../../dev/fixtures/seedSampleTeam';
import { installSession, setPreviewOptions } from '../../dev/preview/automation/previewControls';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { Session } from '../../src/domain/api/accountSchemas';

interface DeviceOptions {
  /** Without a session, the app starts signed out. */
  session?: Session;
  path?: string;
  previewOptions?: PreviewOptions;
}

interface Fixtures {
  /** A copy of the sample team that no other test uses. */
  team: SampleTeam;
  /** Opens the app with storage of its own. An uncaught error in it fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  team: async ({ baseURL }, provideFixture) => {
    await provideFixture(await seedSampleTeam(`${baseURL}/api`, { hasUniqueEmails: true }));
  },
  openDevice: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async ({ session, path = '/', previewOptions = {} } = {}) => {
      const context = await browser.newContext();
      if (session) await installSession(context, session);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      // Overrides an EXPO_PUBLIC_API_URL that was set when the preview was exported.
      await setPreviewOptions(page, { apiUrl: '/api', ...previewOptions });
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});
