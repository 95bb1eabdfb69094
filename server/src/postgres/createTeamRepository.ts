import { eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { TeamRepository } from '../teams/teamRepository';
import { mutationResults, teams } from './schema/syncTables';
import { teamDetails } from './schema/teamTables';

export function createTeamRepository(connection: NodePgDatabase): TeamRepository {
  const lockQuery = connection
    .select({ version: teams.version, invoiceCount: teams.invoiceCount })
    .from(teams)
    .where(eq(teams.id, sql.placeholder('teamId')))
    .for('no key update')
    .prepare('lock_team');

  return {
    async insertTeam(teamId, counters) {
      await connection.insert(teams).values({ id: teamId, ...counters });
    },
    async lockTeam(teamId) {
      const [counters] = await lockQuery.execute({ teamId });
      return counters;
    },
    async findTeamIdByInviteCode(inviteCode) {
      const [team] = await connection
        .select({ id: teamDetails.id })
        .from(teamDetails)
        .where(eq(teamDetails.inviteCode, inviteCode));
      return team?.id;
    },
    async deleteTeam(teamId) {
      await connection.delete(mutationResults).where(eq(mutationResults.teamId, teamId));
      await connection.delete(teams).where(eq(teams.id, teamId));
    },
  };
}
