import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FORMAT_VERSION_KEY } from '../../../src/db/storageKeys';
import { createHttpTransport } from '../../../src/services/api/httpTransport';
import { openPhotoStore } from '../../../src/stores/photoStore';
import { openUnsavedWorkStore } from '../../../src/stores/unsavedWorkStore';
import { buildClient, buildJob, buildSitePhoto, CREATION_TIME } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import {
  createTestClient,
  signUpMember,
  signUpOwner,
  signUpUser,
} from '../../helpers/testAccounts';
import { createTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  fillField,
  pressButton,
  pressControl,
} from '../../helpers/userActions';

const NEW_PASSWORD = 'a new password';

let server;
let owner;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await signUpOwner(server);
});

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectHomeScreen() {
  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function getLoginStatus(email, password) {
  return (await createTestClient(server).request('POST', '/auth/login', { email, password }))
    .status;
}

async function requestLinkUrl(email) {
  await createTestClient(server).request('POST', '/auth/link', { email });
  return `/sign-in-link?token=${server.sentMails.at(-1).linkToken}`;
}

async function submitMailedCode() {
  await screen.findByText('Check your email');
  await fillField('Six-digit code', server.sentMails.at(-1).verificationCode);
  await pressButton('Sign in with code');
}

/** Opens Settings offline, with a queued change of `displayName` to "Robin Ash". */
async function renderWithUnsentChange(account) {
  const app = await renderApp({ server, account, url: '/settings' });
  await app.setConnected(false);
  await pressButton(/^Your name/);
  await fillField('Your name', 'Robin Ash');
  await pressButton('Save name');
  return app;
}

async function renderPasswordForm(currentPassword) {
  await renderApp({ server, account: owner, url: '/password-edit' });
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
}

function expectUnsentChangeOnServer() {
  return expectServerRecords(owner, 'member', [{ displayName: 'Robin Ash' }]);
}

describe('sign-in', () => {
  it('opens Home with the right password after refusing a wrong one', async () => {
    await renderApp({ server });
    await fillField('Email', ` ${owner.email.toUpperCase()} `);
    await fillField('Password', 'not the password');
    await pressButton('Sign in');
    await expectText(/That email and password don’t match/);

    await fillField('Password', owner.password);
    await pressButton('Sign in');

    await expectHomeScreen();
  });

  it('prefills the email after a session expires, and then sends the unsent change', async () => {
    const app = await renderWithUnsentChange(owner);
    const expiredSession = owner;
    const login = await owner.request('POST', '/auth/login', owner);
    owner = { ...owner, ...createTestClient(server, login.body.token) };
    await expiredSession.request('POST', '/auth/logout');
    await app.setConnected(true);
    await expectText(/unsent changes are kept/);

    await fillField('Password', owner.password);
    await pressButton('Sign in');

    await expectUnsentChangeOnServer();
  });

  it('keeps the sign-up input for a retry when the server is unreachable', async () => {
    const app = await renderApp({ server, url: '/sign-up' });
    await fillField('Your name', 'Jo Hazel');
    await fillField('Email', 'jo@example.com');
    await fillField('Password', NEW_PASSWORD);
    await app.setConnected(false);
    await pressButton('Create account');
    await expectText(/Can’t reach Throwline/);

    await app.setConnected(true);
    await pressButton('Create account');

    await expectText('Set up your team');
  });
});

describe('sign-in link', () => {
  it('replaces a forgotten password', async () => {
    await renderApp({ server });
    await fillField('Email', owner.email);
    await pressButtons('Forgot password?', 'Email me a link');
    await submitMailedCode();

    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');

    await expectHomeScreen();
    expect(await getLoginStatus(owner.email, NEW_PASSWORD)).toBe(200);
  });

  it('says that the password was cleared when the link opens over the code form', async () => {
    await renderApp({ server });
    await fillField('Email', owner.email);
    await pressButton('Email me a sign-in link');
    await screen.findByText('Check your email');

    await act(async () =>
      router.navigate(`/sign-in-link?token=${server.sentMails.at(-1).linkToken}`),
    );

    await expectText('Your old password has been cleared');
  });

  it('offers a new link in place of an expired one', async () => {
    await renderApp({ server, url: '/sign-in-link?token=expired' });
    await expectText('That link has expired');

    await fillField('Email', 'late@example.com');
    await pressButton('Email me a new link');
    await submitMailedCode();

    await expectText('Set up your team');
  });

  it('names a wrong code', async () => {
    await requestLinkUrl(owner.email);
    const wrongCode = server.sentMails.at(-1).verificationCode === '000000' ? '111 111' : '000 000';
    await renderApp({ server, url: `/sign-in-link?email=${owner.email}` });

    await fillField('Six-digit code', wrongCode);
    await pressButton('Sign in with code');

    await expectText(/That code isn’t right/);
  });
});

describe('team setup', () => {
  it('creates a team with a currency found by name', async () => {
    const user = await signUpUser(server);
    await renderApp({ server, account: user });

    await fillField('Team name', 'Kauri Care');
    await pressButton('Currency: British Pound (GBP)');
    await fillField('Search currencies', 'zealand');
    await pressButton(/New Zealand Dollar/);
    await fillField('Tax rate', '15');
    await pressButton('Create team');

    await expectHomeScreen();
    await expectServerRecords(user, 'team', [
      { name: 'Kauri Care', currency: 'NZD', taxRatePct: 15 },
    ]);
  });

  it('asks an account created by a link for a name when it joins', async () => {
    await renderApp({ server, url: await requestLinkUrl('new@example.com') });

    await fillField('Your name', 'Nia Elm');
    await pressControl('radio', 'Join a team');
    await fillField('Invite code', ` ${owner.inviteCode.toLowerCase()}`);
    await pressButton('Join team');

    await expectServerRecords(owner, 'member', [{ role: 'owner' }, { displayName: 'Nia Elm' }]);
  });

  it('opens a team that the user joined on another phone', async () => {
    await renderApp({ server, account: { ...owner, teamId: null } });

    await expectHomeScreen();
  });

  it('leads a removed member to their unsent work', async () => {
    const member = await signUpMember(server, owner);
    const app = await renderWithUnsentChange(member);
    await owner.request('DELETE', `/members/${member.memberId}`);
    await app.setConnected(true);

    await pressButtons('See what wasn’t saved', 'Share');

    expect(app.services.fileSharer.sharedTexts).toEqual([
      expect.stringContaining('Name: Robin Ash'),
    ]);
  });
});

describe('team and account', () => {
  it('makes a member a crew leader', async () => {
    await signUpMember(server, owner);
    await renderApp({ server, account: owner, url: '/settings' });

    await pressButton(/Tom Reed/);
    await pressControl('checkbox', /Crew leader/);

    await expectServerRecords(owner, 'member', [{ role: 'owner' }, { canSignAssessments: true }]);
  });

  it('shares the replaced invite code after removing a member', async () => {
    await signUpMember(server, owner);
    const { services } = await renderApp({ server, account: owner, url: '/settings' });

    await pressButtons(/Tom Reed/, 'Remove from team', 'Remove member', 'Share code');

    const { inviteCode } = (await owner.pullRecords()).team.get(owner.teamId);
    expect(inviteCode).not.toBe(owner.inviteCode);
    expect(services.fileSharer.sharedTexts[0].replaceAll(' ', '')).toContain(inviteCode);
  });

  it('saves each team form without overwriting the others', async () => {
    await renderApp({ server, account: owner, url: '/settings' });

    await pressButtons(/^Emergency number/, 'Save number', /^Business details/);
    await fillField('Tax number', 'GB 123');
    await pressButtons('Save details', /^Name, currency and tax/);
    await fillField('Tax rate', '5');
    await pressButton('Save team');

    await expectServerRecords(owner, 'team', [
      { emergencyNumber: '999', taxNumber: 'GB 123', taxRatePct: 5 },
    ]);
  });

  it('warns before signing out with unsent work', async () => {
    await renderWithUnsentChange(owner);

    await pressButton(/^Sign out/);

    await expectText('Sign out with 1 unsent change?');
  });

  it('warns about unsent work and sends it before leaving the team', async () => {
    const app = await renderWithUnsentChange(await signUpMember(server, owner));
    await pressButton('Leave the team');
    await expectText(/This phone has 1 unsent change/);

    await app.setConnected(true);
    await pressButton('Leave team');

    await expectText('Set up your team');
    await expectServerRecords(owner, 'member', [
      { role: 'owner' },
      { displayName: 'Robin Ash', userId: null },
    ]);
  });

  it('deletes an owner’s account and local data after the team is handed over', async () => {
    await signUpMember(server, owner);
    const { services } = await renderApp({ server, account: owner, url: '/delete-account' });

    await pressButtons(
      /Tom Reed/,
      'Hand over the team',
      'Hand over',
      'Delete my account',
      'Delete for good',
    );

    await expectText('Your account has been deleted');
    expect(await getLoginStatus(owner.email, owner.password)).toBe(401);
    expect((await services.keyValueStorage.listKeys()).join()).not.toContain(owner.userId);
  });

  it('offers a solo owner an export before deletion', async () => {
    await owner.pushMutations(
      { type: 'saveClient', payload: buildClient() },
      { type: 'saveJob', payload: buildJob() },
    );
    const { services } = await renderApp({ server, account: owner, url: '/delete-account' });

    await pressButton(/^Jobs/);

    await waitFor(() =>
      expect(services.fileSharer.sharedFiles[0].text).toContain('Crown reduction'),
    );
  });

  it('names a wrong current password', async () => {
    await renderPasswordForm('not the password');

    await pressButton('Save password');

    await expectText('That isn’t your current password.');
  });

  it('returns to Sign in when a password change gets a 401', async () => {
    await renderPasswordForm(owner.password);
    await owner.request('POST', '/auth/logout');

    await pressButton('Save password');

    await expectText('You’ve been signed out');
  });
});

describe('Not saved', () => {
  /** Opens the list without a team, holding a client and a site photo that a restore lost. */
  async function renderLostRecords() {
    const user = await signUpUser(server);
    const services = createFakeServices({ apiUrl: server.url });
    const photoStore = await openPhotoStore(services, user.userId);
    const photoId = await photoStore.getState().addPhoto(new Uint8Array([0xff, 0xd8]));
    const recordByEntity = { client: buildClient(), sitePhoto: buildSitePhoto({ photoId }) };
    const entries = Object.entries(recordByEntity).map(([entity, record]) => ({
      id: record.id,
      occurredAt: CREATION_TIME,
      reasonCode: 'server_restored',
      content: { kind: 'record', change: { entity, id: record.id, record } },
      nameById: {},
    }));
    const store = await openUnsavedWorkStore(services.keyValueStorage, user.userId);
    await store.getState().addEntries(entries);
    await renderApp({ server, account: user, services, url: '/not-saved' });
  }

  it('explains a server restore and shows what it lost', async () => {
    await renderLostRecords();

    await expectText('The server was restored from a backup');
    await expectText('Mill House');
    expect(await screen.findByLabelText(/^The photo/)).toBeOnTheScreen();
  });

  it('dismisses every entry after confirmation', async () => {
    await renderLostRecords();

    await pressButtons('Dismiss all', 'Dismiss for good');

    await expectText('Nothing to sort out');
  });
});

describe('start-up', () => {
  async function closeWithUnsentChange() {
    const { services, closeApp } = await renderWithUnsentChange(owner);
    await closeApp();
    return services;
  }

  function corruptBucket({ keyValueStorage: { storedValues } }) {
    storedValues.set(
      [...storedValues.keys()].find((key) => key.includes('/records/')),
      '[{"id":',
    );
  }

  it('keeps unsent work while storage cannot be read', async () => {
    const services = await closeWithUnsentChange();
    services.keyValueStorage.setReadsFailing(true);
    const app = await renderApp({ server, services });
    await expectText('Can’t open your work');

    services.keyValueStorage.setReadsFailing(false);
    await app.setConnected(true);
    await pressButton('Try again');

    await expectUnsentChangeOnServer();
  });

  it('downloads again and keeps the queue when a bucket is unreadable', async () => {
    const services = await closeWithUnsentChange();
    corruptBucket(services);
    const app = await renderApp({ server, services });
    await expectText('Your unsent changes are safe');

    await app.setConnected(true);

    await expectHomeScreen();
    await expectUnsentChangeOnServer();
  });

  it('finishes a download that full storage stopped, with the unsent work sent', async () => {
    const services = await closeWithUnsentChange();
    corruptBucket(services);
    services.keyValueStorage.setWritesFailing(true);
    services.networkMonitor.setConnected(true);
    const app = await renderApp({ server, services });
    await expectText('Not enough space');

    services.keyValueStorage.setWritesFailing(false);
    await app.resumeApp();

    await expectHomeScreen();
    await expectUnsentChangeOnServer();
  });

  it('asks for an update and changes nothing when the format version is newer', async () => {
    const services = await closeWithUnsentChange();
    const { storedValues } = services.keyValueStorage;
    const expectedValues = new Map(storedValues.set(FORMAT_VERSION_KEY, '999'));

    await renderApp({ server, services });

    await expectText('Update Throwline');
    expect(storedValues).toEqual(expectedValues);
  });

  it('counts the records of a first download that takes several pages', async () => {
    const sendRequest = createHttpTransport(server.url);
    async function sendFirstPageOnly(request) {
      if (request.path !== '/sync?since=0') return new Promise(() => {});
      const { status, body } = await sendRequest(request);
      return { status, body: { ...body, hasMore: true } };
    }
    const services = createFakeServices({ httpTransport: sendFirstPageOnly });
    services.networkMonitor.setConnected(false);
    const app = await renderApp({ server, account: owner, services });
    await expectText('Waiting for signal');

    await app.setConnected(true);

    await expectText('2 records so far');
  });
});
