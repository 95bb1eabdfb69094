import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { StepBar } from '../../components/progressBars';
import { JOB_STATUS_LABELS } from '../../core/labels';
import { SPACE } from '../../core/theme/metrics';
import type { Job, JobStatus } from '../../domain/records/job';
import { JOB_STATUS_SEQUENCE, listStatusTransitions } from '../../domain/rules/jobStatus';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { useStatusChange } from './useStatusChange';

function describeTransition(from: JobStatus, to: JobStatus): Omit<SheetAction, 'onPress'> {
  if (to === 'cancelled') return { label: 'Cancel job', glyph: CircleX, isDestructive: true };
  if (from === 'completed') return { label: 'Reopen job', glyph: RotateCcw };
  return { label: `Move to ${JOB_STATUS_LABELS[to]}`, glyph: ArrowRight };
}

export function JobStatusCard({ job }: { job: Job }): ReactNode {
  const { role } = useCurrentMember();
  const { changeStatus } = useStatusChange(job);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = listStatusTransitions(job.status, role).map((status) => ({
    ...describeTransition(job.status, status),
    onPress: () => changeStatus(status),
  }));

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="rowTitle" aria-live="polite" style={styles.status}>
          {JOB_STATUS_LABELS[job.status]}
        </AppText>
        {actions.length > 0 && (
          <Button
            label="Change status"
            variant="text"
            size="standard"
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        )}
      </View>
      {job.status === 'cancelled' ? (
        <AppText variant="secondary">If the work comes back, it starts as a new job.</AppText>
      ) : (
        <StepBar
          stepCount={JOB_STATUS_SEQUENCE.length}
          completedCount={JOB_STATUS_SEQUENCE.indexOf(job.status) + 1}
        />
      )}
      {isSheetOpen && (
        <ActionSheet
          title="Change status"
          actions={actions}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  status: { flex: 1 },
  // The touch target extends into the card's padding.
  button: { flexShrink: 1, margin: -SPACE.md },
});
