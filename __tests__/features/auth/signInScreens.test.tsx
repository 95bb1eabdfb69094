import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../helpers/renderApp';
import {
  createTestClient,
  signUpMember,
  signUpOwner,
  signUpUser,
} from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectUnsentChangeOnServer,
  renderWithUnsentChange,
  UNSENT_DISPLAY_NAME,
} from '../../helpers/unsentChange';
import {
  expectHomeScreen,
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const NEW_PASSWORD = 'a new password';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

async function requestLinkUrl(email) {
  await createTestClient(server).sendRequest('POST', '/auth/link', { email });
  return `/sign-in-link?token=${server.sentMails.at(-1).linkToken}`;
}

async function submitMailedCode() {
  await screen.findByText('Check your email');
  await fillField('Six-digit code', server.sentMails.at(-1).verificationCode);
  await pressButton('Sign in with code');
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
    const app = await renderWithUnsentChange(server, owner);
    const expiredSession = owner;
    const login = await owner.sendRequest('POST', '/auth/login', owner);
    owner = { ...owner, ...createTestClient(server, login.body.token) };
    await expiredSession.sendRequest('POST', '/auth/logout');
    await app.setConnected(true);
    await expectText(/unsent changes are kept/);

    await fillField('Password', owner.password);
    await pressButton('Sign in');

    await expectUnsentChangeOnServer(owner);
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
    const login = await owner.sendRequest('POST', '/auth/login', {
      ...owner,
      password: NEW_PASSWORD,
    });
    expect(login.status).toBe(200);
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

describe('a new account with the email of an account that has work on the phone', () => {
  beforeEach(async () => {
    const app = await renderWithUnsentChange(server, owner);
    await owner.sendRequest('DELETE', '/account');
    await app.setConnected(true);
    await expectText(/with an emailed link if your password no longer works/);
  });

  async function signInWithPassword({ password }) {
    await fillField('Password', password);
    await pressButton('Sign in');
  }

  it('gets that work with a code that is requested from team setup', async () => {
    await signInWithPassword(await signUpUser(server, { email: owner.email }));

    await pressButton('Confirm my email');
    await submitMailedCode();

    await pressButtons(/^Not now/, '1 change not saved');
    await expectText(UNSENT_DISPLAY_NAME);
  });

  it('gets that work with a link that is opened while signed in to a team', async () => {
    await signInWithPassword(await signUpOwner(server, { email: owner.email }));

    await pressButtons('Your earlier work is on this phone', 'Confirm my email');
    await act(async () =>
      router.navigate(`/sign-in-link?token=${server.sentMails.at(-1).linkToken}`),
    );

    await pressButton(/^Not now/);
    await expectText(UNSENT_DISPLAY_NAME);
  });

  it('stays signed in when the link of another account is opened instead', async () => {
    await signInWithPassword(await signUpOwner(server, { email: owner.email }));
    await pressButtons('Your earlier work is on this phone', 'Confirm my email');
    await expectText('Check your email');
    const linkUrl = await requestLinkUrl('someone.else@example.com');

    await act(async () => router.navigate(linkUrl));

    await expectText('That link is for another account');
    await pressButton('OK');
    await expectText('Confirm my email');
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
    const app = await renderWithUnsentChange(server, member);
    await owner.sendRequest('DELETE', `/members/${member.memberId}`);
    await app.setConnected(true);

    await pressButtons('See what wasn’t saved', 'Share');

    expect(app.services.fileSharer.sharedTexts).toEqual([
      expect.stringContaining(`Name: ${UNSENT_DISPLAY_NAME}`),
    ]);
  });
});
