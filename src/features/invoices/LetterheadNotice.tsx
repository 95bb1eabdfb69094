import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useTeam } from '../../sync/workspaceHooks';

/** Absent once the team has any business detail. */
export function LetterheadNotice(): ReactNode {
  const { address, phone, email, taxNumber, paymentDetails } = useTeam();
  if ([address, phone, email, taxNumber, paymentDetails].some(Boolean)) return null;
  return (
    <Notice
      message="Your PDFs show only your team’s name. Add your address and how to pay you."
      action={{
        label: 'Add business details',
        onPress: () => router.navigate('/business-edit'),
      }}
    />
  );
}
