import type { PullResponse } from '../../../src/domain/api/syncSchemas';
import { MAX_PULL_RECORD_COUNT } from '../../../src/domain/limits';
import type { Caller } from '../auth/authRepositories';
import type { Repositories } from '../database';
import type { Membership } from '../teams/teamRepository';
import { redactChanges } from './redaction';

export async function pullChanges(
  { records }: Repositories,
  { teamVersion, databaseEpoch }: Caller,
  { teamId, role }: Membership,
  since: number,
): Promise<PullResponse> {
  if (since >= teamVersion) {
    return { changes: [], cursor: teamVersion, hasMore: false, role, databaseEpoch };
  }

  const page = await records.listChanges(teamId, since, MAX_PULL_RECORD_COUNT);
  return { ...page, changes: redactChanges(page.changes, role), role, databaseEpoch };
}
