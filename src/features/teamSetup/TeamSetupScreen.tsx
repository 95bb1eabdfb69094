import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { createFailureHandler, RequestFormScreen } from '../../components/form/requestForm';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { useApiRequest } from '../../components/useApiRequest';
import type { UnsavedEntry } from '../../stores/unsavedWorkStore';
import { useActiveSession, useSessionState, useUnsavedWork } from '../../sync/sessionHooks';
import { DisplayNameField, useAccount } from '../account';
import { FormerAccountNotice } from '../auth';
import { AccountActions } from './AccountActions';
import { CurrencyField, TaxRateField } from './teamFormFields';
import { useTeamSetupForm } from './useTeamSetupForm';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create a team' },
  { value: 'join', label: 'Join a team' },
];

const TEXTS_BY_MODE = {
  create: { submitLabel: 'Create team', hint: 'You’ll be its owner. A team of one is fine.' },
  join: { submitLabel: 'Join team', hint: 'You’ll see the team’s jobs, tasks and gear.' },
};

function RemovalNotice(): ReactNode {
  const hasUnsavedWork = useUnsavedWork((state) => state.entries.length > 0);
  return (
    <Notice
      tone="warning"
      title="You’re no longer in your team"
      message="You can’t open its jobs and gear any more. To go back, ask the owner for a new invite code."
      action={
        hasUnsavedWork && {
          label: 'See what wasn’t saved',
          onPress: () => router.navigate('/not-saved'),
        }
      }
    />
  );
}

function isLostTeamEntry({ content }: UnsavedEntry): boolean {
  return content.kind === 'record' && content.change.entity === 'team';
}

function ServerRestoreNotice(): ReactNode {
  return (
    <Notice
      title="The server was restored from a backup"
      message="Join your team again with the owner’s invite code, or create it again if it was yours. This phone has kept a copy of the work."
    />
  );
}

export function TeamSetupScreen(): ReactNode {
  const { session, hasFormerAccountWork } = useActiveSession();
  const setTeamId = useSessionState((state) => state.setTeamId);
  const isRemoved = useSessionState((state) => state.accessLoss?.reason === 'not_a_member');
  const isTeamLost = useUnsavedWork((state) => state.entries.some(isLostTeamEntry));
  const { account, failure, reloadAccount } = useAccount();
  const { sendRequest } = useApiRequest();
  // When the account fails to load, it is unknown whether it has a name.
  const isNameRequired = failure !== null || account?.displayName === null;
  const form = useTeamSetupForm(isTeamLost ? 'join' : 'create', isNameRequired);
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  const { submitLabel, hint } = TEXTS_BY_MODE[mode];

  // The user may have created or joined a team on another phone.
  useEffect(() => {
    if (account?.teamId) void setTeamId(account.teamId);
  }, [account, setTeamId]);

  const submitForm = form.handleSubmit((values) =>
    sendRequest(
      (api) =>
        values.mode === 'create' ? api.createTeam(session, values) : api.joinTeam(session, values),
      {
        onSuccess: ({ team }) => setTeamId(team.id),
        onFailure: createFailureHandler(form, { invalid_invite_code: 'inviteCode' }),
      },
    ),
  );

  return (
    <RequestFormScreen
      title="Set up your team"
      variant="root"
      hasUnsavedWorkBar={!isRemoved}
      form={form}
      submitLabel={submitLabel}
      onSubmit={submitForm}
    >
      {isRemoved ? <RemovalNotice /> : isTeamLost && <ServerRestoreNotice />}
      {hasFormerAccountWork && <FormerAccountNotice />}
      {failure && (
        <Notice
          tone="warning"
          message={failure.message}
          action={{ label: 'Try again', onPress: reloadAccount }}
        />
      )}
      <ChoiceField
        control={control}
        name="mode"
        label="How do you want to start?"
        options={MODE_OPTIONS}
        hint={hint}
      />
      {isNameRequired && <DisplayNameField control={control} name="displayName" />}
      {mode === 'create' && (
        <>
          <TextField
            control={control}
            name="name"
            label="Team name"
            kind="name"
            placeholder="Your business or crew"
          />
          <CurrencyField control={control} name="currency" />
          <TaxRateField control={control} name="taxRatePct" />
        </>
      )}
      {mode === 'join' && (
        <TextField
          control={control}
          name="inviteCode"
          label="Invite code"
          kind="code"
          hint="The owner finds it in Team & settings."
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <AccountActions />
    </RequestFormScreen>
  );
}
