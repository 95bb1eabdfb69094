import { createHeadlessFakeServices } from '../../dev/fakes/createHeadlessFakeServices';
import { createRecordStorage } from '../../src/db/recordStorage';
import { createDeletion, createUpsert } from '../../src/domain/records/entities';
import { applyChanges } from '../../src/domain/recordSet';
import {
  buildGearItem,
  buildInspection,
  buildRecordSet,
  buildTask,
} from '../helpers/recordBuilders';

const buildCheckpoint = (cursor) => ({ cursor, role: 'owner', databaseEpoch: 'first' });

async function storeRecords(records) {
  const services = createHeadlessFakeServices();
  const storage = createRecordStorage(services, { userId: 'user', teamId: 'team' });
  const previous = { records, checkpoint: buildCheckpoint(1) };
  await storage.replaceSnapshot(previous);

  function storeChanges(...changes) {
    const snapshot = { records: applyChanges(records, changes), checkpoint: buildCheckpoint(2) };
    return storage.updateSnapshot(snapshot, previous, changes);
  }
  return { keyValueStorage: services.keyValueStorage, storage, storeChanges };
}

/** Loads the snapshot, and stores one update of it for each of `changeLists`. */
async function storeUpdates(storage, ...changeLists) {
  let previous = await storage.loadSnapshot();
  for (const changes of changeLists) {
    const snapshot = { ...previous, records: applyChanges(previous.records, changes) };
    await storage.updateSnapshot(snapshot, previous, changes);
    previous = snapshot;
  }
}

const createTaskUpserts = (tasks) => tasks.map((task) => createUpsert('task', task));

it('loads what an update stored, tombstones included', async () => {
  const deletedTask = buildTask();
  const records = buildRecordSet({ task: [deletedTask, buildTask()] });
  const changes = [createDeletion('task', deletedTask.id), createUpsert('task', buildTask())];
  const { storage, storeChanges } = await storeRecords(records);

  await storeChanges(...changes);

  expect((await storage.loadSnapshot()).records).toEqual(applyChanges(records, changes));
});

it('keeps the other rows of a bucket through two updates of a loaded snapshot', async () => {
  const tasks = Array.from({ length: 200 }, () => buildTask());
  const { storage } = await storeRecords(buildRecordSet({ task: tasks.slice(0, 40) }));

  await storeUpdates(
    storage,
    createTaskUpserts(tasks.slice(40, 120)),
    createTaskUpserts(tasks.slice(120)),
  );

  expect((await storage.loadSnapshot()).records.task.size).toBe(200);
});

it('keeps the other rows of a bucket whose table the previous update did not change', async () => {
  const tasks = Array.from({ length: 200 }, () => buildTask());
  const { storage } = await storeRecords(buildRecordSet({ task: tasks.slice(0, 100) }));

  await storeUpdates(
    storage,
    [createUpsert('gearItem', buildGearItem())],
    createTaskUpserts(tasks.slice(100)),
  );

  expect((await storage.loadSnapshot()).records.task.size).toBe(200);
});

it('spreads an entity over 64 keys', async () => {
  const tasks = Array.from({ length: 2_000 }, () => buildTask());

  const { keyValueStorage } = await storeRecords(buildRecordSet({ task: tasks }));

  const keys = await keyValueStorage.listKeys();
  expect(keys.filter((key) => key.includes('/task/'))).toHaveLength(64);
});

it('removes the buckets that an update replaced', async () => {
  const task = buildTask();
  const { keyValueStorage, storeChanges } = await storeRecords(buildRecordSet({ task: [task] }));

  await storeChanges(createUpsert('task', { ...task, title: 'Book the chipper' }));

  const keys = await keyValueStorage.listKeys();
  expect(keys.filter((key) => key.includes('/task/'))).toHaveLength(1);
});

it('stores the whole snapshot when storage is ahead of the previous one', async () => {
  const task = buildTask();
  const records = buildRecordSet({ task: [task] });
  const { storage, storeChanges } = await storeRecords(records);
  await storeChanges(createDeletion('task', task.id));

  await storeChanges();

  expect((await storage.loadSnapshot()).records).toEqual(records);
});

describe.each([0, 1, 2])('a kill after %i keys', (keyCount) => {
  // These ids fall in different buckets.
  const [oldFailure, newFailure, pass] = ['fail', 'fail', 'pass'].map((result, index) =>
    buildInspection({ id: `00000000-0000-4000-8000-00000000001${index}`, result }),
  );
  const records = buildRecordSet({ gearItem: [buildGearItem()], gearInspection: [oldFailure] });

  it('does not store a pass without the fail that the same pull brought', async () => {
    const { keyValueStorage, storage, storeChanges } = await storeRecords(records);
    keyValueStorage.failWritesAfter(keyCount);

    const update = storeChanges(
      createUpsert('gearInspection', { ...pass, resolvedFailureIds: [oldFailure.id] }),
      createUpsert('gearInspection', newFailure),
    );

    await expect(update).rejects.toThrow();
    expect(await storage.loadSnapshot()).toEqual({ records, checkpoint: buildCheckpoint(1) });
  });

  it('keeps the snapshot that a full download was replacing', async () => {
    const { keyValueStorage, storage } = await storeRecords(records);
    keyValueStorage.failWritesAfter(keyCount);

    const update = storage.replaceSnapshot({ records, checkpoint: buildCheckpoint(2) });

    await expect(update).rejects.toThrow();
    expect(await storage.loadSnapshot()).toEqual({ records, checkpoint: buildCheckpoint(1) });
  });
});
