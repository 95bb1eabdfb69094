import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { formatCount } from '../../core/text';
import type { InspectionDraft } from '../../domain/rules/inspectionDraft';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { isDue, type GearEntry } from '../gear';
import { createDraftItems } from './checklistEntries';
import { GearSelectionSheet } from './GearSelectionSheet';
import { InspectionDetailsSheet } from './InspectionDetailsSheet';
import { ScopeList } from './ScopeList';
import { useInspectableGear } from './useInspectableGear';

interface BatchSetupScreenProps {
  title: string;
  onStart: (draft: InspectionDraft) => Promise<boolean>;
}

/** Chooses the items of a batch inspection, then its date and inspector. */
export function BatchSetupScreen({ title, onStart }: BatchSetupScreenProps): ReactNode {
  const { generateId } = useServices();
  const date = useCurrentDate();
  const inspectorId = useCurrentMember().id;
  const { entries, scopes } = useInspectableGear();
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [batchEntries, setBatchEntries] = useState<GearEntry[] | null>(null);
  const dueEntries = entries.filter(isDue);
  const hasDueGear = dueEntries.length > 0;

  const header = (
    <>
      <AppText variant="title" role="heading">
        What are you inspecting?
      </AppText>
      <RowGroup>
        <ListRow
          title="Everything due"
          subtitle={
            hasDueGear
              ? `${formatCount(dueEntries.length, 'item')} overdue or due soon`
              : 'Nothing is due at the moment'
          }
          leading={<IconTile glyph={CalendarClock} tone={hasDueGear ? 'warning' : 'neutral'} />}
          onPress={hasDueGear ? () => setBatchEntries(dueEntries) : undefined}
        />
        <ListRow
          title="Choose items"
          subtitle="Tick them in a list"
          leading={<IconTile glyph={ListChecks} />}
          onPress={() => setIsSelecting(true)}
        />
      </RowGroup>
    </>
  );

  return (
    <Screen title={title} variant="modal" isScrollable={false}>
      <ScopeList
        scopes={scopes}
        header={header}
        onSelect={(scope) => setBatchEntries(scope.entries)}
      />
      {isSelecting && (
        <GearSelectionSheet
          entries={entries}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          onConfirm={setBatchEntries}
          onDismiss={() => setIsSelecting(false)}
        />
      )}
      {batchEntries && (
        <InspectionDetailsSheet
          title={`Inspect ${formatCount(batchEntries.length, 'item')}`}
          saveLabel="Start inspection"
          initialDetails={{ date, inspectorId, inspectorName: null }}
          onSave={(details) =>
            onStart({
              ...details,
              kind: 'periodic',
              items: createDraftItems(batchEntries, generateId),
            })
          }
          onClose={() => setBatchEntries(null)}
        />
      )}
    </Screen>
  );
}
