import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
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
  const keyValueStorage = createFakeKeyValueStorage();
  const storage = createRecordStorage(keyValueStorage, { userId: 'user', teamId: 'team' });
  await storage.replaceSnapshot({ records, checkpoint: buildCheckpoint(1) });

  function storeChanges(...changes) {
    const snapshot = { records: applyChanges(records, changes), checkpoint: buildCheckpoint(2) };
    return storage.updateSnapshot(snapshot, records, changes);
  }
  return { keyValueStorage, storage, storeChanges };
}

it('loads what an update stored, tombstones included', async () => {
  const deletedTask = buildTask();
  const records = buildRecordSet({ task: [deletedTask, buildTask()] });
  const changes = [createDeletion('task', deletedTask.id), createUpsert('task', buildTask())];
  const { storage, storeChanges } = await storeRecords(records);

  await storeChanges(...changes);

  expect((await storage.loadSnapshot()).records).toEqual(applyChanges(records, changes));
});

it('spreads an entity over 64 keys', async () => {
  const tasks = Array.from({ length: 2_000 }, () => buildTask());

  const { keyValueStorage } = await storeRecords(buildRecordSet({ task: tasks }));

  const keys = await keyValueStorage.listKeys();
  expect(keys.filter((key) => key.includes('/task/'))).toHaveLength(64);
});

describe('when an update is interrupted after one key', () => {
  async function loadAfterInterruptedUpdate() {
    const { keyValueStorage, storage, storeChanges } = await storeRecords(buildRecordSet());
    keyValueStorage.failWritesAfter(1);
    const update = storeChanges(
      createUpsert('gearItem', buildGearItem()),
      createUpsert('gearInspection', buildInspection({ result: 'fail' })),
    );
    await expect(update).rejects.toThrow();
    return storage.loadSnapshot();
  }

  it('keeps the earlier cursor', async () => {
    const { checkpoint } = await loadAfterInterruptedUpdate();

    expect(checkpoint.cursor).toBe(1);
  });

  it('has stored the failed inspection before its gear item', async () => {
    const { records } = await loadAfterInterruptedUpdate();

    expect(records.gearInspection.size).toBe(1);
  });
});
