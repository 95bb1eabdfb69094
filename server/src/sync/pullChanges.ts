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

  // The extra row shows whether another page follows.
  const rows = await records.listChanges(teamId, since, MAX_PULL_RECORD_COUNT + 1);
  const page = rows.slice(0, MAX_PULL_RECORD_COUNT);
  const changes = page.map(({ change }) => change);
  return {
    changes: redactChanges(changes, role),
    cursor: page.at(-1)?.version ?? teamVersion,
    hasMore: rows.length > page.length,
    role,
    databaseEpoch,
  };
}
