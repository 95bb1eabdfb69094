import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/overlays/confirmation';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { sortByRisk } from '../../core/hazards';
import type { Hazard } from '../../domain/records/assessment';
import { isMissingControls } from '../../domain/rules/riskScore';
import { useServices } from '../../services/servicesContext';
import { useCurrentMember, useRecordsWhere } from '../../sync/workspaceHooks';
import { openHazardForm } from './openHazardForm';
import { createSignMutation, describeMissingControls, summarizeSignOff } from './signOff';
import type { AssessmentEditor } from './useAssessmentEditor';

interface SignOffButtonProps {
  editor: AssessmentEditor;
  hazards: Hazard[];
}

/** Signs what was on screen at the tap, whatever syncs while the summary is open. */
export function SignOffButton({
  editor: { draft, flushEdits },
  hazards,
}: SignOffButtonProps): ReactNode {
  const { clock, haptics } = useServices();
  const { displayName } = useCurrentMember();
  const openReports = useRecordsWhere('hazardReport', 'jobId', draft.jobId);
  const requestConfirmation = useConfirmation();
  const enqueueMutations = useEnqueueMutations();

  async function rejectSignOff(hazard: Hazard, otherCount: number): Promise<void> {
    haptics.playWarning();
    const isConfirmed = await requestConfirmation({
      title: 'You can’t sign off yet',
      message: describeMissingControls(hazard, otherCount),
      confirmLabel: 'Add controls',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) openHazardForm({ assessmentId: draft.id, id: hazard.id });
  }

  async function signDraft(): Promise<void> {
    if (!(await flushEdits())) return;
    const isConfirmed = await requestConfirmation({
      title: `Sign off as ${displayName}?`,
      ...summarizeSignOff(draft, hazards, openReports.length),
      confirmLabel: 'Sign and lock',
      cancelLabel: 'Keep editing',
      glyph: PenLine,
    });
    if (!isConfirmed) return;
    const mutation = createSignMutation(draft, hazards, clock.getCurrentTime().toISOString());
    if (await enqueueMutations([mutation])) haptics.playSuccess();
  }

  function startSignOff(): Promise<void> {
    const [blockingHazard, ...otherHazards] = sortByRisk(hazards).filter(isMissingControls);
    return blockingHazard ? rejectSignOff(blockingHazard, otherHazards.length) : signDraft();
  }

  return <Button label="Sign off" glyph={PenLine} onPress={startSignOff} />;
}
