import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { FormIntro } from '../../components/form/FormIntro';
import { createFailureHandler, RequestFormScreen } from '../../components/form/requestForm';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toast';
import { useApiRequest } from '../../components/useApiRequest';
import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  verificationCodeSchema,
  type RedeemLinkResponse,
} from '../../domain/api/accountSchemas';

const codeFormSchema = v.object({
  verificationCode: v.message(verificationCodeSchema, 'Enter the six digits from the email'),
});

interface VerificationCodeFormProps {
  email: string;
  onRedeemed: (response: RedeemLinkResponse) => Promise<void>;
  onExpired: () => void;
}

export function VerificationCodeForm({
  email,
  onRedeemed,
  onExpired,
}: VerificationCodeFormProps): ReactNode {
  const form = useAppForm(codeFormSchema, { verificationCode: '' });
  const redeemRequest = useApiRequest();
  const resendRequest = useApiRequest();
  const showFailure = createFailureHandler(form, { invalid_verification_code: 'verificationCode' });

  const submitForm = form.handleSubmit(({ verificationCode }) =>
    redeemRequest.sendRequest((api) => api.redeemSignInLink({ email, verificationCode }), {
      onSuccess: onRedeemed,
      onFailure: (failure) =>
        failure.code === 'link_expired' ? onExpired() : showFailure(failure),
    }),
  );

  async function resendLink(): Promise<void> {
    await resendRequest.sendRequest((api) => api.requestSignInLink(email), {
      onSuccess: () => {
        form.reset();
        showToast('New email sent');
      },
    });
  }

  return (
    <RequestFormScreen
      title="Sign-in link"
      form={form}
      submitLabel="Sign in with code"
      onSubmit={submitForm}
    >
      <FormIntro
        title="Check your email"
        message={`We’ve sent a link to ${email}. Open it on this phone, or type the code from the same email.`}
      />
      <TextField
        control={form.control}
        name="verificationCode"
        label="Six-digit code"
        kind="integer"
        autoComplete="one-time-code"
        hint={`It works once, within ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Notice message="Nothing after a minute? Check the address above and your junk folder." />
      <Button
        label="Send a new email"
        variant="card"
        size="standard"
        glyph={Mail}
        isBusy={resendRequest.isPending}
        onPress={resendLink}
      />
    </RequestFormScreen>
  );
}
