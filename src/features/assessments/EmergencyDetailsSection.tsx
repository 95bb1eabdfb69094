import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import type { Assessment } from '../../domain/records/assessment';
import { EMERGENCY_LABELS } from './emergencyLabels';

function EmergencyDetailRow({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <DetailRow
      label={label}
      value={value || 'Left blank'}
      valueTone={value ? undefined : 'warning'}
    />
  );
}

export function EmergencyDetailsSection({ assessment }: { assessment: Assessment }): ReactNode {
  const { emergencyPlan, hospital, rescueClimberName, weather } = assessment;
  return (
    <Section title="Emergency details">
      <RowGroup>
        <EmergencyDetailRow label={EMERGENCY_LABELS.emergencyPlan} value={emergencyPlan} />
        <EmergencyDetailRow label={EMERGENCY_LABELS.hospital} value={hospital} />
        <EmergencyDetailRow label={EMERGENCY_LABELS.rescueClimberId} value={rescueClimberName} />
        <EmergencyDetailRow label={EMERGENCY_LABELS.weather} value={weather} />
      </RowGroup>
    </Section>
  );
}
