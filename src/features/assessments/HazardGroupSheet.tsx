import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { GroupedList } from '../../components/screen/GroupedList';
import { Section } from '../../components/Section';
import { RiskBadge } from '../../components/statusBadges';
import { splitControls } from '../../core/hazards';
import { HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { Hazard } from '../../domain/records/assessment';
import { calculateRiskScore, isMissingControls } from '../../domain/rules/riskScore';
import { GuidanceLinks } from '../safety';
import type { HazardGroup } from './hazardGroups';
import { listSuggestedHazards } from './hazardLibrary';
import { openHazardForm } from './openHazardForm';

function HazardRow({ hazard, onPress }: { hazard: Hazard; onPress: () => void }): ReactNode {
  const isBlocking = isMissingControls(hazard);
  return (
    <ListRow
      title={hazard.description}
      subtitle={isBlocking ? 'Needs controls' : joinDetails(...splitControls(hazard.controls))}
      subtitleTone={isBlocking ? 'danger' : undefined}
      trailing={<RiskBadge score={calculateRiskScore(hazard)} />}
      onPress={onPress}
    />
  );
}

interface HazardGroupSheetProps {
  assessmentId: string;
  group: HazardGroup;
  onSetHazardFree: (isHazardFree: boolean) => void;
  onDismiss: () => void;
}

/** A group's hazards, the suggestions that are not added yet, and its guidance. */
export function HazardGroupSheet({
  assessmentId,
  group: { category, hazards, isChecked },
  onSetHazardFree,
  onDismiss,
}: HazardGroupSheetProps): ReactNode {
  const suggestions = listSuggestedHazards(category).filter(
    (description) => !hazards.some((hazard) => hazard.description === description),
  );

  function openHazard(params: { id?: string; description?: string }): void {
    onDismiss();
    openHazardForm({ assessmentId, category, ...params });
  }

  function setHazardFree(isHazardFree: boolean): void {
    onSetHazardFree(isHazardFree);
    if (isHazardFree) onDismiss();
  }

  const footer = (
    <>
      <Section title="Add a hazard">
        <RowGroup>
          {suggestions.map((description) => (
            <ListRow
              key={description}
              title={description}
              trailing={<Icon glyph={Plus} size={20} />}
              onPress={() => openHazard({ description })}
            />
          ))}
          <ListRow
            title="Something else"
            trailing={<Icon glyph={Pencil} size={20} />}
            onPress={() => openHazard({})}
          />
        </RowGroup>
      </Section>
      <Section title="Guidance">
        <GuidanceLinks topic={category} />
      </Section>
    </>
  );

  return (
    <Sheet title={HAZARD_CATEGORY_LABELS[category]} onDismiss={onDismiss} isFullHeight>
      <GroupedList
        groups={[{ items: hazards }]}
        getKey={({ id }) => id}
        renderItem={(hazard) => (
          <HazardRow hazard={hazard} onPress={() => openHazard({ id: hazard.id })} />
        )}
        emptyState={
          <RowGroup>
            <CheckRow label="None here" isChecked={isChecked} onChange={setHazardFree} />
          </RowGroup>
        }
        footer={footer}
      />
    </Sheet>
  );
}
