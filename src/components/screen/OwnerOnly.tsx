import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOwner } from '../../sync/workspaceHooks';

/** Wraps an owner's screen, which a member can reach only by a link or a change of role. */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsOwner() ? children : <Redirect href="/" />;
}
