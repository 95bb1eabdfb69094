import { randomUUID } from 'node:crypto';

import { createSmtpMailer } from '../../server/src/mail/createSmtpMailer';
import { pruneExpiredData } from '../../server/src/pruneExpiredData';
import { startSmtpListener } from '../helpers/smtpListener';
import { createTestClient, signUpOwner } from '../helpers/testAccounts';
import { parseSignInMail, PUBLIC_URL } from '../helpers/testServer';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';

const NEW_PASSWORD = 'new beech hedge';

let smtpListener;
beforeAll(async () => {
  smtpListener = await startSmtpListener();
});
afterAll(() => smtpListener.close());

const sendMail = (mail) =>
  createSmtpMailer(smtpListener.url, 'Throwline <app@example.com>').sendMail(mail);

describe.each(DATABASE_TYPES)('sign-in links on %s', (database) => {
  const server = setUpServer(database, { mailer: { sendMail } });

  async function requestLink(email = `${randomUUID()}@example.com`) {
    expect((await server.sendRequest('POST', '/auth/link', { email })).status).toBe(202);
    const mail = await smtpListener.receiveMail();
    return { email, mail, ...parseSignInMail(mail) };
  }
  const redeemToken = ({ linkToken }) =>
    server.sendRequest('POST', '/auth/link/redeem', { linkToken });
  const redeemCode = ({ email, verificationCode }) =>
    server.sendRequest('POST', '/auth/link/redeem', { email, verificationCode });

  function redeemWrongCodes(link, attemptCount) {
    const verificationCode = link.verificationCode === '000000' ? '000001' : '000000';
    return Promise.all(
      Array.from({ length: attemptCount }, () => redeemCode({ ...link, verificationCode })),
    );
  }

  async function signInByLink(email = undefined) {
    const { body: session } = await redeemToken(await requestLink(email));
    return { ...session, ...createTestClient(server, session.token) };
  }
  const setPassword = (user) =>
    user.sendRequest('PUT', '/account/password', { password: NEW_PASSWORD });

  it('mails the link and the code as HTML and as plain text', async () => {
    const { email, mail, linkToken, verificationCode } = await requestLink();

    expect(mail).toMatchObject({
      to: { text: email },
      from: { value: [{ name: 'Throwline', address: 'app@example.com' }] },
      subject: 'Sign in to Throwline',
    });
    expect(mail.html).toContain(`href="${PUBLIC_URL}/sign-in-link?token=${linkToken}"`);
    expect(mail.html).toContain(`>${verificationCode}<`);
  });

  it('serves a page that opens the app and redeems nothing', async () => {
    const link = await requestLink();

    const page = await server.sendRequest('GET', `/sign-in-link?token=${link.linkToken}`);

    expect(page.body).toContain(`href="throwline://sign-in-link?token=${link.linkToken}"`);
    expect((await redeemToken(link)).status).toBe(200);
  });

  it('does not put a malformed token into the page', async () => {
    const page = await server.sendRequest('GET', '/sign-in-link?token=%22%3E%3Cb%3E');

    expect(page).toEqual({ status: 400, body: expect.not.stringContaining('<b>') });
  });

  it('creates an account for an unknown address', async () => {
    const user = await signInByLink();

    expect(user).toMatchObject({ teamId: null, isPasswordCleared: false });
    expect((await user.sendRequest('GET', '/account')).body).toMatchObject({
      isEmailVerified: true,
      displayName: null,
      isCurrentPasswordRequired: false,
    });
  });

  it('names a member after the email address when the account has no name', async () => {
    const user = await signInByLink('hazel@example.com');

    const { body } = await user.sendRequest('POST', '/teams', {
      name: 'Crew',
      currency: 'GBP',
      taxRatePct: 0,
    });

    expect(body.member.displayName).toBe('hazel');
  });

  it('accepts a code typed with a space', async () => {
    const link = await requestLink();
    const verificationCode = link.verificationCode.replace(/^\d{3}/, '$& ');

    expect((await redeemCode({ ...link, verificationCode })).status).toBe(200);
  });

  it('invalidates the link when its code is redeemed', async () => {
    const link = await requestLink();

    expect((await redeemCode(link)).status).toBe(200);

    expectError(await redeemToken(link), 401, 'link_expired');
  });

  it('accepts only one of several concurrent redemptions', async () => {
    const link = await requestLink();

    const responses = await Promise.all([redeemToken(link), redeemToken(link), redeemCode(link)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('expires after 15 minutes', async () => {
    const link = await requestLink();
    server.advanceClock({ minutes: 15 });

    expectError(await redeemCode(link), 401, 'link_expired');
    expectError(await redeemToken(link), 401, 'link_expired');
  });

  it('replaces the earlier link of the same address', async () => {
    const firstLink = await requestLink();
    await requestLink(firstLink.email);

    expectError(await redeemToken(firstLink), 401, 'link_expired');
  });

  it('accepts the code after four wrong ones', async () => {
    const link = await requestLink();

    const [response] = await redeemWrongCodes(link, 4);

    expectError(response, 401, 'invalid_verification_code');
    expect((await redeemCode(link)).status).toBe(200);
  });

  it('rejects the code after five wrong ones', async () => {
    const link = await requestLink();
    await redeemWrongCodes(link, 5);

    expectError(await redeemCode(link), 401, 'link_expired');
  });

  it('accepts only the link after twenty wrong codes in a day', async () => {
    let link = await requestLink();
    for (let linkCount = 0; linkCount < 4; linkCount += 1) {
      await redeemWrongCodes(link, 5);
      link = await requestLink(link.email);
    }

    expectError(await redeemCode(link), 429, 'rate_limited');
    expect((await redeemToken(link)).status).toBe(200);
  });

  it('sends at most five links to one address in 15 minutes', async () => {
    const email = 'rowan@example.com';
    for (let linkCount = 0; linkCount < 5; linkCount += 1) await requestLink(email);

    expectError(await server.sendRequest('POST', '/auth/link', { email }), 429, 'rate_limited');
  });

  it('clears the password and earlier sessions at the first link sign-in', async () => {
    const { email, password, userId, teamId, sendRequest } = await signUpOwner(server);

    expect(await signInByLink(email)).toMatchObject({ userId, teamId, isPasswordCleared: true });

    expectError(await sendRequest('GET', '/account'), 401, 'unauthenticated');
    expectError(
      await server.sendRequest('POST', '/auth/login', { email, password }),
      401,
      'invalid_credentials',
    );
  });

  it('keeps unexpired links and sessions when expired data is pruned', async () => {
    const user = await signInByLink();
    const link = await requestLink();

    await pruneExpiredData(server.database, server.getCurrentTime());

    expect((await user.sendRequest('GET', '/account')).status).toBe(200);
    expect((await redeemToken(link)).status).toBe(200);
  });

  describe('a later link sign-in', () => {
    let firstDevice;
    let secondDevice;
    beforeEach(async () => {
      firstDevice = await signInByLink();
      await setPassword(firstDevice);
      secondDevice = await signInByLink(firstDevice.email);
    });

    it('keeps the password and other sessions', async () => {
      const credentials = { email: firstDevice.email, password: NEW_PASSWORD };

      expect(secondDevice.isPasswordCleared).toBe(false);
      expect((await firstDevice.sendRequest('GET', '/account')).status).toBe(200);
      expect((await server.sendRequest('POST', '/auth/login', credentials)).status).toBe(200);
    });

    it('may set the password once without the current one', async () => {
      expect((await setPassword(secondDevice)).status).toBe(204);
      expectError(await setPassword(secondDevice), 403, 'wrong_password');
    });

    it('needs the current password after 15 minutes', async () => {
      server.advanceClock({ minutes: 15 });

      expectError(await setPassword(secondDevice), 403, 'wrong_password');
    });
  });
});
