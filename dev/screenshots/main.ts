import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../chromium';
import { seedSampleTeam } from '../fixtures/seedSampleTeam';
import { exportPreview, servePreview } from '../preview/automation/previewServer';
import { runScript } from '../runScript';
import { startDevServer } from '../server/startDevServer';
import { OUTPUT_DIRECTORY, parseCaptureOptions } from './captureOptions';
import { captureScenario, type CaptureEnvironment, type CaptureResult } from './captureScenario';
import { writeContactSheets } from './contactSheets';
import { loadScenarios } from './loadScenarios';
import type { Scenario } from './scenario';

const CONCURRENT_PAGE_COUNT = 2;
const MAX_MESSAGE_LENGTH = 700;

function printResult({ name }: Scenario, result: CaptureResult): void {
  const fileNames = result.screenshotPaths.map((screenshotPath) => path.basename(screenshotPath));
  console.log(`${result.failures.size === 0 ? 'ok  ' : 'FAIL'} ${name}: ${fileNames.join(' ')}`);
  for (const message of [...result.failures, ...result.consoleErrors]) {
    const excerpt = stripVTControlCharacters(message).slice(0, MAX_MESSAGE_LENGTH).trimEnd();
    console.log(excerpt.replace(/^/gm, '       '));
  }
}

async function captureScenarios(
  scenarios: Scenario[],
  environment: CaptureEnvironment,
): Promise<CaptureResult[]> {
  const results: CaptureResult[] = [];
  // The workers share one iterator, so each scenario runs once.
  const pendingEntries = scenarios.entries();
  async function runWorker(): Promise<void> {
    for (const [index, scenario] of pendingEntries) {
      const result = await captureScenario(scenario, environment);
      printResult(scenario, result);
      results[index] = result;
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runWorker));
  return results;
}

async function openPreview(
  runningUrl: string | undefined,
  apiUrl: string,
): ReturnType<typeof servePreview> {
  if (runningUrl !== undefined) return { url: runningUrl, close: () => Promise.resolve() };
  console.log('Exporting the preview…');
  exportPreview();
  return servePreview(apiUrl);
}

async function captureScreenshots(): Promise<void> {
  const options = parseCaptureOptions();
  const scenarios = loadScenarios(options.filter);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const apiServer = await startDevServer({ host: '127.0.0.1', port: 0 });
  const preview = await openPreview(options.url, apiServer.url);
  const sharedTeam = await seedSampleTeam(apiServer.url);

  const environment = { browser, previewUrl: preview.url, sharedTeam, options };
  const results = await captureScenarios(scenarios, environment);
  if (options.sheet !== undefined) {
    const paths = results.flatMap(({ screenshotPaths }) => screenshotPaths);
    const sheetPaths = await writeContactSheets(browser, options.sheet, paths, options.scale);
    console.log(sheetPaths.join('\n'));
  }
  await Promise.all([browser.close(), preview.close(), apiServer.close()]);

  const failureCount = results.filter(({ failures }) => failures.size > 0).length;
  console.log(`${results.length} scenarios, ${failureCount} failed. Output: ${OUTPUT_DIRECTORY}`);
  if (failureCount > 0) process.exitCode = 1;
}

runScript(captureScreenshots);
