import { router } from 'expo-router';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useFormatter } from '../../components/useFormatter';
import type { Job } from '../../domain/records/job';
import { isOpenStatus } from '../../domain/rules/jobStatus';
import { useCurrentDate } from '../../stores/clockStore';
import { useIsOwner } from '../../sync/workspaceHooks';
import { describeConsentProblem } from './consent';

/** Warns on an open job whose consent does not cover the current date. */
export function ConsentNotice({ job: { id, status, treeProtection } }: { job: Job }): ReactNode {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const isOwner = useIsOwner();
  if (treeProtection === null || !isOpenStatus(status)) return null;

  const dateRange = { startDate: currentDate, endDate: currentDate };
  const problem = describeConsentProblem(treeProtection, dateRange, formatter);
  if (problem === null) return null;

  const action = {
    label: 'Update consent',
    onPress: () => router.navigate({ pathname: '/tree-protection', params: { jobId: id } }),
  };
  return (
    <Notice
      tone="warning"
      glyph={TreeDeciduous}
      message={`Protected trees. ${problem}`}
      action={isOwner && action}
    />
  );
}
