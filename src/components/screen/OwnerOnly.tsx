import { Redirect } from 'expo-router';
import { useReducer, type ReactNode } from 'react';

import { useIsOwner } from '../../sync/workspaceHooks';
import { OwnerFormContext } from '../form/ownerFormContext';

/**
 * Wraps an owner's screen, which a member can reach only by a link or a change of role. It redirects
 * a member, unless that would discard what they typed as the owner.
 */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  const isOwner = useIsOwner();
  const [dirtyFormCount, addToDirtyFormCount] = useReducer(
    (count, increment: number) => count + increment,
    0,
  );
  if (!isOwner && dirtyFormCount === 0) return <Redirect href="/" />;
  return <OwnerFormContext value={{ isOwner, addToDirtyFormCount }}>{children}</OwnerFormContext>;
}
