import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { FormIntro } from '../../components/form/FormIntro';
import { PasswordField } from '../../components/form/PasswordField';
import { createFailureHandler, RequestFormScreen } from '../../components/form/requestForm';
import { useAppForm } from '../../components/form/useAppForm';
import { useApiRequest } from '../../components/useApiRequest';
import { signUpRequestSchema } from '../../domain/api/accountSchemas';
import { useSessionState } from '../../sync/sessionHooks';
import { DisplayNameField, displayNameFormSchema } from '../account';
import { EmailField } from './EmailField';

const signUpFormSchema = v.object({
  ...signUpRequestSchema.entries,
  displayName: displayNameFormSchema,
});

export function SignUpScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const startSession = useSessionState((state) => state.startSession);
  const form = useAppForm(signUpFormSchema, { displayName: '', email, password: '' });
  const { sendRequest } = useApiRequest();

  const submitForm = form.handleSubmit((values) =>
    sendRequest((api) => api.signUp(values), {
      onSuccess: startSession,
      onFailure: createFailureHandler(form, { email_taken: 'email' }),
    }),
  );

  return (
    <RequestFormScreen
      title="Create an account"
      form={form}
      submitLabel="Create account"
      onSubmit={submitForm}
    >
      <FormIntro
        title="Welcome to Throwline"
        message="Next, you’ll start your own team or join one with an invite code."
      />
      <DisplayNameField control={form.control} name="displayName" />
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
    </RequestFormScreen>
  );
}
