import Trash from 'lucide-react-native/icons/trash';
import { use } from 'react';

import type { Mutation } from '../domain/mutations/mutation';
import { MarkSavedContext } from './form/useDiscardPrompt';
import { useConfirmation, type Confirmation } from './overlays/confirmation';
import { showToast } from './overlays/toast';
import { goBack } from './screen/goBack';
import { useEnqueueMutations } from './useEnqueueMutations';

export interface Deletion extends Pick<Confirmation, 'message' | 'alternative'> {
  /** In lower case, such as "job". */
  noun: string;
  mutation: Mutation;
}

/** Returns the delete flow of a record's screen: confirm, delete, leave the screen, toast. */
export function useDeleteRecord(): (deletion: Deletion) => Promise<void> {
  const requestConfirmation = useConfirmation();
  const enqueueMutations = useEnqueueMutations();
  const markSaved = use(MarkSavedContext);

  return async ({ noun, mutation, message, alternative }) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: `Delete ${noun}`,
      tone: 'danger',
      glyph: Trash,
      alternative,
    });
    if (!isConfirmed || !(await enqueueMutations([mutation]))) return;
    markSaved?.();
    goBack();
    showToast(`${noun.charAt(0).toUpperCase()}${noun.slice(1)} deleted`);
  };
}
