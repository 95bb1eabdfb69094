import { signUpTeamWithJob } from '../helpers/jobTeam';
import {
  ASSESSMENT_ID,
  buildAcknowledgement,
  buildHazard,
  buildHazardReport,
  buildSitePhoto,
  buildTask,
  CREATION_TIME,
  JOB_ID,
} from '../helpers/recordBuilders';
import { startDevice } from '../helpers/testDevice';
import { createTestServer } from '../helpers/testServer';

const JPEG_BYTES_BY_CAPTION = {
  Before: new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1]),
  'Wasp nest': new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 2]),
  After: new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 3]),
};

let server;

beforeAll(async () => {
  server = await createTestServer({ database: 'postgres' });
});
afterAll(() => server.close());

function enqueueMutation(device, type, payload) {
  return device.enqueueMutations({ type, payload });
}

function acknowledgeBriefing(device, fields) {
  return enqueueMutation(device, 'acknowledgeBriefing', buildAcknowledgement(fields));
}

async function addSitePhoto(device, caption) {
  const photoId = await device.getPhotoState().addPhoto(JPEG_BYTES_BY_CAPTION[caption]);
  await enqueueMutation(device, 'saveSitePhoto', buildSitePhoto({ photoId, caption }));
}

/** Requests each photo as the job screen does, because a completed job's are not prefetched. */
async function openSitePhotos(device) {
  const { syncEngine } = device.getSessionState().activeSession.workspace;
  const jpegBytesByCaption = {};
  for (const { caption, photoId } of device.listRecords('sitePhoto')) {
    await syncEngine.downloadPhoto(photoId);
    jpegBytesByCaption[caption] = await device.getPhotoState().readPhoto(photoId);
  }
  return jpegBytesByCaption;
}

/** Clears `team.inviteCode` and `job.quotedAmount`, which the server sends to the owner only. */
function getSharedRecords(device) {
  const team = device.listRecords('team').map((record) => ({ ...record, inviteCode: null }));
  const job = device.listRecords('job').map((record) => ({ ...record, quotedAmount: null }));
  return { ...device.getTeamState().records, team, job };
}

it('ends a whole day offline with identical records and photos on both devices', async () => {
  const { owner, member } = await signUpTeamWithJob(server);
  const task = buildTask({ assigneeId: member.memberId });
  await owner.pushMutations(
    { type: 'saveTask', payload: task },
    { type: 'startAssessment', payload: { jobId: JOB_ID } },
    {
      type: 'signAssessment',
      payload: { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [buildHazard()] },
    },
  );
  const ownerDevice = await startDevice(server, owner);
  const memberDevice = await startDevice(server, member);
  const devices = [ownerDevice, memberDevice];
  const initialServerRecords = await owner.pullRecords();

  for (const device of devices) device.setConnected(false);
  await acknowledgeBriefing(ownerDevice, { memberId: owner.memberId });
  await acknowledgeBriefing(ownerDevice, {
    memberId: null,
    name: 'Dan Rees',
    signaturePath: 'M10 20L90 80',
  });
  await acknowledgeBriefing(memberDevice, { memberId: member.memberId, name: 'Tom Reed' });
  await addSitePhoto(ownerDevice, 'Before');
  await enqueueMutation(memberDevice, 'setJobStatus', { id: JOB_ID, status: 'in_progress' });
  await enqueueMutation(memberDevice, 'reportHazard', buildHazardReport({ description: 'Wasps' }));
  await addSitePhoto(memberDevice, 'Wasp nest');
  for (const device of devices) await device.restartApp();
  await enqueueMutation(memberDevice, 'setTaskDone', { id: task.id, done: true });
  await addSitePhoto(memberDevice, 'After');
  await enqueueMutation(memberDevice, 'setJobStatus', { id: JOB_ID, status: 'completed' });
  expect(await owner.pullRecords()).toEqual(initialServerRecords);

  for (const device of devices) {
    device.setConnected(true);
    await device.syncNow();
  }
  await ownerDevice.syncNow();

  expect(getSharedRecords(memberDevice)).toEqual(getSharedRecords(ownerDevice));
  expect(ownerDevice.listRecords('job')).toMatchObject([{ status: 'completed' }]);
  expect(ownerDevice.listRecords('task')).toMatchObject([{ done: true }]);
  expect(ownerDevice.listRecords('hazardReport')).toMatchObject([{ description: 'Wasps' }]);
  expect(ownerDevice.listRecords('briefingAcknowledgement')).toHaveLength(3);
  for (const device of devices) {
    expect(await openSitePhotos(device)).toEqual(JPEG_BYTES_BY_CAPTION);
    expect(device.getTeamState().mutationQueue).toEqual([]);
    expect(device.listUnsavedEntries()).toEqual([]);
    expect(device.services.loggedErrors).toEqual([]);
  }
});
