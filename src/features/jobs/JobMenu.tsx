import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import type { Job } from '../../domain/records/job';
import { listWhere } from '../../domain/recordSet';
import { findLatestSignedRevision } from '../../domain/rules/assessmentRevisions';
import { useWorkspace } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { describeJobDeletion } from './describeJobDeletion';

export function JobMenu({ job }: { job: Job }): ReactNode {
  const { id } = job;
  const { teamStore } = useWorkspace();
  const { shareAssessmentPdf } = useExports();
  const deleteRecord = useDeleteRecord();

  function deleteJob(): Promise<void> {
    const { records } = teamStore.getState();
    const signedRevision = findLatestSignedRevision(listWhere(records.assessment, 'jobId', id));
    return deleteRecord({
      noun: 'job',
      message: describeJobDeletion(records, job),
      mutation: { type: 'deleteJob', payload: { id } },
      alternative: signedRevision && {
        label: 'Save assessment PDF first',
        onPress: () => shareAssessmentPdf(signedRevision.id),
      },
    });
  }

  return (
    <OverflowMenu
      title={job.title}
      actions={[
        {
          label: 'Edit job',
          glyph: Pencil,
          onPress: () => router.navigate({ pathname: '/job-edit', params: { id } }),
        },
        { label: 'Delete job', glyph: Trash, isDestructive: true, onPress: deleteJob },
      ]}
    />
  );
}
