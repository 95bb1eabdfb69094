import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { showToast } from '../../components/overlays/toast';
import { useApiRequest } from '../../components/useApiRequest';
import { formatCount } from '../../core/text';
import type { Member } from '../../domain/records/team';
import type { ApiClient, Credentials } from '../../services/api/apiClient';
import type { ApiResult } from '../../services/api/apiResult';
import { useActiveSession, useSessionState } from '../../sync/sessionHooks';
import { useCurrentMember, useUnsentChangeCount, useWorkspace } from '../../sync/workspaceHooks';

interface TeamActionOptions {
  confirmation: Confirmation;
  callApi: (apiClient: ApiClient, credentials: Credentials) => Promise<ApiResult<unknown>>;
  successMessage: string;
  /** Defaults to a sync, so that the screen shows the result. */
  applyResult?: () => Promise<void>;
}

/** The props of the `Button` or `SettingsRow` that runs the action. */
interface TeamAction {
  isBusy: boolean;
  onPress: () => Promise<void>;
}

function useTeamAction({
  confirmation,
  callApi,
  successMessage,
  applyResult,
}: TeamActionOptions): TeamAction {
  const { session } = useActiveSession();
  const { syncEngine, teamStore } = useWorkspace();
  const requestConfirmation = useConfirmation();
  const { isPending, sendRequest } = useApiRequest();

  // Queued mutations go first, while the user still has the role that they require.
  async function pushQueueAndCallApi(apiClient: ApiClient): Promise<ApiResult<unknown>> {
    if (teamStore.getState().mutationQueue.length > 0) await syncEngine.syncRecords();
    return callApi(apiClient, session);
  }

  async function runAction(): Promise<void> {
    if (!(await requestConfirmation(confirmation))) return;
    const onSuccess = applyResult ?? syncEngine.syncRecords;
    if (await sendRequest(pushQueueAndCallApi, { onSuccess })) showToast(successMessage);
  }

  return { isBusy: isPending, onPress: runAction };
}

/** Returns a leading paragraph for a confirmation, or '' when nothing is unsent. */
function useUnsentWorkWarning(): string {
  const unsentCount = useUnsentChangeCount();
  if (unsentCount === 0) return '';
  return `This phone has ${formatCount(unsentCount, 'unsent change')}. Anything that can’t be sent will move to “Not saved”.\n\n`;
}

export function useInviteCodeReplacement(): TeamAction {
  return useTeamAction({
    confirmation: {
      title: 'Replace the invite code?',
      message:
        'The current code will stop working. People who have already joined stay in the team.',
      confirmLabel: 'Get a new code',
      glyph: RefreshCw,
    },
    callApi: (api, session) => api.replaceInviteCode(session),
    successMessage: 'Invite code replaced',
  });
}

export function useMemberRemoval({ id, displayName }: Member): TeamAction {
  return useTeamAction({
    confirmation: {
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once. Their tasks and gear become unassigned, they drop off future appointments, and the invite code is replaced. Signed records keep their name.',
      confirmLabel: 'Remove member',
      tone: 'danger',
      glyph: UserMinus,
    },
    callApi: (api, session) => api.removeMember(session, id),
    successMessage: 'Member removed',
  });
}

export function useOwnershipTransfer({ id, displayName }: Member): TeamAction {
  const warning = useUnsentWorkWarning();
  return useTeamAction({
    confirmation: {
      title: `Make ${displayName} the owner?`,
      message: `${warning}You’ll become a member, who can’t edit jobs or see prices and invoices. Only the new owner can hand the team back.`,
      confirmLabel: 'Hand over',
      glyph: Crown,
    },
    callApi: (api, session) => api.transferOwnership(session, id),
    successMessage: 'Team handed over',
  });
}

export function useTeamDeparture(): TeamAction {
  const warning = useUnsentWorkWarning();
  const { id } = useCurrentMember();
  const setTeamId = useSessionState((state) => state.setTeamId);
  const { photoStore, syncEngine } = useWorkspace();

  async function uploadPhotosAndLeave(
    api: ApiClient,
    session: Credentials,
  ): Promise<ApiResult<unknown>> {
    if (photoStore.getState().pendingUploadIds.size > 0) await syncEngine.syncPhotos();
    return api.removeMember(session, id);
  }

  return useTeamAction({
    confirmation: {
      title: 'Leave this team?',
      message: `${warning}The team’s records will be removed from this phone and your tasks unassigned. To go back, you’ll need a new invite code.`,
      confirmLabel: 'Leave team',
      tone: 'danger',
      glyph: DoorOpen,
    },
    callApi: uploadPhotosAndLeave,
    successMessage: 'You’ve left the team',
    applyResult: () => setTeamId(null),
  });
}
