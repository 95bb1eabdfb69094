import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import type { SampleTeam } from '../fixtures/seedSampleTeam';
import { getErrorMessage } from '../runScript';
import { listAccessibilityViolations } from './accessibilityAudit';
import { OUTPUT_DIRECTORY, type CaptureOptions } from './captureOptions';
import { openScenario } from './openScenario';
import type { Scenario } from './scenario';
import { resolveTeam } from './scenarioAccounts';
import { emulateVariant, expandViewportToContent } from './variants';
import { waitForStableScreen } from './waitForStableScreen';

const ACTION_TIMEOUT_MS = 8_000;
const SCREENSHOT_TIMEOUT_MS = 30_000;
// Fits A4 and US Letter. Only pop-ups keep it, because each variant resizes the app's page.
const PDF_VIEWPORT = { width: 816, height: 1123 };

export interface CaptureEnvironment {
  browser: Browser;
  previewUrl: string;
  sharedTeam: SampleTeam;
  options: CaptureOptions;
}

export interface CaptureResult {
  screenshotPaths: string[];
  /** Uncaught page errors, failed steps and accessibility violations. */
  failures: Set<string>;
  consoleErrors: Set<string>;
}

function getScreenshotPath(scenario: Scenario, suffix: string): string {
  return path.join(OUTPUT_DIRECTORY, `${scenario.name}.${suffix}.png`);
}

async function saveScreenshot(page: Page, scenario: Scenario, suffix: string): Promise<string> {
  const screenshotPath = getScreenshotPath(scenario, suffix);
  await page.screenshot({
    path: screenshotPath,
    fullPage: suffix === 'pdf',
    animations: 'disabled',
    timeout: SCREENSHOT_TIMEOUT_MS,
  });
  return screenshotPath;
}

async function openMonitoredPage(
  { browser, options }: CaptureEnvironment,
  result: CaptureResult,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PDF_VIEWPORT,
    locale: 'en-GB',
    deviceScaleFactor: options.scale,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Leaves Metro's sockets unconnected, so that saving a file does not reload a running scenario.
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  // A link that a scenario presses must not reach another host.
  await context.route(/^https:/, (route) => route.abort());

  const page = await context.newPage();
  page.on('pageerror', (error) => result.failures.add(`page error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    const textWithoutStack = message.text().replace(/\n\s+at .*/g, '');
    result.consoleErrors.add(`console error: ${textWithoutStack}`);
  });
  return page;
}

/** Loads the app once, and resizes and recolours the same page for each variant. */
async function captureVariants(
  page: Page,
  scenario: Scenario,
  { previewUrl, sharedTeam, options }: CaptureEnvironment,
  result: CaptureResult,
): Promise<void> {
  const cdpSession = await page.context().newCDPSession(page);
  await emulateVariant(page, cdpSession, options.variants[0] ?? 'light');
  await openScenario(page, previewUrl, scenario, await resolveTeam(scenario, sharedTeam));
  // A phone has no hover state.
  await page.mouse.move(0, 0);

  for (const variantName of options.variants) {
    await emulateVariant(page, cdpSession, variantName);
    await waitForStableScreen(page);
    if (variantName === 'tall') {
      await expandViewportToContent(page);
      await waitForStableScreen(page);
    }
    result.screenshotPaths.push(await saveScreenshot(page, scenario, variantName));
    const violations = options.axe ? await listAccessibilityViolations(page) : [];
    violations.forEach((violation) => result.failures.add(`${variantName}: ${violation}`));
  }

  const pdfPage = page
    .context()
    .pages()
    .findLast((openPage) => openPage.url().startsWith('blob:'));
  if (pdfPage) result.screenshotPaths.push(await saveScreenshot(pdfPage, scenario, 'pdf'));
}

export async function captureScenario(
  scenario: Scenario,
  environment: CaptureEnvironment,
): Promise<CaptureResult> {
  const result: CaptureResult = {
    screenshotPaths: [],
    failures: new Set(),
    consoleErrors: new Set(),
  };
  await rm(getScreenshotPath(scenario, 'failure'), { force: true });
  const page = await openMonitoredPage(environment, result);
  try {
    await captureVariants(page, scenario, environment, result);
  } catch (error) {
    result.failures.add(getErrorMessage(error));
    await saveScreenshot(page, scenario, 'failure').then(
      (screenshotPath) => result.screenshotPaths.push(screenshotPath),
      (screenshotError: unknown) => result.failures.add(getErrorMessage(screenshotError)),
    );
  }
  await page.context().close();
  return result;
}
