import type { Page } from '@playwright/test';

import { createApiClient } from '../../../src/services/api/apiClient';
import { createHttpTransport } from '../../../src/services/api/httpTransport';
import type { SampleTeam } from '../../fixtures/seedSampleTeam';
import { TEST_LOGINS, TEST_PASSWORD } from '../../fixtures/testLogins';
import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

async function signInAndLoseAccount(page: Page, team: SampleTeam): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(team.member.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButtons(page, /^Sign in$/);
  await page.getByLabel('Home').waitFor();
  await createApiClient(createHttpTransport(team.apiUrl)).deleteAccount(team.member);
  await triggerSync(page);
}

/** Answers `GET /account` with another epoch, as a server would whose backup lacks the account. */
async function signUpAfterRestore(
  page: Page,
  team: SampleTeam,
  accountFields: { isEmailVerified: boolean },
): Promise<void> {
  await signInAndLoseAccount(page, team);
  await page.route('**/account', async (route) => {
    const account = await (await route.fetch()).json();
    await route.fulfill({ json: { ...account, ...accountFields, databaseEpoch: 'restored' } });
  });
  await pressButtons(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Your name' }).fill(TEST_LOGINS.member.displayName);
  await page.getByLabel('Password', { exact: true }).last().fill(TEST_PASSWORD);
  await pressButtons(page, 'Create account');
  await page.getByText('Set up your team').waitFor();
}

async function createTeamBeforeVerifying(page: Page, team: SampleTeam): Promise<void> {
  await signUpAfterRestore(page, team, { isEmailVerified: false });
  await page.getByLabel('Team name').fill('Reed Tree Care');
  await page.getByLabel('Tax rate').fill('20');
  await pressButtons(page, 'Create team');
  await page.getByLabel('Home').waitFor();
}

async function redeemLinkOfOtherAccount(page: Page, team: SampleTeam): Promise<void> {
  await signUpAfterRestore(page, team, { isEmailVerified: false });
  const session = { ...team.owner, isPasswordCleared: false };
  await page.route('**/auth/link/redeem', (route) => route.fulfill({ json: session }));
  await pressButtons(page, 'Confirm my email');
  await page.getByLabel('Six-digit code').fill('123456');
  await pressButtons(page, 'Sign in with code');
  await page.getByText('That link is for another account').waitFor();
}

const SIGN_IN = { account: 'signedOut', path: '/sign-in' } as const;

export const scenarios: Scenario[] = [
  {
    name: 'former-account-unverified',
    ...SIGN_IN,
    prepare: (page, team) => signUpAfterRestore(page, team, { isEmailVerified: false }),
  },
  {
    name: 'former-account-recovered',
    ...SIGN_IN,
    prepare: (page, team) => signUpAfterRestore(page, team, { isEmailVerified: true }),
  },
  { name: 'former-account-other-link', ...SIGN_IN, prepare: redeemLinkOfOtherAccount },
  { name: 'former-account-bar', ...SIGN_IN, prepare: createTeamBeforeVerifying },
  {
    name: 'former-account-not-saved',
    ...SIGN_IN,
    async prepare(page, team) {
      await createTeamBeforeVerifying(page, team);
      await pressButtons(page, 'Your earlier work');
    },
  },
];
