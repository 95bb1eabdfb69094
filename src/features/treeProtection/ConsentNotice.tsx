import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useFormatter } from '../../components/useFormatter';
import type { Job } from '../../domain/records/job';
import { isOpenStatus } from '../../domain/rules/jobStatus';
import { useCurrentDate } from '../../stores/clockStore';
import { describeConsentProblem } from './consent';

/** Warns on an open job whose consent does not cover the current date. */
export function ConsentNotice({ job: { status, treeProtection } }: { job: Job }): ReactNode {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  if (treeProtection === null || !isOpenStatus(status)) return null;

  const dateRange = { startDate: currentDate, endDate: currentDate };
  const problem = describeConsentProblem(treeProtection, dateRange, formatter);
  if (problem === null) return null;
  return <Notice tone="warning" glyph={TreeDeciduous} message={`Protected trees. ${problem}`} />;
}
