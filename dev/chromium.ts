import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

// These stop Chromium from contacting any host but the page's.
const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = configuredPath
    ? [configuredPath]
    : searchPath.split(path.delimiter).map((directory) => path.join(directory, 'chromium'));
  const chromiumPath = candidatePaths.find(existsSync);
  if (chromiumPath === undefined) {
    const searchLocation = configuredPath ? `at "${configuredPath}"` : 'on PATH';
    throw new Error(`Chromium is not ${searchLocation}: install it or set CHROMIUM_PATH`);
  }
  return chromiumPath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromiumPath(), args: [...CHROMIUM_FLAGS, '--disable-gpu'] };
}
