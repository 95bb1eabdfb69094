import { usePathname } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';

import { useRequiredContext } from '../../core/useRequiredContext';
import { Button } from '../Button';
import type { Glyph } from '../icons/Icon';
import { Dialog } from './Dialog';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a message with one button. */
  cancelLabel?: string | null;
  tone?: 'ok' | 'warning' | 'danger';
  glyph?: Glyph;
  /** A third button, which also cancels. */
  alternative?: { label: string; onPress: () => void };
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type OpenConfirmation = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/**
 * Returns a function that shows a dialog and resolves with whether the user confirmed. Another
 * request or a change of screen closes the dialog, which resolves with false.
 */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

function ConfirmationDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'warning',
  glyph = TriangleAlert,
  alternative,
  onAnswer,
  ...texts
}: OpenConfirmation): ReactNode {
  function chooseAlternative(): void {
    onAnswer(false);
    alternative?.onPress();
  }

  return (
    <Dialog {...texts} glyph={glyph} tone={tone} onDismiss={() => onAnswer(false)}>
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      {alternative && (
        <Button label={alternative.label} variant="outlined" onPress={chooseAlternative} />
      )}
      {cancelLabel !== null && (
        <Button
          label={cancelLabel}
          variant="tonal"
          size="standard"
          onPress={() => onAnswer(false)}
        />
      )}
    </Dialog>
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [openConfirmation, setOpenConfirmation] = useState<OpenConfirmation | null>(null);
  const answerLatestRef = useRef<OpenConfirmation['onAnswer']>(null);
  const pathname = usePathname();

  // A notification tap can open another screen while a question is open.
  useEffect(() => () => answerLatestRef.current?.(false), [pathname]);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    answerLatestRef.current?.(false);
    return new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean): void {
        setOpenConfirmation(null);
        resolve(isConfirmed);
      }
      answerLatestRef.current = onAnswer;
      setOpenConfirmation({ ...confirmation, onAnswer });
    });
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {openConfirmation && <ConfirmationDialog {...openConfirmation} />}
    </ConfirmationContext>
  );
}
