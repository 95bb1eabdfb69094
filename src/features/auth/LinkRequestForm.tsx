import type { ReactNode } from 'react';

import { createFailureHandler, RequestFormScreen } from '../../components/form/requestForm';
import { useAppForm } from '../../components/form/useAppForm';
import { useApiRequest } from '../../components/useApiRequest';
import { linkRequestSchema } from '../../domain/api/accountSchemas';
import { EmailField } from './EmailField';

interface LinkRequestFormProps {
  title: string;
  submitLabel: string;
  initialEmail: string;
  onSent: (email: string) => void;
  /** Shown above the field. */
  children: ReactNode;
}

export function LinkRequestForm({
  initialEmail,
  onSent,
  children,
  ...screenProps
}: LinkRequestFormProps): ReactNode {
  const form = useAppForm(linkRequestSchema, { email: initialEmail });
  const { sendRequest } = useApiRequest();

  const submitForm = form.handleSubmit(({ email }) =>
    sendRequest((api) => api.requestSignInLink(email), {
      onSuccess: () => onSent(email),
      onFailure: createFailureHandler(form),
    }),
  );

  return (
    <RequestFormScreen {...screenProps} form={form} onSubmit={submitForm}>
      {children}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </RequestFormScreen>
  );
}
