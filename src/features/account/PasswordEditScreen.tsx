import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { FormIntro } from '../../components/form/FormIntro';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { createFailureHandler, FormErrorNotice } from '../../components/form/requestForm';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toast';
import { goBack } from '../../components/screen/goBack';
import { PendingRequestScreen } from '../../components/screen/PendingRequestScreen';
import { useApiRequest, type RequestFailure } from '../../components/useApiRequest';
import { newPasswordSchema, type SetPasswordRequest } from '../../domain/api/accountSchemas';
import { useActiveSession } from '../../sync/sessionHooks';
import { useAccount } from './useAccount';

/** Why the screen opened after a link sign-in. */
type PromptReason = 'cleared' | 'reset';

function createPasswordFormSchema(
  isCurrentPasswordRequired: boolean,
): v.GenericSchema<{ currentPassword: string; password: string }> {
  return v.object({
    currentPassword: isCurrentPasswordRequired
      ? v.pipe(v.string(), v.nonEmpty('Enter your current password'))
      : v.string(),
    password: newPasswordSchema,
  });
}

export function PasswordEditScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: PromptReason }>();
  const { session } = useActiveSession();
  const { account, failure, reloadAccount } = useAccount();
  const { sendRequest } = useApiRequest();
  const isCurrentPasswordRequired = account?.isCurrentPasswordRequired ?? reason === undefined;
  const form = useAppForm(createPasswordFormSchema(isCurrentPasswordRequired), {
    currentPassword: '',
    password: '',
  });
  const title = isCurrentPasswordRequired ? 'Change password' : 'Set a password';

  function handleFailure(saveFailure: RequestFailure): void {
    // The reset window of a link sign-in can close while the form is open.
    if (saveFailure.code === 'wrong_password' && !isCurrentPasswordRequired) reloadAccount();
    createFailureHandler(form, { wrong_password: 'currentPassword' })(saveFailure);
  }

  function savePassword(values: SetPasswordRequest): Promise<boolean> {
    return sendRequest((api) => api.setPassword(session, values), {
      onSuccess: () => showToast('Password saved'),
      onFailure: handleFailure,
    });
  }

  // A link sign-in needs no current password, so its notice does not wait for `account`.
  if (account === null && reason === undefined) {
    return (
      <PendingRequestScreen
        title={title}
        variant="modal"
        pendingTitle="Checking your account"
        failure={failure}
        onRetry={reloadAccount}
      />
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save password"
      onSave={savePassword}
      isSavedLocally={false}
      footerContent={<FormErrorNotice control={form.control} />}
    >
      {reason === 'cleared' && (
        <FormIntro
          title="Your old password has been cleared"
          message="You’re signed in. Your first sign-in by email clears the password and signs out other phones, in case someone else registered your address."
        />
      )}
      {reason === 'reset' && (
        <FormIntro title="You’re signed in" message="Choose a new password for next time." />
      )}
      {isCurrentPasswordRequired && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out and tap “Forgot password?”"
        />
      )}
      <PasswordField control={form.control} name="password" label="New password" isNew />
      {reason !== 'cleared' && (
        <Notice message="A new password signs you out on any other phones." />
      )}
      {reason && (
        <Button
          label="Not now, I’ll use email links"
          variant="card"
          size="standard"
          onPress={goBack}
        />
      )}
    </FormScreen>
  );
}
