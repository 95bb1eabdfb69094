import { FORMAT_VERSION_KEY } from '../../src/db/storageKeys';
import { signUpTeamWithJob } from '../helpers/jobTeam';
import {
  ASSESSMENT_ID,
  buildHazard,
  buildTask,
  CREATION_TIME,
  JOB_ID,
} from '../helpers/recordBuilders';
import { startDevice } from '../helpers/testDevice';
import { setUpTestServer } from '../helpers/testServer';

const SAVE_TASK = { type: 'saveTask', payload: buildTask() };
const START_ASSESSMENT = { type: 'startAssessment', payload: { jobId: JOB_ID } };
const SIGN_ASSESSMENT = {
  type: 'signAssessment',
  payload: { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [] },
};

const server = setUpTestServer();
let owner;
let member;
let device;
let storage;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
  device = await startDevice(server, owner);
  device.setConnected(false);
  storage = device.services.keyValueStorage;
});

async function syncOnce() {
  device.setConnected(true);
  await device.syncNow();
  device.setConnected(false);
}

async function syncWithWriteLimit(keyCount) {
  storage.failWritesAfter(keyCount);
  await syncOnce();
  storage.setWritesFailing(false);
}

const findKey = (keyPart) => [...storage.storedValues.keys()].find((key) => key.includes(keyPart));

describe('full storage', () => {
  it('reports the problem and still sends the queue', async () => {
    await device.enqueueMutations(SAVE_TASK);
    storage.setWritesFailing(true);

    device.setConnected(true);
    await device.syncNow();

    expect(device.getSyncStatus().problem).toBe('storage_failed');
    expect((await owner.pullRecords()).task.size).toBe(1);
  });

  it('keeps a rejected mutation queued until its not saved entry is stored', async () => {
    await device.enqueueMutations(SAVE_TASK);
    await owner.pushMutations({ type: 'deleteJob', payload: { id: JOB_ID } });
    await syncWithWriteLimit(0);

    await syncOnce();

    expect(device.listUnsavedEntries()).toMatchObject([{ reasonCode: 'record_deleted' }]);
  });

  it('stores every record again after a full download failed to replace them', async () => {
    await owner.sendRequest('PUT', '/teams/owner', { memberId: member.memberId });
    await syncWithWriteLimit(5);
    await member.sendRequest('PUT', '/teams/owner', { memberId: owner.memberId });

    await syncOnce();
    await device.restartApp();

    expect(device.getTeamState().records).toEqual(await owner.pullRecords());
  });
});

describe('a kill between listing a rejected mutation and dequeuing it', () => {
  it('leaves it listed and not applied, although it would now be valid', async () => {
    await device.enqueueMutations(SAVE_TASK);
    await owner.sendRequest('PUT', '/teams/owner', { memberId: member.memberId });
    await syncWithWriteLimit(1);
    await device.restartApp();
    await member.sendRequest('PUT', '/teams/owner', { memberId: owner.memberId });

    await syncOnce();

    expect(device.listRecords('task')).toEqual([]);
    expect(device.listUnsavedEntries()).toHaveLength(1);
  });

  it('sends one report for a hazard that arrived after the signature', async () => {
    await device.enqueueMutations(START_ASSESSMENT, { type: 'saveHazard', payload: buildHazard() });
    await owner.pushMutations(START_ASSESSMENT, SIGN_ASSESSMENT);
    await syncWithWriteLimit(2);
    await device.restartApp();
    const pushMutations = jest.spyOn(device.services.apiClient, 'pushMutations');

    await syncOnce();

    expect(pushMutations.mock.lastCall[1].mutations).toMatchObject([{ type: 'reportHazard' }]);
  });
});

describe.each([
  ['truncated', () => storage.storedValues.set(findKey('/records/job/'), '[{"id":')],
  ['missing', () => storage.storedValues.delete(findKey('/records/job/'))],
])('a %s bucket', (_description, corruptBucket) => {
  it('shows no records at start-up and keeps the queue', async () => {
    await device.enqueueMutations(SAVE_TASK);
    corruptBucket();

    await device.restartApp();

    expect(device.getTeamState()).toMatchObject({
      isRecovering: true,
      snapshot: null,
      mutationQueue: [{ mutation: { type: 'saveTask' } }],
    });
  });

  it('is downloaded again, and the queue is sent', async () => {
    await device.enqueueMutations(SAVE_TASK);
    corruptBucket();
    await device.restartApp();

    await syncOnce();

    expect(device.getTeamState().records).toEqual(await owner.pullRecords());
    expect(device.listRecords('task')).toHaveLength(1);
  });

  it('does not stop a queued hazard from becoming a report', async () => {
    await device.enqueueMutations(START_ASSESSMENT, { type: 'saveHazard', payload: buildHazard() });
    await owner.pushMutations(START_ASSESSMENT, SIGN_ASSESSMENT);
    corruptBucket();
    await device.restartApp();

    await syncOnce();

    expect((await owner.pullRecords()).hazardReport.size).toBe(1);
  });

  it('is written again from memory when a pull changes it while the app runs', async () => {
    corruptBucket();
    await owner.pushMutations({ type: 'saveJob', payload: { id: JOB_ID, title: 'Crown lift' } });

    await syncOnce();
    await device.restartApp();

    expect(device.listRecords('job')).toMatchObject([{ title: 'Crown lift' }]);
  });
});

it.each([
  ['failed', 'a queued mutation is unreadable', '/queue/', '{"id":'],
  ['newer_format', 'a later release wrote the data', FORMAT_VERSION_KEY, '2'],
])('reports %s and changes nothing when %s', async (storageStatus, _description, key, value) => {
  await device.enqueueMutations(SAVE_TASK);
  storage.storedValues.set(findKey(key), value);
  const expectedValues = new Map(storage.storedValues);

  await device.restartApp();

  expect(device.getSessionState()).toMatchObject({ storageStatus, activeSession: null });
  expect(storage.storedValues).toEqual(expectedValues);
});
