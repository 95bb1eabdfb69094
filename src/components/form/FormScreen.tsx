import { use, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACE } from '../../core/theme/metrics';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { goBack } from '../screen/goBack';
import { Screen } from '../screen/Screen';
import { useAnnouncement } from '../useAnnouncement';
import { FieldRegistryContext } from './fieldRegistry';
import { OwnerFormContext } from './ownerFormContext';
import { useAccessLossPostponement } from './useAccessLossPostponement';
import type { AppForm } from './useAppForm';
import { MarkSavedContext, useDiscardPrompt } from './useDiscardPrompt';
import { useFieldScrolling } from './useFieldScrolling';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: AppForm<Input, Output>;
  saveLabel: string;
  /** Receives valid values. Resolving with false keeps the form open with its input. */
  onSave: (values: Output) => Promise<boolean>;
  /** False when `onSave` sends a request, which needs the session. */
  isSavedLocally?: boolean;
  /** Leaves the form. It goes back by default. */
  onSaved?: () => void;
  headerActions?: ReactNode;
  /** Shown above the Save button, such as a running total. */
  footerContent?: ReactNode;
  children: ReactNode;
}

function RoleLossFooter(): ReactNode {
  const message = 'You’re no longer the owner, so this can’t be saved. Copy anything you need.';
  useAnnouncement(message);
  return (
    <>
      <Notice tone="warning" message={message} />
      <Button label="Close form" variant="outlined" onPress={goBack} />
    </>
  );
}

/** A modal form with a pinned Save, which scrolls to the first error and asks before discarding. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  isSavedLocally = true,
  onSaved = goBack,
  headerActions,
  footerContent,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const markSaved = useDiscardPrompt(isDirty);
  useAccessLossPostponement(isDirty && isSavedLocally);
  const isRoleLost = use(OwnerFormContext)?.isOwner === false;
  const [isLeaving, setIsLeaving] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { registry, fieldsRef, scrollToFirstError } = useFieldScrolling(scrollViewRef);

  async function saveValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    if (!(await onSave(values))) return;
    markSaved();
    setIsLeaving(true);
    onSaved();
  }

  const footer = isRoleLost ? (
    <RoleLossFooter />
  ) : (
    <>
      {footerContent}
      <Button
        label={saveLabel}
        isBusy={isSubmitting || isLeaving}
        onPress={() => form.handleSubmit(saveValues, scrollToFirstError)()}
      />
    </>
  );

  return (
    <MarkSavedContext value={markSaved}>
      <Screen variant="modal" {...{ title, headerActions, footer }} scrollViewRef={scrollViewRef}>
        <FieldRegistryContext value={registry}>
          <View ref={fieldsRef} collapsable={false} style={styles.fields}>
            {children}
          </View>
        </FieldRegistryContext>
      </Screen>
    </MarkSavedContext>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
