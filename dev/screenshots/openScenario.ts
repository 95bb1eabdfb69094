import { expect, type Page } from '@playwright/test';

import { getRelativeInstant } from '../fixtures/relativeDates';
import type { SampleTeam } from '../fixtures/seedSampleTeam';
import {
  installSession,
  setOffline,
  setPreviewOptions,
} from '../preview/automation/previewControls';
import type { PreviewOptions } from '../preview/previewOptions';
import type { Scenario } from './scenario';
import { resolveSession } from './scenarioAccounts';
import { waitForStableScreen } from './waitForStableScreen';

// Metro may have to build the bundle first.
const LOAD_TIMEOUT_MS = 120_000;
const START_UP_TIMEOUT_MS = 20_000;
// Just before the sample team's first appointment, so that Home is the same at any hour.
const DEVICE_START_TIME = '07:41';

async function loadApp(page: Page, url: string): Promise<void> {
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  const requests = await page.requests();
  const bundleResponse = await requests
    .find((request) => request.resourceType() === 'script')
    ?.response();
  if (bundleResponse?.ok() === false) {
    // Chromium discards the body of a failed script, which holds Metro's error message.
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`The bundle did not build: ${message}`);
  }
  const appText = page.locator('body > div', { hasText: /\S/ }).first();
  await appText.waitFor({ state: 'attached', timeout: START_UP_TIMEOUT_MS });
}

async function hasPulledLastPage(page: Page): Promise<boolean> {
  const requests = await page.requests();
  const response = await requests
    .findLast((request) => request.url().includes('/sync?'))
    ?.response();
  return (await response?.json())?.hasMore === false;
}

async function waitForFirstSync(page: Page): Promise<void> {
  const pollOptions = {
    message: 'The first sync did not finish',
    timeout: START_UP_TIMEOUT_MS,
    intervals: [100],
  };
  await expect.poll(() => hasPulledLastPage(page), pollOptions).toBe(true);
}

/** Loads the preview in `page` and brings it to the state that `scenario` describes. */
export async function openScenario(
  page: Page,
  previewUrl: string,
  scenario: Scenario,
  team: SampleTeam,
): Promise<void> {
  const session = await resolveSession(scenario, team);
  const options: PreviewOptions = {
    apiUrl: team.apiUrl,
    startTime: getRelativeInstant(0, DEVICE_START_TIME),
    notificationPermission: 'granted',
    ...scenario.previewOptions,
  };
  if (session !== null) await installSession(page.context(), session);
  await setPreviewOptions(page, options);

  const path = typeof scenario.path === 'string' ? scenario.path : scenario.path(team);
  await loadApp(page, new URL(path, previewUrl).href);
  const isSyncExpected = session?.teamId && !options.isOffline && !options.storageFailure;
  if (isSyncExpected) await waitForFirstSync(page);
  await waitForStableScreen(page);

  if (scenario.isOffline) await setOffline(page, true);
  await scenario.prepare?.(page, team);
}
