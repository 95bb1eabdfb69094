import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../core/theme/metrics';
import type { Assessment } from '../../domain/records/assessment';
import { useRecord, useTable } from '../../sync/workspaceHooks';
import { EMERGENCY_LABELS } from './emergencyLabels';
import type { DraftEdits } from './draftEditStore';
import {
  findEmergencySuggestion,
  selectMissingDetails,
  type EmergencySuggestion,
} from './emergencySuggestion';

function useEmergencySuggestion(jobId: string): EmergencySuggestion | null {
  const assessment = useTable('assessment');
  const job = useTable('job');
  const member = useTable('member');
  return findEmergencySuggestion({ assessment, job, member }, jobId);
}

interface EmergencySuggestionCardProps {
  draft: Assessment;
  onAccept: (details: DraftEdits) => void;
}

/** Shows earlier emergency details in full, for the fields that `draft` leaves blank. */
export function EmergencySuggestionCard({
  draft,
  onAccept,
}: EmergencySuggestionCardProps): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  const suggestion = useEmergencySuggestion(draft.jobId);
  const details = selectMissingDetails(suggestion?.details ?? {}, draft);
  const { emergencyPlan, hospital, rescueClimberId } = details;
  const sourceJob = useRecord('job', suggestion?.sourceJobId);
  const climber = useRecord('member', rescueClimberId);
  if (suggestion === null || isDismissed || Object.keys(details).length === 0) return null;

  function acceptSuggestion(): void {
    setIsDismissed(true);
    onAccept(details);
  }

  return (
    <RowGroup>
      <ListRow
        title={suggestion.isSameSite ? 'Last time at this site' : 'Your team’s last plan'}
        subtitle={sourceJob?.title}
        leading={<IconTile glyph={Copy} />}
      />
      {emergencyPlan !== undefined && (
        <DetailRow label={EMERGENCY_LABELS.emergencyPlan} value={emergencyPlan} />
      )}
      {hospital !== undefined && <DetailRow label={EMERGENCY_LABELS.hospital} value={hospital} />}
      {climber && (
        <DetailRow label={EMERGENCY_LABELS.rescueClimberId} value={climber.displayName} />
      )}
      <View style={styles.buttons}>
        <Columns minColumnWidth={150}>
          <Button
            label="Use these details"
            variant="tonal"
            size="standard"
            onPress={acceptSuggestion}
          />
          <Button
            label="No thanks"
            variant="text"
            size="standard"
            onPress={() => setIsDismissed(true)}
          />
        </Columns>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { padding: SPACE.md } });
