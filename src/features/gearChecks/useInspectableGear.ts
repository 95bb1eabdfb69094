import { useCurrentMember } from '../../sync/workspaceHooks';
import { listGearScopes, useGearEntries, type GearEntry, type GearScope } from '../gear';

/** Returns the gear that is not retired, and the scopes that hold any of it. */
export function useInspectableGear(): { entries: GearEntry[]; scopes: GearScope[] } {
  const memberId = useCurrentMember().id;
  const entries = useGearEntries().filter(({ status }) => status !== 'retired');
  const scopes = listGearScopes(entries, memberId);
  return { entries, scopes: scopes.filter((scope) => scope.entries.length > 0) };
}
