import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/progressBars';
import { GearStatusBadge } from '../../components/statusBadges';
import { useFormatter } from '../../components/useFormatter';
import { SPACE } from '../../core/theme/metrics';
import { GEAR_STATUS_TONES } from '../../core/theme/statusTones';
import { countDaysBetween, toLocalDate, type IsoDate } from '../../domain/dates';
import type { GearStatus } from '../../domain/rules/gearStatus';
import { useCurrentDate } from '../../stores/clockStore';
import {
  describeDueDate,
  describeFailures,
  describeGearStatus,
  isPastRetireByDate,
} from './gearDescriptions';
import type { GearEntry } from './gearEntries';

interface DueCardProps {
  title: string;
  status: GearStatus;
  /** Only the item's own status gets a badge: an "OK" for a service could be read as fit for use. */
  hasBadge?: boolean;
  lastDate: IsoDate | undefined;
  dueDate: IsoDate;
  dueLabel?: string;
  intervalDays: number;
  children?: ReactNode;
}

function DueCard({
  title,
  status,
  hasBadge,
  lastDate,
  dueDate,
  dueLabel = status === 'overdue' ? 'Due' : 'Next',
  intervalDays,
  children,
}: DueCardProps): ReactNode {
  const { formatDate } = useFormatter();
  const remainingDayCount = countDaysBetween(useCurrentDate(), dueDate);
  return (
    <Card>
      <View style={styles.line}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        {hasBadge && <GearStatusBadge status={status} />}
      </View>
      <ProgressBar
        fraction={1 - remainingDayCount / intervalDays}
        tone={GEAR_STATUS_TONES[status]}
      />
      <View style={styles.line}>
        <AppText variant="secondary">
          {lastDate ? `Last ${formatDate(lastDate)}` : 'None yet'}
        </AppText>
        <AppText variant="secondary">{`${dueLabel} ${formatDate(dueDate)}`}</AppText>
      </View>
      {children}
    </Card>
  );
}

interface ScheduleProps {
  entry: GearEntry;
  lastDate: IsoDate | undefined;
}

/** Says whether the item may be used, and until when. */
export function InspectionSchedule({ entry, lastDate }: ScheduleProps): ReactNode {
  const { gearItem, status, deadline, unresolvedFailures } = entry;
  const formatter = useFormatter();
  const currentDate = useCurrentDate();

  if (gearItem.retiredAt !== null) {
    const message = `Out of use for good since ${formatter.formatDate(toLocalDate(gearItem.retiredAt))}.`;
    return <Notice glyph={Archive} title="Do not use" message={message} />;
  }
  if (status === 'quarantined') {
    const message = describeFailures(unresolvedFailures, formatter);
    return <Notice tone="critical" glyph={Ban} title="Do not use" message={message} />;
  }

  const isRetirement = deadline.reason === 'retirement';
  const title = isRetirement
    ? describeGearStatus(entry, currentDate, formatter)
    : describeDueDate('Inspection', deadline.date, currentDate, formatter);
  return (
    <DueCard
      {...{ title, status, lastDate }}
      hasBadge
      dueDate={deadline.date}
      dueLabel={isRetirement ? 'Retire by' : undefined}
      intervalDays={gearItem.inspectionIntervalDays}
    >
      {isPastRetireByDate(entry, currentDate) && (
        <Notice
          tone="danger"
          message="It has reached the end of its life and should be retired. A pass won’t make it OK."
        />
      )}
    </DueCard>
  );
}

export function ServiceSchedule({
  entry: { gearItem, nextService },
  lastDate,
  onLogService,
}: ScheduleProps & { onLogService: () => void }): ReactNode {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  if (nextService === null || gearItem.serviceIntervalDays === null) return null;
  return (
    <DueCard
      title={describeDueDate('Service', nextService.date, currentDate, formatter)}
      status={nextService.status}
      lastDate={lastDate}
      dueDate={nextService.date}
      intervalDays={gearItem.serviceIntervalDays}
    >
      <Button
        label="Log a service"
        glyph={Wrench}
        variant="tonal"
        size="standard"
        onPress={onLogService}
      />
    </DueCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flex: 1 },
});
