import { buildClient, buildJob } from './recordBuilders';
import { signUpMember, signUpOwner } from './testAccounts';

/** Signs up an owner and a member whose team has the default client and a scheduled job. */
export async function signUpTeamWithJob(server) {
  const owner = await signUpOwner(server);
  const member = await signUpMember(server, owner);
  await owner.pushMutations(
    { type: 'saveClient', payload: buildClient() },
    { type: 'saveJob', payload: buildJob({ status: 'scheduled', quotedAmount: 860 }) },
  );
  return { owner, member };
}
