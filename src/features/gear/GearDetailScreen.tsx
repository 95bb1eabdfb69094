import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/icons/IconTile';
import { Notice } from '../../components/Notice';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { sortBy } from '../../core/collections';
import type { GearItem } from '../../domain/records/gear';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { GearDetails } from './GearDetails';
import { isOutOfUse, sortNewestFirst } from './gearEntries';
import { GearHistoryRow, type GearHistoryRecord } from './GearHistoryRow';
import { GearIdentity } from './GearIdentity';
import { GearMenu } from './GearMenu';
import { InspectionSchedule, ServiceSchedule } from './GearSchedule';
import { ServiceSheet } from './ServiceSheet';
import { useGearEntry } from './useGearEntry';

interface GearDetailProps {
  gearItem: GearItem;
  onLogService: () => void;
}

function GearDetail({ gearItem, onLogService }: GearDetailProps): ReactNode {
  const { id } = gearItem;
  const entry = useGearEntry(gearItem);
  const inspections = sortNewestFirst(useRecordsWhere('gearInspection', 'gearId', id));
  const services = sortBy(
    useRecordsWhere('gearService', 'gearId', id),
    ({ date }) => date,
    'descending',
  );
  const refreshControl = useSyncRefreshControl();

  const fullInspections = inspections.filter(({ kind }) => kind !== 'pre_use');
  const preUseChecks = inspections.filter(({ kind }) => kind === 'pre_use');

  const [lastInspection] = fullInspections;
  const isMonitored = lastInspection?.result === 'monitor' && !isOutOfUse(entry);

  const menu = (
    <GearMenu
      gearItem={gearItem}
      hasInspections={inspections.length > 0}
      onLogService={onLogService}
    />
  );
  const footer = entry.status !== 'retired' && (
    <Button
      label="Add inspection"
      glyph={Plus}
      onPress={() => router.navigate({ pathname: '/inspection-edit', params: { gearId: id } })}
    />
  );
  const summary = (
    <>
      <GearIdentity entry={entry} />
      <InspectionSchedule entry={entry} lastDate={lastInspection?.date} />
      {isMonitored && (
        <Notice
          tone="warning"
          glyph={Eye}
          title="Keep an eye on it"
          message={lastInspection.notes || 'Its last inspection result was Monitor.'}
        />
      )}
      <ServiceSchedule entry={entry} lastDate={services[0]?.date} onLogService={onLogService} />
      <GearDetails gearItem={gearItem} />
    </>
  );

  return (
    <Screen title="Gear" isScrollable={false} headerActions={menu} footer={footer}>
      <GroupedList<GearHistoryRecord>
        header={summary}
        groups={[
          { title: 'Inspection history', items: fullInspections },
          { title: 'Service log', items: services },
          { title: 'Pre-use checks', items: preUseChecks },
        ]}
        getKey={(record) => record.id}
        renderItem={(record) => <GearHistoryRow record={record} />}
        refreshControl={refreshControl}
        emptyState={
          <EmptyState
            drawing={<IconTile glyph={ClipboardCheck} tone="neutral" />}
            title="No inspections yet"
            message="Every inspection and service of this item will be kept here."
          />
        }
      />
    </Screen>
  );
}

export function GearDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const gearItem = useRecord('gearItem', id);
  const [isLoggingService, setIsLoggingService] = useState(false);

  // The sheet is outside `GearDetail`, so it keeps its input when another phone deletes the item.
  return (
    <>
      {gearItem ? (
        <GearDetail gearItem={gearItem} onLogService={() => setIsLoggingService(true)} />
      ) : (
        <DeletedRecordScreen title="Gear" />
      )}
      {isLoggingService && <ServiceSheet gearId={id} onClose={() => setIsLoggingService(false)} />}
    </>
  );
}
