import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedRecords, signUpTeamWithJob } from '../helpers/jobTeam';
import {
  ASSESSMENT_ID,
  buildGearItem,
  buildInvoice,
  CLIENT_ID,
  GEAR_ID,
  JOB_ID,
} from '../helpers/recordBuilders';
import { renderApp } from '../helpers/renderApp';
import { setUpTestServer } from '../helpers/testServer';
import {
  expectHomeScreen,
  expectServerRecords,
  expectText,
  fillField,
  fillFields,
  openConfirmation,
  pressButton,
  pressButtons,
} from '../helpers/userActions';

const server = setUpTestServer();
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
});

async function fillNameSheet() {
  await pressButton(/^Your name/);
  await fillField('Your name', 'Typed text');
}

describe('a notification tap', () => {
  const JOB_TARGET = { screen: 'job', id: JOB_ID };

  const tapNotification = ({ services }, target) =>
    act(async () => services.notificationScheduler.simulateTap(target));

  it('hides the sheet of another record of the same kind', async () => {
    const otherItem = buildGearItem({ id: randomUUID(), name: 'Red line' });
    await seedRecords(owner, 'saveGearItem', buildGearItem(), otherItem);
    const app = await renderApp({ server, account: owner, url: `/gear/${GEAR_ID}` });
    await pressButton('More actions');
    await screen.findByLabelText('Close');

    await tapNotification(app, { screen: 'gearItem', id: otherItem.id });

    await expectText('Red line');
    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  it('cancels an open question', async () => {
    const app = await renderApp({ server, account: owner, url: '/settings' });
    await openConfirmation('button', /^Sign out/);
    await expectText('Sign out?');

    await tapNotification(app, JOB_TARGET);

    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  it('asks before the gear list replaces a form with input', async () => {
    const app = await renderApp({ server, account: owner, url: '/client-edit' });
    await fillField('Client name', 'Typed text');

    await tapNotification(app, { screen: 'gearList' });

    await expectText('Discard your changes?');
  });

  it('keeps the input of a form sheet until the user returns', async () => {
    const app = await renderApp({ server, account: owner, url: '/settings' });
    await fillNameSheet();

    await tapNotification(app, JOB_TARGET);
    await act(async () => router.back());

    expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });
});

it('asks before the screen under a form sheet with input is closed', async () => {
  await renderApp({ server, account: owner, url: '/settings' });
  await fillNameSheet();

  await act(async () => router.replace('/diameter'));

  await expectText('Discard your changes?');
});

describe('losing the owner role', () => {
  let app;

  beforeEach(async () => {
    const invoice = buildInvoice();
    await seedRecords(owner, 'saveInvoice', invoice);
    app = await renderApp({ server, account: owner, url: `/invoice-edit?id=${invoice.id}` });
  });

  async function transferOwnership({ resumeApp }) {
    await owner.sendRequest('PUT', '/teams/owner', { memberId: member.memberId });
    await resumeApp();
  }

  it('keeps a form with input open, without its Save button', async () => {
    await fillField('Notes', 'Typed text');

    await transferOwnership(app);

    await expectText(/You’re no longer the owner/);
    expect(screen.queryByText('Save invoice')).toBeNull();
    expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });

  it('closes a form that has no changes', async () => {
    await transferOwnership(app);

    await expectHomeScreen();
  });
});

describe('an ended session', () => {
  async function endSession({ resumeApp }) {
    await server.database.sessions.deleteUserSessions(owner.userId);
    await resumeApp();
  }

  async function endSessionWhileTyping() {
    const app = await renderApp({ server, account: owner, url: `/client-edit?id=${CLIENT_ID}` });
    await fillField('Client name', 'Typed text');
    await endSession(app);
    await expectText(/^Signed out/);
  }

  it('lets a form with input be saved, and sends it after the next sign-in', async () => {
    await endSessionWhileTyping();

    await pressButton('Save client');
    await fillField('Password', owner.password);
    await pressButton('Sign in');

    await expectServerRecords(member, 'client', [{ name: 'Typed text' }]);
  });

  it('opens sign-in when that input is discarded', async () => {
    await endSessionWhileTyping();

    await openConfirmation('button', 'Close');
    await pressButton('Discard changes');

    await expectText('You’ve been signed out');
  });

  it('opens sign-in from its bar, after asking', async () => {
    await endSessionWhileTyping();

    await openConfirmation('button', /^Signed out/);
    await pressButton('Discard changes');

    await expectText('You’ve been signed out');
  });

  it('keeps a form open that receives the input of a sheet', async () => {
    const invoice = buildInvoice();
    await seedRecords(owner, 'saveInvoice', invoice);
    const app = await renderApp({ server, account: owner, url: `/invoice-edit?id=${invoice.id}` });
    await pressButton('Add line');
    await fillFields({ Description: 'Typed text', Quantity: '1', 'Unit price': '5' });
    await endSession(app);

    await pressButton('Save line');

    await expectText(/^Signed out/);
    await expectText('Typed text');
  });

  it('keeps a risk assessment open when the autosave of a field is refused', async () => {
    await seedRecords(owner, 'startAssessment', { jobId: JOB_ID });
    await renderApp({ server, account: owner, url: `/assessments/${ASSESSMENT_ID}` });
    await server.database.sessions.deleteUserSessions(owner.userId);

    await fillField('Nearest hospital', 'Typed text');

    await expectText(/^Signed out/);
  });

  it('closes the password form, which cannot be saved without a session', async () => {
    const app = await renderApp({ server, account: owner, url: '/password-edit' });
    await fillField('New password', 'Typed text');

    await endSession(app);

    await expectText('You’ve been signed out');
  });

  it('closes a form that has no changes', async () => {
    await endSession(await renderApp({ server, account: owner, url: '/client-edit' }));

    await expectText('You’ve been signed out');
  });
});

it('lists a form that is saved after a removal from the team as not saved', async () => {
  const app = await renderApp({ server, account: member, url: '/settings' });
  await fillNameSheet();
  await owner.sendRequest('DELETE', `/members/${member.memberId}`);
  await app.resumeApp();

  await pressButtons('Save name', 'See what wasn’t saved');

  await expectText('Typed text');
});

it('closes the team’s screens before it erases a former team', async () => {
  const app = await renderApp({ server, account: member, url: '/settings' });
  let resolveRequest;
  const response = new Promise((resolve) => (resolveRequest = resolve));
  jest.spyOn(app.services.apiClient, 'getAccount').mockReturnValueOnce(response);

  await owner.sendRequest('DELETE', `/members/${member.memberId}`);
  await app.resumeApp();

  await expectText('Leaving the team');
  expect(screen.queryByText('Your name')).toBeNull();
  resolveRequest({ kind: 'unreachable' });
  await expectText('Set up your team');
});

it('redirects a member who opens an owner’s form by a link', async () => {
  await renderApp({ server, account: member, url: '/client-edit' });

  await expectHomeScreen();
});
