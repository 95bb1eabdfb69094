import { useState, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACE } from '../../core/theme/metrics';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../screen/Screen';
import { useAnnouncement } from '../useAnnouncement';
import type { RequestFailure } from '../useApiRequest';
import { createFieldRegistry, FieldRegistryContext } from './fieldRegistry';
import type { AppForm } from './useAppForm';

// The parts of a form that submits an API request instead of a mutation.

/** Returns an `onFailure` that sets the error on the code's field, or else on the whole form. */
export function createFailureHandler<Input extends FieldValues, Output>(
  form: AppForm<Input, Output>,
  fieldByErrorCode: Record<string, FieldPath<Input>> = {},
): (failure: RequestFailure) => void {
  return ({ code, message }) => {
    Keyboard.dismiss();
    form.setError(fieldByErrorCode[code] ?? 'root', { message });
  };
}

export function FormErrorNotice<Input extends FieldValues, Output>({
  control,
}: Pick<AppForm<Input, Output>, 'control'>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  useAnnouncement(message);
  return message === undefined ? null : <Notice tone="danger" message={message} />;
}

/** Spaces its fields, and makes each one's return key focus the next. */
export function FieldGroup({ children }: { children: ReactNode }): ReactNode {
  const [registry] = useState(createFieldRegistry);
  return (
    <FieldRegistryContext value={registry}>
      <View style={styles.fields}>{children}</View>
    </FieldRegistryContext>
  );
}

interface RequestFormScreenProps<Input extends FieldValues, Output> extends ScreenProps {
  form: AppForm<Input, Output>;
  submitLabel: string;
  onSubmit: () => void;
}

/** Unlike `FormScreen`, it is not modal and does not close itself. */
export function RequestFormScreen<Input extends FieldValues, Output>({
  form: { control },
  submitLabel,
  onSubmit,
  children,
  ...screenProps
}: RequestFormScreenProps<Input, Output>): ReactNode {
  const { isSubmitting } = useFormState({ control });

  function submitForm(): void {
    Keyboard.dismiss();
    onSubmit();
  }

  const footer = (
    <>
      <FormErrorNotice control={control} />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <FieldGroup>{children}</FieldGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
