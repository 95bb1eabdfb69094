import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { sortByRisk } from '../../core/hazards';
import { HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Assessment, Hazard } from '../../domain/records/assessment';
import { EMERGENCY_LABELS } from './emergencyLabels';
import { HazardCard } from './HazardCard';
import { listHazardGroups, type HazardGroup } from './hazardGroups';

function joinGroupLabels(groups: readonly HazardGroup[]): string {
  return joinDetails(...groups.map((group) => HAZARD_CATEGORY_LABELS[group.category]));
}

function EmergencyDetailRow({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <DetailRow
      label={label}
      value={value || 'Left blank'}
      valueTone={value ? undefined : 'warning'}
    />
  );
}

export interface SignedContentProps {
  assessment: Assessment;
  hazards: readonly Hazard[];
}

/** A signed revision in full: its hazards, highest risk first, and its emergency details. */
export function SignedContent({ assessment, hazards }: SignedContentProps): ReactNode {
  const emptyGroups = listHazardGroups(assessment, hazards).filter(
    (group) => group.hazards.length === 0,
  );
  const hazardFreeText = joinGroupLabels(emptyGroups.filter((group) => group.isChecked));
  const uncheckedText = joinGroupLabels(emptyGroups.filter((group) => !group.isChecked));

  return (
    <>
      <Section title={`Hazards · ${hazards.length}`}>
        {sortByRisk(hazards).map((hazard) => (
          <HazardCard key={hazard.id} hazard={hazard} />
        ))}
        <RowGroup>
          {hazardFreeText !== '' && <DetailRow label="None here" value={hazardFreeText} />}
          {uncheckedText !== '' && (
            <DetailRow label="Not checked" value={uncheckedText} valueTone="warning" />
          )}
        </RowGroup>
      </Section>
      <Section title="Emergency details">
        <RowGroup>
          <EmergencyDetailRow
            label={EMERGENCY_LABELS.emergencyPlan}
            value={assessment.emergencyPlan}
          />
          <EmergencyDetailRow label={EMERGENCY_LABELS.hospital} value={assessment.hospital} />
          <EmergencyDetailRow
            label={EMERGENCY_LABELS.rescueClimberId}
            value={assessment.rescueClimberName}
          />
          <EmergencyDetailRow label={EMERGENCY_LABELS.weather} value={assessment.weather} />
        </RowGroup>
      </Section>
    </>
  );
}
