import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormIntro } from '../../components/form/FormIntro';
import { LinkRequestForm } from './LinkRequestForm';

function openCodeForm(email: string): void {
  router.replace({ pathname: '/sign-in-link', params: { email, purpose: 'reset' } });
}

export function ForgotPasswordScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <LinkRequestForm
      title="Forgot password"
      submitLabel="Email me a link"
      initialEmail={email}
      onSent={openCodeForm}
    >
      <FormIntro
        title="Get back in by email"
        message="We’ll send you a link that signs you in. Then you can choose a new password."
      />
    </LinkRequestForm>
  );
}
