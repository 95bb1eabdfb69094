import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/screen/Screen';
import { useSessionState } from '../sync/sessionHooks';

const TEXTS_BY_PROBLEM = {
  failed: {
    title: 'Can’t open your work',
    message:
      'Throwline couldn’t use this phone’s storage. Nothing has been deleted. Free up some space or restart the phone, then try again.',
  },
  newer_format: {
    title: 'Update Throwline',
    message:
      'The work on this phone was saved by a newer version. Install the latest update to open it. Don’t uninstall: that would delete unsent changes.',
  },
};

interface StorageProblemScreenProps {
  problem: keyof typeof TEXTS_BY_PROBLEM;
}

export function StorageProblemScreen({ problem }: StorageProblemScreenProps): ReactNode {
  const restoreSession = useSessionState((state) => state.restoreSession);
  const footer = problem === 'failed' && <Button label="Try again" onPress={restoreSession} />;
  return (
    <Screen title={null} footer={footer}>
      <EmptyState {...TEXTS_BY_PROBLEM[problem]} />
    </Screen>
  );
}
