import { randomUUID } from 'node:crypto';

import { TEST_START_TIME } from '../../dev/fakes/fakeClock';
import { getGearStatus } from '../../src/domain/rules/gearStatus';
import { createHttpTransport } from '../../src/services/api/httpTransport';
import { signUpTeamWithJob } from '../helpers/jobTeam';
import {
  ASSESSMENT_ID,
  buildGearItem,
  buildHazard,
  buildInspection,
  buildInvoice,
  buildTask,
  CREATION_TIME,
  GEAR_ID,
  JOB_ID,
} from '../helpers/recordBuilders';
import { signUpMember } from '../helpers/testAccounts';
import { startDevice } from '../helpers/testDevice';
import { createTestServer } from '../helpers/testServer';
import { listLostRecords, takeBackup } from './backups';

let server;
let owner;
let member;
let serverTimeMs = Date.parse(TEST_START_TIME);

beforeAll(async () => {
  // A real restore outlasts the few milliseconds by which a version can run ahead of the clock.
  server = await createTestServer({ getCurrentTime: () => new Date((serverTimeMs += 1_000)) });
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
  await owner.pushMutations(
    { type: 'saveGearItem', payload: buildGearItem() },
    { type: 'startAssessment', payload: { jobId: JOB_ID } },
  );
});

const buildSaveTask = (title) => ({ type: 'saveTask', payload: buildTask({ title }) });
const buildRenameJob = (title) => ({ type: 'saveJob', payload: { id: JOB_ID, title } });
const buildSaveInvoice = () => ({ type: 'saveInvoice', payload: buildInvoice() });
const buildAddInspection = (fields) => ({
  type: 'addGearInspection',
  payload: buildInspection({ inspectorId: member.memberId, ...fields }),
});

/** Returns an offline device that holds the result of `mutations`, which the server has lost. */
async function loseInRestore(...mutations) {
  const restoreBackup = takeBackup(server);
  await owner.pushMutations(...mutations);
  const device = await startDevice(server, owner);
  device.setConnected(false);
  restoreBackup();
  return device;
}

async function reconnectDevice(device) {
  device.setConnected(true);
  await device.syncNow();
}

describe('records', () => {
  it('moves a lost record from the screen to the not saved list', async () => {
    const device = await loseInRestore(buildSaveTask('Book the chipper'));

    await reconnectDevice(device);

    expect(device.listRecords('task')).toEqual([]);
    expect(listLostRecords(device)).toMatchObject([{ title: 'Book the chipper' }]);
  });

  it('shows the backup’s copy of an edited record and lists the lost edit', async () => {
    const device = await loseInRestore(buildRenameJob('Crown lift'));

    await reconnectDevice(device);

    expect(device.listRecords('job')).toMatchObject([{ title: 'Crown reduction' }]);
    expect(listLostRecords(device)).toMatchObject([{ title: 'Crown lift' }]);
  });

  it('lists nothing on a device that last synced before the backup', async () => {
    const device = await startDevice(server, member);
    await owner.pushMutations(buildRenameJob('Crown lift'));
    const restoreBackup = takeBackup(server);
    restoreBackup();

    await device.syncNow();

    expect(device.listUnsavedEntries()).toEqual([]);
  });

  it.each([0, 1, 2, 5, 12])('lists a lost record once after a kill at write %i', async (count) => {
    const device = await loseInRestore(buildSaveTask('Book the chipper'));
    device.services.keyValueStorage.failWritesAfter(count);
    await reconnectDevice(device);
    device.services.keyValueStorage.setWritesFailing(false);

    await device.restartApp();
    await device.syncNow();

    expect(listLostRecords(device)).toMatchObject([{ title: 'Book the chipper' }]);
  });

  it('uploads a photo again when the backup has only its record', async () => {
    const device = await startDevice(server, owner);
    const photoId = await device.getPhotoState().addPhoto(new Uint8Array([0xff, 0xd8, 0xff, 0xe0]));
    await owner.pushMutations({ type: 'saveGearItem', payload: { id: GEAR_ID, photoId } });
    const restoreBackup = takeBackup(server);
    await device.syncNow();
    restoreBackup();

    await device.syncNow();

    expect(await owner.sendRequest('GET', `/photos/${photoId}`)).toMatchObject({ status: 200 });
  });
});

describe('a teammate’s edit after the restore', () => {
  function buildSignature(hazards = []) {
    const payload = { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards };
    return { type: 'signAssessment', payload };
  }

  it('wins over a lost edit, as any later edit does', async () => {
    const device = await loseInRestore(buildRenameJob('Crown lift'));
    await owner.pushMutations(buildRenameJob('Fell'));

    await reconnectDevice(device);

    expect(device.listRecords('job')).toMatchObject([{ title: 'Fell' }]);
    expect(device.listUnsavedEntries()).toEqual([]);
  });

  it('does not hide a lost signature or its hazards', async () => {
    const hazard = buildHazard({ description: 'Wasp nest' });
    await owner.pushMutations({ type: 'saveHazard', payload: hazard });
    const device = await loseInRestore(buildSignature([hazard]));
    await member.pushMutations(
      { type: 'updateAssessment', payload: { id: ASSESSMENT_ID, weather: 'Dry' } },
      { type: 'deleteHazard', payload: { id: hazard.id } },
    );

    await reconnectDevice(device);

    expect(listLostRecords(device)).toMatchObject([
      { status: 'signed' },
      { description: 'Wasp nest' },
    ]);
  });

  it('does not hide a lost retirement', async () => {
    const device = await loseInRestore({ type: 'retireGearItem', payload: { id: GEAR_ID } });
    await owner.pushMutations({ type: 'saveGearItem', payload: { id: GEAR_ID, name: 'Red line' } });

    await reconnectDevice(device);

    expect(listLostRecords(device)).toMatchObject([{ retiredAt: expect.any(String) }]);
  });

  it('lists nothing when it deletes the job of a signed assessment', async () => {
    const device = await loseInRestore(buildSignature());
    await owner.pushMutations({ type: 'deleteJob', payload: { id: JOB_ID } });

    await reconnectDevice(device);

    expect(device.listUnsavedEntries()).toEqual([]);
  });
});

