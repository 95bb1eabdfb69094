import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/icons/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useEmailVerification } from './useEmailVerification';

const PROMPT_TITLE = 'Your earlier work is on this phone';
const ACTION_LABEL = 'Confirm my email';

function formatPromptMessage(email: string): string {
  return `It’s from your old account. To see it, confirm your email with a code that we’ll send to ${email}.`;
}

export function FormerAccountNotice(): ReactNode {
  const { email, isPending, requestLink } = useEmailVerification();
  return (
    <Notice
      tone="warning"
      glyph={Mail}
      title={PROMPT_TITLE}
      message={formatPromptMessage(email)}
      action={{ label: isPending ? 'Sending…' : ACTION_LABEL, onPress: requestLink }}
    />
  );
}

/** Replaces `FormerAccountNotice` on a screen that has no other content. */
export function FormerAccountScreen({ title }: { title: string }): ReactNode {
  const { email, isPending, requestLink } = useEmailVerification();
  const footer = <Button label={ACTION_LABEL} isBusy={isPending} onPress={requestLink} />;
  return (
    <Screen title={title} hasUnsavedWorkBar={false} footer={footer}>
      <EmptyState
        drawing={<IconTile glyph={Mail} tone="warning" size={64} />}
        title={PROMPT_TITLE}
        message={formatPromptMessage(email)}
      />
    </Screen>
  );
}
