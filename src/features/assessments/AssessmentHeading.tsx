import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactNode } from 'react';

import { IconText } from '../../components/IconText';
import { UnsentLabel } from '../../components/UnsentLabel';
import { joinDetails } from '../../core/text';
import type { Assessment } from '../../domain/records/assessment';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';

export function AssessmentHeading({ assessment }: { assessment: Assessment }): ReactNode {
  const { id, jobId, revision } = assessment;
  const job = useRecord('job', jobId);
  const revisions = useRecordsWhere('assessment', 'jobId', jobId);
  return (
    <>
      <IconText
        glyph={TreeDeciduous}
        text={joinDetails(revisions.length > 1 && `Revision ${revision}`, job?.title)}
      />
      <UnsentLabel recordId={id} />
    </>
  );
}
