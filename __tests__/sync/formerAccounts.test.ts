import { signUpTeamWithJob } from '../helpers/jobTeam';
import { buildSitePhoto, buildTask } from '../helpers/recordBuilders';
import { createTestClient, signUpMember, signUpUser } from '../helpers/testAccounts';
import { startDevice } from '../helpers/testDevice';
import { setUpTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';
import { listLostRecords, takeBackup } from './backups';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);
const LOST_TASK = expect.objectContaining({ title: 'Book the chipper' });
const UNSENT_PHOTO = { content: { mutation: { type: 'saveSitePhoto' } } };
// The unsent photo, the team, three members, a client, a job and a task.
const RECOVERED_ENTRY_COUNT = 8;

const server = setUpTestServer();
let owner;
let formerUser;
let device;
let restoreBackup;

beforeEach(async () => {
  ({ owner } = await signUpTeamWithJob(server));
  restoreBackup = takeBackup(server);
  formerUser = await signUpMember(server, owner);
  await owner.pushMutations({
    type: 'saveTask',
    payload: buildTask({ title: 'Book the chipper' }),
  });
  device = await startDevice(server, formerUser);
  device.setConnected(false);
});

const hasFormerAccountWork = () => device.getSessionState().activeSession.hasFormerAccountWork;

async function listFormerUserKeys() {
  const keys = await device.services.keyValueStorage.listKeys();
  return keys.filter((key) => key.includes(formerUser.userId));
}

async function addUnsentPhoto() {
  const photoId = await device.getPhotoState().addPhoto(JPEG_BYTES);
  await device.enqueueMutations({ type: 'saveSitePhoto', payload: buildSitePhoto({ photoId }) });
  return photoId;
}

async function reconnectUntilSignedOut() {
  device.setConnected(true);
  await waitUntil(() => device.getSessionState().activeSession === null);
}

async function redeemSignInLink(email = formerUser.email) {
  const { sendRequest } = createTestClient(server);
  await sendRequest('POST', '/auth/link', { email });
  const { linkToken } = server.sentMails.at(-1);
  return (await sendRequest('POST', '/auth/link/redeem', { linkToken })).body;
}

describe('an account that the backup lacks', () => {
  let photoId;

  beforeEach(async () => {
    photoId = await addUnsentPhoto();
    restoreBackup();
    await reconnectUntilSignedOut();
  });

  it('moves its queue, records and photos to a verified account with its email', async () => {
    await device.signIn(await redeemSignInLink());

    expect(device.listUnsavedEntries()[0]).toMatchObject(UNSENT_PHOTO);
    expect(listLostRecords(device)).toContainEqual(LOST_TASK);
    expect(await device.getPhotoState().readPhoto(photoId)).toEqual(JPEG_BYTES);
  });

  it('is not revealed to a verified account with another email', async () => {
    await device.signIn(await redeemSignInLink('other@example.com'));

    expect(device.listUnsavedEntries()).toEqual([]);
    expect(hasFormerAccountWork()).toBe(false);
  });

  it('stays hidden while the email is unverified', async () => {
    await device.signIn(await signUpUser(server, { email: formerUser.email }));

    expect(device.listUnsavedEntries()).toEqual([]);
    expect(hasFormerAccountWork()).toBe(true);
  });

  it('adds no request to a restart while the email is unverified', async () => {
    await device.signIn(await signUpUser(server, { email: formerUser.email }));
    const getAccount = jest.spyOn(device.services.apiClient, 'getAccount');

    await device.restartApp();

    expect(getAccount).not.toHaveBeenCalled();
    expect(hasFormerAccountWork()).toBe(true);
  });

  it('is moved at the next start when the server did not answer', async () => {
    device.setConnected(false);
    await device.signIn(await redeemSignInLink());
    device.setConnected(true);

    await device.restartApp();

    expect(listLostRecords(device)).toContainEqual(LOST_TASK);
  });

  it('lists only what the server lacks once the user has joined again', async () => {
    const session = await redeemSignInLink();
    await device.signIn(session);
    await device.services.apiClient.joinTeam(session, { inviteCode: owner.inviteCode });

    await device.signIn({ ...session, teamId: owner.teamId });

    expect(listLostRecords(device)).toMatchObject([{ userId: formerUser.userId }, LOST_TASK]);
  });

  it('lists only what the server lacks when the user joins before verifying', async () => {
    await device.signIn(await signUpMember(server, owner, { email: formerUser.email }));

    await device.signIn(await redeemSignInLink());

    expect(listLostRecords(device)).toMatchObject([{ userId: formerUser.userId }, LOST_TASK]);
  });

  it('is moved whole and once after a kill at any write', async () => {
    const { keyValueStorage, fileStorage } = device.services;
    const { storedValues } = keyValueStorage;
    const session = await redeemSignInLink();
    device.setConnected(false);
    await device.signIn(session);
    device.setConnected(true);
    const initialValues = new Map(storedValues);
    const openDirectory = ({ userId }) => fileStorage.openPhotoDirectory(`photos-${userId}`);

    for (let writeCount = 0, isKilled = true; isKilled; writeCount += 1) {
      storedValues.clear();
      initialValues.forEach((value, key) => storedValues.set(key, value));
      await openDirectory(formerUser).writePhoto(photoId, JPEG_BYTES);
      await openDirectory(session).removePhoto(photoId);

      keyValueStorage.failWritesAfter(writeCount);
      await device.restartApp();
      isKilled = device.getSessionState().storageStatus === 'failed';
      keyValueStorage.setWritesFailing(false);
      await device.restartApp();

      expect(device.listUnsavedEntries()).toHaveLength(RECOVERED_ENTRY_COUNT);
      expect(await device.getPhotoState().readPhoto(photoId)).toEqual(JPEG_BYTES);
      expect(await listFormerUserKeys()).toEqual([]);
    }
  });
});

describe('an account that was deleted on another phone', () => {
  async function deleteAccount() {
    await formerUser.sendRequest('DELETE', '/account');
    await reconnectUntilSignedOut();
  }

  it('leaves only its unsent work to a verified account with its email', async () => {
    await addUnsentPhoto();
    await deleteAccount();

    await device.signIn(await redeemSignInLink());

    expect(device.listUnsavedEntries()).toMatchObject([UNSENT_PHOTO]);
  });

  it('is erased without verification when it has no unsent work', async () => {
    await deleteAccount();

    await device.signIn(await signUpUser(server, { email: formerUser.email }));

    expect(await listFormerUserKeys()).toEqual([]);
    expect(hasFormerAccountWork()).toBe(false);
  });
});
