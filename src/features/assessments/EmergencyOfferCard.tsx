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
import { DETAIL_LABELS } from './detailLabels';
import type { DraftEdits } from './draftEditStore';
import { findEmergencyOffer, selectMissingDetails, type EmergencyOffer } from './emergencyOffer';

function useEmergencyOffer(jobId: string): EmergencyOffer | null {
  const assessment = useTable('assessment');
  const job = useTable('job');
  const member = useTable('member');
  return findEmergencyOffer({ assessment, job, member }, jobId);
}

interface EmergencyOfferCardProps {
  draft: Assessment;
  onAccept: (details: DraftEdits) => void;
}

/** Shows earlier emergency details in full, for the fields that `draft` leaves blank. */
export function EmergencyOfferCard({ draft, onAccept }: EmergencyOfferCardProps): ReactNode {
  const [isAnswered, setIsAnswered] = useState(false);
  const offer = useEmergencyOffer(draft.jobId);
  const details = selectMissingDetails(offer?.details ?? {}, draft);
  const { emergencyPlan, hospital, rescueClimberId } = details;
  const sourceJob = useRecord('job', offer?.sourceJobId);
  const climber = useRecord('member', rescueClimberId);
  if (offer === null || isAnswered || Object.keys(details).length === 0) return null;

  function acceptOffer(): void {
    setIsAnswered(true);
    onAccept(details);
  }

  return (
    <RowGroup>
      <ListRow
        title={offer.isSameSite ? 'Last time at this site' : 'Your team’s last plan'}
        subtitle={sourceJob?.title}
        leading={<IconTile glyph={Copy} />}
      />
      {emergencyPlan !== undefined && (
        <DetailRow label={DETAIL_LABELS.emergencyPlan} value={emergencyPlan} />
      )}
      {hospital !== undefined && <DetailRow label={DETAIL_LABELS.hospital} value={hospital} />}
      {climber && <DetailRow label={DETAIL_LABELS.rescueClimberId} value={climber.displayName} />}
      <View style={styles.buttons}>
        <Columns minColumnWidth={150}>
          <Button label="Use these details" variant="tonal" size="standard" onPress={acceptOffer} />
          <Button
            label="No thanks"
            variant="text"
            size="standard"
            onPress={() => setIsAnswered(true)}
          />
        </Columns>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { padding: SPACE.md } });
