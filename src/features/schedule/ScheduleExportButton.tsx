import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useConfirmation } from '../../components/overlays/confirmation';
import type { Member } from '../../domain/records/team';
import type { AgendaRecords } from '../../domain/rules/agenda';
import { useCurrentTime } from '../../stores/clockStore';
import { useTeam } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { listUpcomingAppointmentIds } from './scheduleEntries';

interface ScheduleExportButtonProps {
  records: AgendaRecords;
  /** Null exports everyone's appointments. */
  member: Member | null;
}

export function ScheduleExportButton({ records, member }: ScheduleExportButtonProps): ReactNode {
  const team = useTeam();
  const currentTime = useCurrentTime();
  const { shareCalendar } = useExports();
  const requestConfirmation = useConfirmation();

  async function exportAppointments(): Promise<void> {
    const appointmentIds = listUpcomingAppointmentIds(records, member, currentTime);
    if (appointmentIds.length > 0) {
      await shareCalendar(appointmentIds, `${member?.displayName ?? team.name} schedule`);
      return;
    }
    await requestConfirmation({
      title: 'Nothing to export',
      message: `${member ? 'You have' : 'Your team has'} no upcoming appointments.`,
      confirmLabel: 'OK',
      cancelLabel: null,
      tone: 'ok',
      glyph: CalendarDays,
    });
  }

  return (
    <IconButton
      glyph={Share}
      accessibilityLabel="Export upcoming appointments"
      onPress={exportAppointments}
    />
  );
}
