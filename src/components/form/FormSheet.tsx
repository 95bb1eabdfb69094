import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { SPACE } from '../../core/theme/metrics';
import { Button } from '../Button';
import { useConfirmation } from '../overlays/confirmation';
import { Sheet } from '../overlays/Sheet';
import { FieldRegistryContext } from './fieldRegistry';
import { useAccessLossPostponement } from './useAccessLossPostponement';
import type { AppForm } from './useAppForm';
import { DISCARD_CONFIRMATION, useDiscardPrompt } from './useDiscardPrompt';
import { useFieldScrolling } from './useFieldScrolling';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: AppForm<Input, Output>;
  saveLabel: string;
  saveVariant?: 'primary' | 'danger';
  /** Receives valid values. Returning true closes the sheet. */
  onSave: (values: Output) => boolean | Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

/** A form of a few fields over the current screen. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  saveVariant,
  onSave,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  // A notification tap can close the screen under the sheet.
  useDiscardPrompt(isDirty);
  useAccessLossPostponement(isDirty);
  const requestConfirmation = useConfirmation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { registry, fieldsRef, scrollToFirstError, scrollToFocusedField } =
    useFieldScrolling(scrollViewRef);

  async function saveValues(values: Output): Promise<void> {
    if (await onSave(values)) onClose();
  }

  async function dismissSheet(): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  const footer = (
    <Button
      label={saveLabel}
      variant={saveVariant}
      isBusy={isSubmitting}
      onPress={form.handleSubmit(saveValues, scrollToFirstError)}
    />
  );
  return (
    <Sheet
      title={title}
      onDismiss={dismissSheet}
      footer={footer}
      scrollViewRef={scrollViewRef}
      // The keyboard shrinks the scroll view, and iOS does not keep the focused input in view.
      onScrollViewLayout={scrollToFocusedField}
    >
      <FieldRegistryContext value={registry}>
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          {children}
        </View>
      </FieldRegistryContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.md } });
