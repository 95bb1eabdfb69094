import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { useFormatter } from '../../components/useFormatter';
import { useTeam } from '../../sync/workspaceHooks';

/** `amount` is always null for a member, because the server redacts it. */
export function QuotedAmount({ amount }: { amount: number | null }): ReactNode {
  const { currency } = useTeam();
  const { formatShortMoney } = useFormatter();
  if (amount === null) return null;
  return (
    <AppText variant="rowTitle" isTabular>
      {formatShortMoney(amount, currency)}
    </AppText>
  );
}
