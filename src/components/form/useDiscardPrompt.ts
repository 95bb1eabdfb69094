import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { createContext, use, useEffect, useRef } from 'react';

import { useConfirmation, type Confirmation } from '../overlays/confirmation';
import { OwnerFormContext } from './ownerFormContext';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you’ve entered here hasn’t been saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  tone: 'danger',
};

/** The result of the enclosing form's `useDiscardPrompt`, or null outside a form. */
export const MarkSavedContext = createContext<(() => void) | null>(null);

/** `OwnerOnly` unmounts its children without a navigation action for `usePreventRemove` to stop. */
function useDirtyFormRegistration(hasChanges: boolean): void {
  const addToDirtyFormCount = use(OwnerFormContext)?.addToDirtyFormCount;
  useEffect(() => {
    if (!hasChanges || addToDirtyFormCount === undefined) return undefined;
    addToDirtyFormCount(1);
    return () => addToDirtyFormCount(-1);
  }, [hasChanges, addToDirtyFormCount]);
}

/** Asks before the screen closes with changes. Call the returned function once they are saved. */
export function useDiscardPrompt(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);
  useDirtyFormRegistration(hasChanges);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isSavedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function markSaved(): void {
    isSavedRef.current = true;
  };
}
