import type { Page } from '@playwright/test';

import { FORMAT_VERSION_KEY } from '../../../src/db/storageKeys';
import type { SampleTeam } from '../../fixtures/seedSampleTeam';
import { TEST_PASSWORD } from '../../fixtures/testLogins';
import { KEY_VALUE_DATABASE_NAME, OBJECT_STORE_NAME } from '../../preview/services/browserStorage';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

/** Reports a second page of the first pull, and leaves the request for it pending. */
async function signInWithPendingDownload(page: Page, team: SampleTeam): Promise<void> {
  await page.route(/\/sync\?/, () => undefined);
  await page.route(/\/sync\?since=0/, async (route) => {
    const pullResponse = await (await route.fetch()).json();
    await route.fulfill({ json: { ...pullResponse, hasMore: true } });
  });
  await page.getByRole('textbox', { name: 'Email' }).fill(team.owner.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButtons(page, /^Sign in$/);
  await page.getByText('records so far').waitFor();
}

async function restartWithNewerStorageFormat(page: Page): Promise<void> {
  await page.evaluate(
    ({ databaseName, storeName, key }) =>
      new Promise<unknown>((resolve) => {
        const request = indexedDB.open(databaseName);
        request.addEventListener('success', () => {
          const transaction = request.result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put('999', key);
          transaction.addEventListener('complete', resolve);
        });
      }),
    {
      databaseName: KEY_VALUE_DATABASE_NAME,
      storeName: OBJECT_STORE_NAME,
      key: FORMAT_VERSION_KEY,
    },
  );
  await page.reload();
  await page.getByText('Update Throwline').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'start-up-storage-failure',
    account: 'owner',
    path: '/',
    previewOptions: { storageFailure: 'read' },
  },
  {
    name: 'start-up-offline-before-first-sync',
    account: 'owner',
    path: '/',
    previewOptions: { isOffline: true },
  },
  {
    name: 'start-up-first-download',
    account: 'signedOut',
    path: '/sign-in',
    prepare: signInWithPendingDownload,
  },
  {
    name: 'start-up-newer-format',
    account: 'owner',
    path: '/',
    prepare: restartWithNewerStorageFormat,
  },
];
