import { getTeamKeyPrefix } from '../../src/db/storageKeys';
import { signUpTeamWithJob } from '../helpers/jobTeam';
import { buildGearItem, buildInspection, buildTask, GEAR_ID } from '../helpers/recordBuilders';
import { signUpMember, signUpUser } from '../helpers/testAccounts';
import { startDevice } from '../helpers/testDevice';
import { setUpTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';
import { listLostRecords, takeBackup } from './backups';

const SAVE_TASK = { type: 'saveTask', payload: buildTask({ title: 'Book the chipper' }) };
const LOST_TASK = expect.objectContaining({ title: 'Book the chipper' });
const NEW_TEAM = { name: 'Elm Tree Care', currency: 'GBP', taxRatePct: 20 };

const server = setUpTestServer();
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
  await owner.pushMutations({ type: 'saveGearItem', payload: buildGearItem() });
});

async function logIn({ sendRequest, email, password }) {
  return (await sendRequest('POST', '/auth/login', { email, password })).body;
}

async function startDeviceWithQueuedFailure(account) {
  const device = await startDevice(server, account);
  device.setConnected(false);
  const payload = buildInspection({ inspectorId: member.memberId, result: 'fail' });
  await device.enqueueMutations({ type: 'addGearInspection', payload });
  return device;
}

async function reconnectUntilAccessLoss(device) {
  device.setConnected(true);
  await waitUntil(() => !device.getSessionState().activeSession?.workspace);
}

it('sends the queue and lists lost records after a lost session is replaced', async () => {
  const restoreBackup = takeBackup(server);
  await owner.pushMutations(SAVE_TASK);
  const device = await startDeviceWithQueuedFailure(await logIn(member));
  restoreBackup();
  await reconnectUntilAccessLoss(device);

  await device.signIn(await logIn(member));

  expect((await owner.pullRecords()).gearInspection.size).toBe(1);
  expect(listLostRecords(device)).toEqual([LOST_TASK]);
});

it('lists the queue after a removal although the batch draft is unreadable', async () => {
  const device = await startDeviceWithQueuedFailure(member);
  const draftKey = `${getTeamKeyPrefix(member)}batch-inspection/draft/current`;
  await device.services.keyValueStorage.writeEntries([[draftKey, '{"items":']]);
  await owner.sendRequest('DELETE', `/members/${member.memberId}`);

  await reconnectUntilAccessLoss(device);

  expect(device.listUnsavedEntries()).toHaveLength(1);
});

describe('a membership that the backup lacks', () => {
  let user;
  let device;

  const joinTeam = () => user.sendRequest('POST', '/teams/join', { inviteCode: owner.inviteCode });

  function failNextAccountRequest() {
    const { apiClient } = device.services;
    jest.spyOn(apiClient, 'getAccount').mockResolvedValueOnce({ kind: 'unreachable' });
  }

  beforeEach(async () => {
    user = await signUpUser(server);
    const restoreBackup = takeBackup(server);
    await joinTeam();
    const ownerDevice = await startDevice(server, owner);
    const jpegBytes = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);
    const payload = { id: GEAR_ID, photoId: await ownerDevice.getPhotoState().addPhoto(jpegBytes) };
    await ownerDevice.enqueueMutations(SAVE_TASK, { type: 'saveGearItem', payload });
    await ownerDevice.syncNow();
    device = await startDeviceWithQueuedFailure({ ...user, teamId: owner.teamId });
    restoreBackup();
  });

  it('moves the queue to the not saved list', async () => {
    await reconnectUntilAccessLoss(device);

    expect(device.listUnsavedEntries()[0]).toMatchObject({
      reasonCode: 'not_a_member',
      content: { mutation: { type: 'addGearInspection' } },
    });
  });

  it('moves the records to the not saved list', async () => {
    await reconnectUntilAccessLoss(device);

    expect(listLostRecords(device)).toContainEqual(LOST_TASK);
  });

  it('lists the records when the user signs in with another team', async () => {
    await device.getSessionState().signOut();
    await user.sendRequest('POST', '/teams', NEW_TEAM);
    device.setConnected(true);

    await device.signIn(await logIn(user));

    expect(listLostRecords(device)).toContainEqual(LOST_TASK);
  });

  it.each([2, 3, 6, 13, 15])('lists the records after a kill at write %i', async (writeCount) => {
    device.services.keyValueStorage.failWritesAfter(writeCount);
    await reconnectUntilAccessLoss(device);
    device.services.keyValueStorage.setWritesFailing(false);

    await device.restartApp();

    expect(listLostRecords(device)).toContainEqual(LOST_TASK);
  });

  it('lists only the queue while the epoch is unknown', async () => {
    failNextAccountRequest();

    await reconnectUntilAccessLoss(device);

    expect(device.listUnsavedEntries()).toMatchObject([{ reasonCode: 'not_a_member' }]);
  });

  it('keeps the records and their photos until the epoch is known', async () => {
    failNextAccountRequest();
    await reconnectUntilAccessLoss(device);

    await device.restartApp();

    expect(listLostRecords(device)).toContainEqual(LOST_TASK);
    expect(device.getPhotoState().storedIds.size).toBe(1);
  });

  it('lists only what the server lacks once the user has joined again', async () => {
    await reconnectUntilAccessLoss(device);
    await joinTeam();

    await device.signIn(await logIn(user));

    expect(listLostRecords(device)).toMatchObject([
      { userId: user.userId },
      LOST_TASK,
      { id: GEAR_ID },
    ]);
  });
});

it('lists the records of a team that the backup lacks', async () => {
  const user = await signUpUser(server);
  const restoreBackup = takeBackup(server);
  await user.sendRequest('POST', '/teams', NEW_TEAM);
  const device = await startDevice(server, await logIn(user));
  restoreBackup();

  await device.signIn(await logIn(user));

  expect(listLostRecords(device)).toMatchObject([NEW_TEAM, { role: 'owner' }]);
});

it('lists a lost member on the owner’s device', async () => {
  const restoreBackup = takeBackup(server);
  await signUpMember(server, owner, { displayName: 'Priya Nair' });
  const device = await startDevice(server, owner);
  restoreBackup();

  await device.syncNow();

  expect(listLostRecords(device)).toMatchObject([{ displayName: 'Priya Nair' }]);
});
