import { createDeletion, createUpsert } from '../../src/domain/records/entities';
import { applyChanges, isDeleted } from '../../src/domain/recordSet';
import { buildJob, buildRecordSet } from '../helpers/recordBuilders';

describe('applyChanges', () => {
  const job = buildJob();
  const records = buildRecordSet({ job: [job] });
  const deletion = createDeletion('job', job.id);

  it('replaces a deleted record with a tombstone', () => {
    const result = applyChanges(records, [deletion]);

    expect(result.job.size).toBe(0);
    expect(isDeleted(result, 'job', job.id)).toBe(true);
  });

  it('removes the tombstone of a restored record', () => {
    expect(applyChanges(records, [deletion, createUpsert('job', job)])).toEqual(records);
  });

  it('does not modify the base records', () => {
    applyChanges(records, [deletion]);

    expect(records.job.get(job.id)).toBe(job);
  });

  it('keeps the identity of an unchanged table', () => {
    expect(applyChanges(records, [deletion]).member).toBe(records.member);
  });
});
