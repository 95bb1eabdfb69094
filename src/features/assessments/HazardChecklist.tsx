import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import type { HazardCategory } from '../../domain/records/assessment';
import { useServices } from '../../services/servicesContext';
import { HazardGroupRow } from './HazardGroupRow';
import type { HazardGroup } from './hazardGroups';
import { HazardGroupSheet } from './HazardGroupSheet';
import type { AssessmentEditor } from './useAssessmentEditor';

interface HazardChecklistProps {
  editor: AssessmentEditor;
  groups: readonly HazardGroup[];
}

export function HazardChecklist({
  editor: { draft, commitEdits },
  groups,
}: HazardChecklistProps): ReactNode {
  const { haptics } = useServices();
  const [openCategory, setOpenCategory] = useState<HazardCategory | null>(null);
  const openGroup = groups.find((group) => group.category === openCategory);

  function setHazardFree(category: HazardCategory, isHazardFree: boolean): Promise<void> {
    haptics.playSelection();
    const otherCategories = draft.hazardFreeCategories.filter((other) => other !== category);
    const hazardFreeCategories = isHazardFree ? [...otherCategories, category] : otherCategories;
    return commitEdits({ hazardFreeCategories });
  }

  return (
    <Section title="Hazards">
      <RowGroup>
        {groups.map((group) => (
          <HazardGroupRow
            key={group.category}
            group={group}
            onPress={() => setOpenCategory(group.category)}
            onMarkHazardFree={() => setHazardFree(group.category, true)}
          />
        ))}
      </RowGroup>
      {openGroup && (
        <HazardGroupSheet
          assessmentId={draft.id}
          group={openGroup}
          onSetHazardFree={(isHazardFree) => setHazardFree(openGroup.category, isHazardFree)}
          onDismiss={() => setOpenCategory(null)}
        />
      )}
    </Section>
  );
}
