import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import { toLocalDate } from '../../domain/dates';
import { useCurrentTime } from '../../stores/clockStore';
import { openReminderTarget, useReminders } from '../reminders';

/** Omits gear notices, because gear has its own section. */
export function UpcomingRemindersSection(): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const currentTime = useCurrentTime();
  const reminders = useReminders().filter(
    ({ triggerAt, target }) => triggerAt > currentTime && target.screen === 'job',
  );
  if (reminders.length === 0) return null;

  return (
    <Section title="Upcoming reminders">
      <CappedRows
        isCompact
        title="Upcoming reminders"
        items={reminders}
        getKey={({ id }) => id}
        renderItem={({ title, summary, triggerAt, target }) => (
          <ListRow
            title={title}
            subtitle={joinDetails(formatDayAndTime(triggerAt, toLocalDate(currentTime)), summary)}
            leading={<IconTile glyph={Bell} />}
            onPress={() => openReminderTarget(target)}
          />
        )}
      />
    </Section>
  );
}
