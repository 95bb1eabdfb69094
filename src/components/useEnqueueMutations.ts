import type { Mutation } from '../domain/mutations/mutation';
import { useTeamState } from '../sync/workspaceHooks';
import { useWriteResult } from './useWriteResult';

/**
 * Returns the function through which screens save. It resolves with true once the mutations are
 * persisted, and with false after telling the user why none was.
 */
export function useEnqueueMutations(): (mutations: readonly Mutation[]) => Promise<boolean> {
  const enqueueMutations = useTeamState((state) => state.enqueueMutations);
  const awaitWrite = useWriteResult();
  return (mutations) => awaitWrite(enqueueMutations(mutations));
}
