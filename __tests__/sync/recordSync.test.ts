import { createHttpTransport } from '../../src/services/api/httpTransport';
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

const server = setUpTestServer();
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
});

const buildSaveTask = (fields = {}) => ({ type: 'saveTask', payload: buildTask(fields) });
const buildRenameJob = (title) => ({ type: 'saveJob', payload: { id: JOB_ID, title } });

async function startOfflineDevice(account) {
  const device = await startDevice(server, account);
  device.setConnected(false);
  return device;
}

async function reconnectDevice(device) {
  device.setConnected(true);
  await device.syncNow();
}

describe('queue', () => {
  it('keeps three queued mutations in order across a restart without signal', async () => {
    const device = await startOfflineDevice(owner);
    const titles = ['First', 'Second', 'Third'];
    for (const title of titles) await device.enqueueMutations(buildSaveTask({ title }));

    await device.restartApp();

    expect(device.listRecords('task').map((task) => task.title)).toEqual(titles);
  });

  it('lets the later edit win over one from a phone whose clock is a year ahead', async () => {
    const skewedDevice = await startDevice(server, owner);
    const otherDevice = await startDevice(server, owner);
    skewedDevice.services.clock.setCurrentTime('2030-01-01T09:00:00.000Z');
    await skewedDevice.enqueueMutations(buildRenameJob('First edit'));
    await skewedDevice.syncNow();

    await otherDevice.enqueueMutations(buildRenameJob('Second edit'));
    await otherDevice.syncNow();
    await skewedDevice.syncNow();

    expect(skewedDevice.listRecords('job')).toMatchObject([{ title: 'Second edit' }]);
  });

  it('syncs a queue that exceeds one push and one pull page', async () => {
    const device = await startOfflineDevice(owner);
    await device.enqueueMutations(...Array.from({ length: 1_200 }, () => buildSaveTask()));

    await reconnectDevice(device);

    expect(device.getTeamState().snapshot.records.task.size).toBe(1_200);
  });

  it('treats an undefined field as omitted, as the server does', async () => {
    const device = await startOfflineDevice(owner);

    await device.enqueueMutations({
      type: 'saveJob',
      payload: { id: JOB_ID, quotedAmount: undefined },
    });

    expect(device.listRecords('job')).toMatchObject([{ quotedAmount: 860 }]);
  });

  it('queues none of the mutations when one breaks a rule', async () => {
    const device = await startOfflineDevice(owner);
    const startWork = { type: 'setJobStatus', payload: { id: JOB_ID, status: 'in_progress' } };

    const saving = device.enqueueMutations(buildSaveTask(), startWork);

    await expect(saving).rejects.toMatchObject({ code: 'assessment_required' });
    expect(device.getTeamState().mutationQueue).toEqual([]);
  });

  it('does not show an edit that the phone failed to store', async () => {
    const device = await startOfflineDevice(owner);
    device.services.keyValueStorage.setWritesFailing(true);

    await expect(device.enqueueMutations(buildSaveTask())).rejects.toThrow();

    expect(device.listRecords('task')).toEqual([]);
  });
});

describe('rejected mutation', () => {
  async function syncTaskOfDeletedJob(...laterMutations) {
    const device = await startOfflineDevice(owner);
    await device.enqueueMutations(buildSaveTask({ title: 'Book the chipper' }), ...laterMutations);
    await owner.pushMutations({ type: 'deleteJob', payload: { id: JOB_ID } });
    await reconnectDevice(device);
    return device;
  }

  it('is still listed after a restart, with its input, reason and job title', async () => {
    const device = await syncTaskOfDeletedJob();

    await device.restartApp();

    expect(device.listUnsavedEntries()).toMatchObject([
      {
        reasonCode: 'record_deleted',
        content: { mutation: { payload: { title: 'Book the chipper' } } },
        nameById: { [JOB_ID]: 'Crown reduction' },
      },
    ]);
  });

  it('does not block the mutations behind it', async () => {
    await syncTaskOfDeletedJob({ type: 'saveTeam', payload: { name: 'Ash Crew' } });

    const records = await owner.pullRecords();

    expect(records.team.get(owner.teamId).name).toBe('Ash Crew');
  });

  it('becomes a hazard report when the assessment was signed first', async () => {
    await owner.pushMutations({ type: 'startAssessment', payload: { jobId: JOB_ID } });
    const device = await startOfflineDevice(member);
    const hazard = buildHazard({ description: 'Wasp nest' });
    await device.enqueueMutations({ type: 'saveHazard', payload: hazard });
    const signature = { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [] };
    await owner.pushMutations({ type: 'signAssessment', payload: signature });

    await reconnectDevice(device);

    const { hazardReport } = await owner.pullRecords();
    expect([...hazardReport.values()]).toMatchObject([
      { description: 'Wasp nest', reportedBy: member.memberId },
    ]);
    expect(device.listUnsavedEntries()).toMatchObject([{ isHazardReported: true }]);
  });

  it('is not listed as a reported hazard when this phone has deleted the job', async () => {
    await owner.pushMutations({ type: 'startAssessment', payload: { jobId: JOB_ID } });
    const device = await startOfflineDevice(owner);
    await device.enqueueMutations(
      { type: 'saveHazard', payload: buildHazard() },
      { type: 'deleteJob', payload: { id: JOB_ID } },
    );
    const signature = { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [] };
    await owner.pushMutations({ type: 'signAssessment', payload: signature });

    await reconnectDevice(device);

    expect(device.listUnsavedEntries()).toMatchObject([{ isHazardReported: false }]);
  });
});

describe('first download', () => {
  async function startInterruptedDownload() {
    for (let batchIndex = 0; batchIndex < 3; batchIndex++) {
      await owner.pushMutations(...Array.from({ length: 400 }, () => buildSaveTask()));
    }
    const sendRequest = createHttpTransport(server.url);
    const httpTransport = jest.fn(async () => null).mockImplementationOnce(sendRequest);
    const device = await startDevice(server, owner, { httpTransport });
    httpTransport.mockClear().mockImplementation(sendRequest);
    return { device, httpTransport };
  }

  it('counts progress but shows no records before the last page', async () => {
    const { device } = await startInterruptedDownload();

    expect(device.getSyncStatus().downloadedRecordCount).toBe(1_000);
    expect(device.listRecords('task')).toEqual([]);
  });

  it('continues from the page at which the signal was lost', async () => {
    const { device, httpTransport } = await startInterruptedDownload();

    await device.syncNow();

    expect(httpTransport).toHaveBeenCalledTimes(1);
    expect(device.listRecords('task')).toHaveLength(1_200);
  });
});

describe('role change', () => {
  it.each([
    ['shows the new owner', () => member, 860],
    ['hides from the former owner', () => owner, null],
  ])('%s the quoted amount', async (_description, getAccount, quotedAmount) => {
    const device = await startDevice(server, getAccount());

    await owner.sendRequest('PUT', '/teams/owner', { memberId: member.memberId });
    await device.syncNow();

    expect(device.listRecords('job')).toMatchObject([{ quotedAmount }]);
  });
});
