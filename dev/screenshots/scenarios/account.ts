import type { Page } from '@playwright/test';

import { createApiClient } from '../../../src/services/api/apiClient';
import { createHttpTransport } from '../../../src/services/api/httpTransport';
import type { SampleTeam } from '../../fixtures/seedSampleTeam';
import { setOffline, simulateRestore, triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

async function changeDisplayName(page: Page): Promise<void> {
  await pressButtons(page, 'Your name');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Thomas Reed');
  await pressButtons(page, 'Save name');
}

async function removeMemberWithUnsentWork(page: Page, team: SampleTeam): Promise<void> {
  await changeDisplayName(page);
  const apiClient = createApiClient(createHttpTransport(team.apiUrl));
  await apiClient.removeMember(team.owner, team.member.memberId);
  await setOffline(page, false);
  await page.getByText('You’re no longer in your team').waitFor();
}

async function removeMemberAndSync(page: Page, team: SampleTeam): Promise<void> {
  const apiClient = createApiClient(createHttpTransport(team.apiUrl));
  await apiClient.removeMember(team.owner, team.member.memberId);
  await triggerSync(page);
}

async function removeAllMembers(page: Page, team: SampleTeam): Promise<void> {
  const apiClient = createApiClient(createHttpTransport(team.apiUrl));
  await apiClient.removeMember(team.owner, team.member.memberId);
  await apiClient.removeMember(team.owner, team.crewLeader.memberId);
  await triggerSync(page);
  await page.getByText('Your team goes too').waitFor();
}

async function editDeletedClient(page: Page, team: SampleTeam): Promise<void> {
  await page.getByLabel('Notes').fill('Gate code 4471. Park on the verge, not on the lawn.');
  await pressButtons(page, 'Save client');
  await team.pushAs('owner', [
    { type: 'deleteClient', payload: { id: team.clientIds.withoutJobs } },
  ]);
  await setOffline(page, false);
  await pressButtons(page, 'not saved');
}

async function syncWithRestoredServer(page: Page, team: SampleTeam): Promise<void> {
  const lostIds = [team.jobIds.stumpGrinding, team.taskIds.dueToday];
  await simulateRestore(page, ({ id }) => lostIds.includes(id));
  await page.getByText('The server was restored').waitFor();
}

/** The verification code exists only in the mail, so the responses are supplied here. */
async function redeemFirstLink(page: Page, team: SampleTeam): Promise<void> {
  const session = { ...team.owner, isPasswordCleared: true };
  const account = {
    ...team.owner,
    isEmailVerified: true,
    displayName: null,
    isCurrentPasswordRequired: false,
    databaseEpoch: crypto.randomUUID(),
  };
  await page.route('**/auth/link/redeem', (route) => route.fulfill({ json: session }));
  await page.route('**/account', (route) => route.fulfill({ json: account }));
  await page.getByLabel('Six-digit code').fill('123456');
  await pressButtons(page, 'Sign in with code');
  await page.getByText('Your old password has been cleared').waitFor();
}

async function loseOwnerRoleWhileTyping(page: Page, team: SampleTeam): Promise<void> {
  await page.getByLabel('Notes').fill('Gate code 4471. Park on the verge, not on the lawn.');
  const apiClient = createApiClient(createHttpTransport(team.apiUrl));
  await apiClient.transferOwnership(team.owner, team.member.memberId);
  await triggerSync(page);
  await page.getByText('You’re no longer the owner').waitFor();
}

const SIGN_IN = { account: 'signedOut', path: '/sign-in' } as const;
const OWNER_SETTINGS = { account: 'owner', path: '/settings' } as const;
const OFFLINE_MEMBER_SETTINGS = { account: 'member', path: '/settings', isOffline: true } as const;

export const scenarios: Scenario[] = [
  { name: 'auth-sign-in', ...SIGN_IN },
  {
    name: 'auth-sign-in-unreachable',
    ...SIGN_IN,
    isOffline: true,
    async prepare(page, team) {
      await page.getByRole('textbox', { name: 'Email' }).fill(team.owner.email);
      await pressButtons(page, 'Email me a sign-in link');
    },
  },
  {
    name: 'auth-session-expired',
    ...OWNER_SETTINGS,
    async prepare(page, team) {
      await createApiClient(createHttpTransport(team.apiUrl)).logOut(team.owner);
      await triggerSync(page);
      await page.getByText('You’ve been signed out').waitFor();
    },
  },
  {
    name: 'auth-session-expired-while-typing',
    account: 'owner',
    path: '/client-edit',
    async prepare(page, team) {
      await page.getByRole('textbox', { name: 'Client name' }).fill('Orchard Cottage');
      await createApiClient(createHttpTransport(team.apiUrl)).logOut(team.owner);
      await triggerSync(page);
      await page.getByText('Signed out').last().waitFor();
    },
  },
  {
    name: 'auth-removed-while-typing',
    account: 'member',
    path: (team) => `/inspection-edit?gearId=${team.gearIds.ok}`,
    async prepare(page, team) {
      await page.getByRole('radio', { name: /^Pass/ }).click();
      await removeMemberAndSync(page, team);
      await page.getByText('no longer in the team').last().waitFor();
    },
  },
  {
    name: 'auth-sign-up-invalid',
    ...SIGN_IN,
    prepare: (page) => pressButtons(page, 'Create an account', 'Create account'),
  },
  { name: 'auth-forgot-password', account: 'signedOut', path: '/forgot-password' },
  { name: 'auth-link-sent', account: 'signedOut', path: '/sign-in-link?email=sam@example.com' },
  {
    name: 'auth-link-wrong-code',
    ...SIGN_IN,
    async prepare(page, team) {
      await page.getByRole('textbox', { name: 'Email' }).fill(team.owner.email);
      await pressButtons(page, 'Email me a sign-in link');
      await page.getByLabel('Six-digit code').fill('000000');
      await pressButtons(page, 'Sign in with code');
      await page.getByText('That code isn’t right').waitFor();
    },
  },
  { name: 'auth-link-expired', account: 'signedOut', path: '/sign-in-link?token=used' },
  {
    name: 'auth-link-unreachable',
    account: 'signedOut',
    path: '/sign-in-link?token=unsent',
    previewOptions: { isOffline: true },
  },
  {
    name: 'auth-password-cleared',
    account: 'signedOut',
    path: '/sign-in-link?email=sam@example.com',
    prepare: redeemFirstLink,
  },

  { name: 'team-setup-create', account: 'noTeam', path: '/team-setup' },
  {
    name: 'team-setup-currency',
    account: 'noTeam',
    path: '/team-setup',
    prepare: (page) => pressButtons(page, 'Currency'),
  },
  {
    name: 'team-setup-wrong-code',
    account: 'noTeam',
    path: '/team-setup',
    async prepare(page) {
      await page.getByRole('radio', { name: 'Join a team' }).click();
      await page.getByLabel('Invite code').fill('AAAA AAAA');
      await pressButtons(page, 'Join team');
      await page.getByText('That code doesn’t match').waitFor();
    },
  },
  {
    name: 'team-leaving',
    account: 'member',
    path: '/',
    async prepare(page, team) {
      // The screen lasts until this request is answered.
      await page.route('**/account', () => undefined);
      await removeMemberAndSync(page, team);
      await page.getByText('Leaving the team').waitFor();
    },
  },
  { name: 'team-setup-removed', ...OFFLINE_MEMBER_SETTINGS, prepare: removeMemberWithUnsentWork },

  { name: 'settings-owner', ...OWNER_SETTINGS },
  { name: 'settings-long', account: 'longContent', path: '/settings' },
  { name: 'settings-member-offline', ...OFFLINE_MEMBER_SETTINGS, prepare: changeDisplayName },
  {
    name: 'settings-leave-with-unsent-work',
    ...OFFLINE_MEMBER_SETTINGS,
    async prepare(page) {
      await changeDisplayName(page);
      await pressButtons(page, 'Leave the team');
    },
  },
  {
    name: 'settings-member-sheet',
    ...OWNER_SETTINGS,
    prepare: (page) => pressButtons(page, 'Priya Nair'),
  },
  {
    name: 'settings-emergency-number',
    ...OWNER_SETTINGS,
    prepare: (page) => pressButtons(page, 'Emergency number'),
  },
  { name: 'settings-team-edit', account: 'owner', path: '/team-edit' },
  { name: 'settings-business-edit', account: 'owner', path: '/business-edit' },

  {
    name: 'account-owner-role-lost',
    account: 'owner',
    path: (team) => `/client-edit?id=${team.clientIds.withoutJobs}`,
    prepare: loseOwnerRoleWhileTyping,
  },
  { name: 'account-password', account: 'member', path: '/password-edit' },
  { name: 'account-delete-member', account: 'member', path: '/delete-account' },
  { name: 'account-delete-owner', account: 'owner', path: '/delete-account' },
  {
    name: 'account-delete-solo',
    account: 'owner',
    path: '/delete-account',
    prepare: removeAllMembers,
  },
  {
    name: 'account-delete-solo-assessments',
    account: 'owner',
    path: '/delete-account',
    async prepare(page, team) {
      await removeAllMembers(page, team);
      await pressButtons(page, 'Signed risk assessments');
    },
  },

  { name: 'not-saved-empty', account: 'member', path: '/not-saved' },
  {
    name: 'not-saved-list',
    account: 'owner',
    path: (team) => `/client-edit?id=${team.clientIds.withoutJobs}`,
    isOffline: true,
    prepare: editDeletedClient,
  },
  {
    name: 'not-saved-server-restored',
    account: 'owner',
    path: '/not-saved',
    prepare: syncWithRestoredServer,
  },
];
