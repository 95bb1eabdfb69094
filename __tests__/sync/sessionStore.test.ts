import { signUpTeamWithJob } from '../helpers/jobTeam';
import { JOB_ID } from '../helpers/recordBuilders';
import { signUpOwner } from '../helpers/testAccounts';
import { startDevice } from '../helpers/testDevice';
import { setUpTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';

const START_ASSESSMENT = { type: 'startAssessment', payload: { jobId: JOB_ID } };

const server = setUpTestServer();
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
});

async function startDeviceWithUnsentEdit() {
  const device = await startDevice(server, member);
  device.setConnected(false);
  await device.enqueueMutations(START_ASSESSMENT);
  return device;
}

async function expireSession(device) {
  await member.sendRequest('POST', '/auth/logout');
  device.setConnected(true);
  await waitUntil(() => device.getSessionState().activeSession === null);
}

async function logInMember() {
  const { email, password } = member;
  return (await member.sendRequest('POST', '/auth/login', { email, password })).body;
}

async function removeMemberAndReconnect(device) {
  await owner.sendRequest('DELETE', `/members/${member.memberId}`);
  device.setConnected(true);
  await waitUntil(() => device.getSessionState().activeSession.workspace === null);
}

describe('after a 401', () => {
  it('neither shows nor sends the queue for another user', async () => {
    const device = await startDeviceWithUnsentEdit();
    await expireSession(device);

    await device.signIn(owner);

    expect(device.listRecords('assessment')).toEqual([]);
  });

  it('sends the queue when the first user returns', async () => {
    const device = await startDeviceWithUnsentEdit();
    await expireSession(device);
    await device.signIn(owner);

    await device.signIn(await logInMember());

    expect((await owner.pullRecords()).assessment.size).toBe(1);
  });

  it('lists the queue as not saved when the user returns without a team', async () => {
    const device = await startDeviceWithUnsentEdit();
    await expireSession(device);
    await owner.sendRequest('DELETE', `/members/${member.memberId}`);

    await device.signIn(await logInMember());

    expect(device.listUnsavedEntries()).toMatchObject([{ reasonCode: 'not_a_member' }]);
  });
});

describe('after removal from the team', () => {
  it('moves unsent work to the not saved list', async () => {
    const device = await startDeviceWithUnsentEdit();

    await removeMemberAndReconnect(device);

    expect(device.listUnsavedEntries()).toMatchObject([
      { content: { mutation: START_ASSESSMENT } },
    ]);
  });

  it('erases the team’s records', async () => {
    const device = await startDeviceWithUnsentEdit();

    await removeMemberAndReconnect(device);

    const storedKeys = await device.services.keyValueStorage.listKeys();
    expect(storedKeys.filter((key) => key.includes(owner.teamId))).toEqual([]);
  });

  it('sends nothing to a team that the user joined on another phone', async () => {
    const device = await startDeviceWithUnsentEdit();
    await owner.sendRequest('DELETE', `/members/${member.memberId}`);
    const { inviteCode } = await signUpOwner(server);
    await member.sendRequest('POST', '/teams/join', { inviteCode });

    device.setConnected(true);
    await waitUntil(() => device.listUnsavedEntries().length > 0);

    expect(device.listUnsavedEntries()).toMatchObject([{ reasonCode: 'not_a_member' }]);
  });
});

describe('at start-up', () => {
  it('discards a token that outlived an uninstall', async () => {
    const device = await startDevice(server, owner);
    device.services.keyValueStorage.storedValues.clear();

    await device.restartApp();

    expect(await device.services.tokenStorage.readToken()).toBeNull();
  });

  it('reports a failed read instead of opening an empty store', async () => {
    const device = await startDevice(server, owner);
    device.services.keyValueStorage.setReadsFailing(true);

    await device.restartApp();

    expect(device.getSessionState()).toMatchObject({
      storageStatus: 'failed',
      activeSession: null,
    });
  });
});

it('erases everything of a deleted account', async () => {
  const device = await startDeviceWithUnsentEdit();

  await device.getSessionState().eraseAccountData(member.userId);

  expect(await device.services.keyValueStorage.listKeys()).toEqual(['format-version']);
});
