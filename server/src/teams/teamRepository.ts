import type { Member } from '../../../src/domain/records/team';

export type Membership = Pick<Member, 'id' | 'teamId' | 'role'>;

export interface TeamCounters {
  /** The highest version of any record of the team. */
  version: number;
  /** How many invoice numbers have been allocated, including those of deleted invoices. */
  invoiceCount: number;
}

export interface TeamRepository {
  /** Creates a team without records. */
  insertTeam: (teamId: string, counters: TeamCounters) => Promise<void>;
  /** Locks the team until the transaction ends. */
  lockTeam: (teamId: string) => Promise<TeamCounters | undefined>;
  findTeamIdByInviteCode: (inviteCode: string) => Promise<string | undefined>;
  /** Also deletes the team's records, tombstones, mutation results and photos. */
  deleteTeam: (teamId: string) => Promise<void>;
}
