import { useEffect } from 'react';

import { useSessionState } from '../../sync/sessionHooks';

/**
 * Keeps a form with changes open when sync reports that the session or membership has ended. Every
 * mounted form then stays open, because saving a sheet can move its input to the form under it.
 */
export function useAccessLossPostponement(hasChanges: boolean): void {
  const registerOpenForm = useSessionState((state) => state.registerOpenForm);
  const isPostponing = useSessionState((state) => hasChanges || state.postponedAccessLoss !== null);
  useEffect(
    () => (isPostponing ? registerOpenForm() : undefined),
    [isPostponing, registerOpenForm],
  );
}
