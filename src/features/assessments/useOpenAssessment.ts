import { router } from 'expo-router';

import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { listWhere } from '../../domain/recordSet';
import { findLatestRevision, getAssessmentId } from '../../domain/rules/assessmentRevisions';
import { useWorkspace } from '../../sync/workspaceHooks';

/** Returns a function that opens a job's latest revision, and starts the first one if needed. */
export function useOpenAssessment(): (jobId: string) => Promise<void> {
  const { teamStore } = useWorkspace();
  const enqueueMutations = useEnqueueMutations();

  return async (jobId) => {
    const revisions = listWhere(teamStore.getState().records.assessment, 'jobId', jobId);
    const latestRevision = findLatestRevision(revisions);
    if (latestRevision !== undefined) {
      router.navigate(`/assessments/${latestRevision.id}`);
    } else if (await enqueueMutations([{ type: 'startAssessment', payload: { jobId } }])) {
      router.navigate(`/assessments/${getAssessmentId(jobId, 1)}`);
    }
  };
}