describe('queue', () => {
  it('is sent to the restored server', async () => {
    const device = await loseInRestore(buildRenameJob('Crown lift'));
    await device.enqueueMutations(buildSaveTask('Book the chipper'));

    await reconnectDevice(device);

    expect((await owner.pullRecords()).task.size).toBe(1);
  });

  it('lists both a lost record and the queued edit of it', async () => {
    const saveTask = buildSaveTask('Book the chipper');
    const device = await loseInRestore(saveTask);
    const payload = { id: saveTask.payload.id, done: true, doneAt: CREATION_TIME };
    await device.enqueueMutations({ type: 'setTaskDone', payload });

    await reconnectDevice(device);

    expect(device.listUnsavedEntries()).toMatchObject([
      { reasonCode: 'record_missing' },
      { reasonCode: 'server_restored' },
    ]);
  });

  it('is sent again when the restore falls between the push and the pull', async () => {
    const sendRequest = createHttpTransport(server.url);
    const httpTransport = jest.fn(sendRequest);
    const device = await startDevice(server, owner, { httpTransport });
    const restoreBackup = takeBackup(server);
    httpTransport.mockImplementationOnce((request) => sendRequest(request).finally(restoreBackup));

    await device.enqueueMutations(buildAddInspection({ result: 'fail' }));
    await device.syncNow();

    expect((await owner.pullRecords()).gearInspection.size).toBe(1);
    expect(device.services.loggedErrors).toEqual([]);
  });
});

describe('a lost failed inspection', () => {
  async function getServerGearStatus() {
    const { gearItem, gearInspection } = await owner.pullRecords();
    return getGearStatus(gearItem.get(GEAR_ID), [...gearInspection.values()], '2027-01-02');
  }

  it('quarantines the item again for the whole team', async () => {
    const device = await loseInRestore(buildAddInspection({ result: 'fail' }));

    await reconnectDevice(device);

    expect(await getServerGearStatus()).toBe('quarantined');
    expect(device.listUnsavedEntries()).toEqual([]);
  });

  it('keeps the name of an inspector whom the backup lacks', async () => {
    const restoreBackup = takeBackup(server);
    const { memberId } = await signUpMember(server, owner, { displayName: 'Priya Nair' });
    await owner.pushMutations(buildAddInspection({ result: 'fail', inspectorId: memberId }));
    const device = await startDevice(server, member);
    restoreBackup();

    await device.syncNow();

    const { gearInspection } = await owner.pullRecords();
    expect([...gearInspection.values()]).toMatchObject([{ inspectorName: 'Priya Nair' }]);
  });

  it('is only listed when a pass had released it', async () => {
    const failure = buildAddInspection({ result: 'fail' });
    const release = buildAddInspection({ resolvedFailureIds: [failure.payload.id] });
    const device = await loseInRestore(failure, release);

    await reconnectDevice(device);

    expect(listLostRecords(device)).toMatchObject([{ result: 'fail' }, { result: 'pass' }]);
  });

  it('is listed with its item when the backup lacks both', async () => {
    const gearItem = buildGearItem({ id: randomUUID(), name: 'Red line' });
    const device = await loseInRestore(
      { type: 'saveGearItem', payload: gearItem },
      buildAddInspection({ result: 'fail', gearId: gearItem.id }),
    );

    await reconnectDevice(device);

    expect(listLostRecords(device)).toMatchObject([{ name: 'Red line' }, { result: 'fail' }]);
  });
});

describe('invoice numbers', () => {
  it('lists a lost invoice with the number that the server has issued again', async () => {
    const device = await loseInRestore(buildSaveInvoice());
    await owner.pushMutations(buildSaveInvoice());

    await reconnectDevice(device);

    expect(device.listRecords('invoice')).toMatchObject([{ number: 'PF-0001' }]);
    expect(listLostRecords(device)).toMatchObject([{ number: 'PF-0001' }]);
  });

  it('lists the first number of a lost invoice that a queued edit stores again', async () => {
    const saveInvoice = buildSaveInvoice();
    const device = await loseInRestore(saveInvoice);
    server.database.tables.teamById.get(owner.teamId).counters.invoiceCount = 10;
    await device.enqueueMutations(saveInvoice);

    await reconnectDevice(device);

    expect(device.listRecords('invoice')).toMatchObject([{ number: 'PF-0011' }]);
    expect(listLostRecords(device)).toMatchObject([{ number: 'PF-0001' }]);
  });
});
