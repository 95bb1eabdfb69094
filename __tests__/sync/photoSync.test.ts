import { createHttpTransport } from '../../src/services/api/httpTransport';
import { signUpTeamWithJob } from '../helpers/jobTeam';
import {
  buildGearItem,
  buildSitePhoto,
  buildTask,
  GEAR_ID,
  JOB_ID,
} from '../helpers/recordBuilders';
import { startDevice } from '../helpers/testDevice';
import { setUpTestServer } from '../helpers/testServer';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

const server = setUpTestServer();
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
});

async function saveGearPhoto(device) {
  const photoId = await device.getPhotoState().addPhoto(JPEG_BYTES);
  await device.enqueueMutations({ type: 'saveGearItem', payload: buildGearItem({ photoId }) });
  await device.syncNow();
  return photoId;
}

function startDeviceWithUploadResponse(uploadResponse) {
  const sendRequest = createHttpTransport(server.url);
  return startDevice(server, owner, {
    httpTransport: async (request) =>
      request.method === 'PUT' ? uploadResponse : sendRequest(request),
  });
}

it('caches a teammate’s gear photo without it being opened', async () => {
  const photoId = await saveGearPhoto(await startDevice(server, owner));

  const memberDevice = await startDevice(server, member);

  expect(await memberDevice.getPhotoState().readPhoto(photoId)).toEqual(JPEG_BYTES);
});

it('uploads a photo that was taken without signal before a restart', async () => {
  const device = await startDevice(server, owner);
  device.setConnected(false);
  const photoId = await saveGearPhoto(device);
  await device.restartApp();

  device.setConnected(true);
  await device.syncNow();

  expect((await member.sendRequest('GET', `/photos/${photoId}`)).status).toBe(200);
});

it('keeps syncing records while an upload fails', async () => {
  const device = await startDeviceWithUploadResponse(null);
  await saveGearPhoto(device);

  await device.enqueueMutations({ type: 'saveTask', payload: buildTask() });
  await device.syncNow();

  expect((await member.pullRecords()).task.size).toBe(1);
});

it('lists a photo that the server refuses as not saved', async () => {
  const error = { code: 'payload_too_large', message: 'photo exceeds the limit' };
  const device = await startDeviceWithUploadResponse({ status: 413, body: { error } });

  await saveGearPhoto(device);

  expect(device.listUnsavedEntries()).toMatchObject([{ reasonCode: 'photo_rejected' }]);
});

it('removes the file when its gear item is deleted', async () => {
  const device = await startDevice(server, owner);
  const photoId = await saveGearPhoto(device);

  await owner.pushMutations({ type: 'deleteGearItem', payload: { id: GEAR_ID } });
  await device.syncNow();

  expect(await device.getPhotoState().readPhoto(photoId)).toBeNull();
});

it('keeps the photo of a form that is still open', async () => {
  const device = await startDevice(server, owner);
  const photoId = await device.getPhotoState().addPhoto(JPEG_BYTES);

  await device.syncNow();

  expect(await device.getPhotoState().readPhoto(photoId)).toEqual(JPEG_BYTES);
});

it('removes the photo of an abandoned form at the next start', async () => {
  const device = await startDevice(server, owner);
  const photoId = await device.getPhotoState().addPhoto(JPEG_BYTES);

  await device.restartApp();

  expect(await device.getPhotoState().readPhoto(photoId)).toBeNull();
});

it('keeps the photo of a rejected mutation', async () => {
  const device = await startDevice(server, member);
  await owner.pushMutations({ type: 'deleteJob', payload: { id: JOB_ID } });
  const photoId = await device.getPhotoState().addPhoto(JPEG_BYTES);

  await device.enqueueMutations({ type: 'saveSitePhoto', payload: buildSitePhoto({ photoId }) });
  await device.syncNow();
  await device.restartApp();

  expect(await device.getPhotoState().readPhoto(photoId)).toEqual(JPEG_BYTES);
});
