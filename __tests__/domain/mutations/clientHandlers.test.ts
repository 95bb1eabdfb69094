import { buildInvoice, buildJob, CLIENT_ID } from '../../helpers/recordBuilders';
import { createTeamState } from './teamState';

describe('deleteClient', () => {
  it.each([
    ['a job', { job: [buildJob()] }],
    ['an invoice', { job: [], invoice: [buildInvoice({ jobId: null })] }],
  ])('rejects a client with %s', (_description, records) => {
    expect(createTeamState(records).getErrorCode('deleteClient', { id: CLIENT_ID })).toBe(
      'client_in_use',
    );
  });
});
