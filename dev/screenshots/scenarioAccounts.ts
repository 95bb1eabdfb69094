import type { Session } from '../../src/domain/api/accountSchemas';
import { signUpTestLogin } from '../fixtures/seedClient';
import { seedEmptyTeam } from '../fixtures/seedEmptyTeam';
import { seedLongContentTeam } from '../fixtures/seedLongContentTeam';
import { seedSampleTeam, type SampleTeam } from '../fixtures/seedSampleTeam';
import type { Scenario } from './scenario';

const SEED_OPTIONS = { hasUniqueEmails: true };

/** Returns `sharedTeam` only for a scenario that cannot change it. */
export async function resolveTeam(scenario: Scenario, sharedTeam: SampleTeam): Promise<SampleTeam> {
  const { apiUrl } = sharedTeam;
  if (scenario.account === 'longContent') return seedLongContentTeam(apiUrl, SEED_OPTIONS);
  return scenario.prepare === undefined ? sharedTeam : seedSampleTeam(apiUrl, SEED_OPTIONS);
}

export async function resolveSession(
  { account }: Scenario,
  team: SampleTeam,
): Promise<Session | null> {
  switch (account) {
    case 'signedOut':
      return null;
    case 'noTeam':
      return signUpTestLogin(team.apiUrl, 'noTeam', SEED_OPTIONS);
    case 'emptyTeam':
      return seedEmptyTeam(team.apiUrl, SEED_OPTIONS);
    case 'longContent':
      return team.owner;
    default:
      return team[account];
  }
}
