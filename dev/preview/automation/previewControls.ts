import type { BrowserContext, Page } from '@playwright/test';

import { SESSION_KEY } from '../../../src/db/storageKeys';
import type { Session } from '../../../src/domain/api/accountSchemas';
import type { PullResponse } from '../../../src/domain/api/syncSchemas';
import type { RecordChange } from '../../../src/domain/records/entities';
import type { PreviewOptions } from '../previewOptions';
import {
  KEY_VALUE_DATABASE_NAME,
  OBJECT_STORE_NAME,
  TOKEN_DATABASE_NAME,
  TOKEN_KEY,
} from '../services/browserStorage';

/** Stores `session` before the first page load only, so that a sign-out survives a reload. */
export async function installSession(context: BrowserContext, session: Session): Promise<void> {
  const { token, userId, teamId, email } = session;
  const sessionJson = JSON.stringify({ userId, teamId, email });
  const entries = [
    { databaseName: TOKEN_DATABASE_NAME, key: TOKEN_KEY, value: token },
    { databaseName: KEY_VALUE_DATABASE_NAME, key: SESSION_KEY, value: sessionJson },
  ];
  for (const entry of entries) {
    await context.addInitScript(
      ({ databaseName, storeName, key, value }) => {
        // The initial about:blank page has no access to IndexedDB.
        if (location.protocol === 'about:') return;
        const request = indexedDB.open(databaseName);
        request.addEventListener('upgradeneeded', () => {
          request.result.createObjectStore(storeName).put(value, key);
        });
      },
      { ...entry, storeName: OBJECT_STORE_NAME },
    );
  }
}

function mergePreviewOptions(options: PreviewOptions): void {
  globalThis.previewOptions = { ...globalThis.previewOptions, ...options };
}

/** Merges `options` into those of the loaded page and of every later load. */
export async function setPreviewOptions(page: Page, options: PreviewOptions): Promise<void> {
  await page.addInitScript(mergePreviewOptions, options);
  await page.evaluate(mergePreviewOptions, options);
}

/** Disconnects the app from the API. Unlike `context.setOffline`, it lets the page reload. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await setPreviewOptions(page, { isOffline });
  await page.evaluate((type) => dispatchEvent(new Event(type)), isOffline ? 'offline' : 'online');
}

/** Starts a sync by reporting that the app entered the foreground. */
export async function triggerSync(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Starts a sync, and answers each pull as a server would whose backup lacks the matching records. */
export async function simulateRestore(
  page: Page,
  isLost: (change: RecordChange) => boolean,
): Promise<void> {
  await page.route(/\/sync\?/, async (route) => {
    const pullResponse: PullResponse = await (await route.fetch()).json();
    const changes = pullResponse.changes.filter((change) => !isLost(change));
    await route.fulfill({ json: { ...pullResponse, changes, databaseEpoch: 'restored' } });
  });
  await triggerSync(page);
}
