import Trash from 'lucide-react-native/icons/trash';

import { useConfirmation } from '../../components/overlays/confirmation';
import { showToast } from '../../components/overlays/toast';
import { useApiRequest } from '../../components/useApiRequest';
import { useActiveSession, useSessionState } from '../../sync/sessionHooks';

interface AccountDeletion {
  isDeleting: boolean;
  /** Asks for confirmation first. `deletedTeamName` names a team that is deleted with the account. */
  deleteAccount: (deletedTeamName?: string) => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { session, workspace } = useActiveSession();
  const eraseAccountData = useSessionState((state) => state.eraseAccountData);
  const requestConfirmation = useConfirmation();
  const { isPending, sendRequest } = useApiRequest();

  async function deleteAccount(deletedTeamName?: string): Promise<void> {
    const teamClause = deletedTeamName ? `, with ${deletedTeamName} and all its records` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `The account for ${session.email} will be deleted${teamClause}. Anything unsent or under “Not saved” on this phone goes too. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      tone: 'danger',
      glyph: Trash,
    });
    if (!isConfirmed) return;

    const isDeleted = await sendRequest((api) => api.deleteAccount(session), {
      onSuccess: () => eraseAccountData(session.userId),
    });
    if (isDeleted) showToast('Your account has been deleted');
    // After `owner_has_members`, this pulls the member who joined since the last sync.
    else await workspace?.syncEngine.syncRecords();
  }

  return { isDeleting: isPending, deleteAccount };
}
