import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { EmptyState, LoadingState } from '../EmptyState';
import { IconTile } from '../icons/IconTile';
import type { RequestFailure } from '../useApiRequest';
import { Screen, type ScreenProps } from './Screen';

interface PendingRequestScreenProps extends Pick<ScreenProps, 'title' | 'variant'> {
  pendingTitle: string;
  /** Null while the request is pending. */
  failure: RequestFailure | null;
  onRetry: () => void;
}

/** Replaces a screen until the request that it depends on succeeds. */
export function PendingRequestScreen({
  pendingTitle,
  failure,
  onRetry,
  ...screenProps
}: PendingRequestScreenProps): ReactNode {
  return (
    <Screen {...screenProps} footer={failure && <Button label="Try again" onPress={onRetry} />}>
      {failure ? (
        <EmptyState
          drawing={<IconTile glyph={CloudOff} tone="warning" size={64} />}
          title="That didn’t go through"
          message={failure.message}
        />
      ) : (
        <LoadingState title={pendingTitle} />
      )}
    </Screen>
  );
}
