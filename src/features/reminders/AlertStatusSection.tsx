import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/overlays/toast';
import { Section } from '../../components/Section';
import { useLinks } from '../../components/useLinks';
import { useServices } from '../../services/servicesContext';
import { AlertsOffNotice } from './AlertsOffNotice';
import { useAlertPermission } from './useAlertPermission';

export function AlertStatusSection(): ReactNode {
  const { notificationScheduler, logError } = useServices();
  const { openExactAlarmSettings } = notificationScheduler;
  const { permissionStatus } = useAlertPermission();
  const { openAppSettings } = useLinks();

  function reportAlarmSettingsFailure(error: unknown): void {
    logError(error);
    showErrorToast('Open Settings and look for “Alarms & reminders”.');
  }

  return (
    <Section title="Reminders">
      <AlertsOffNotice />
      {permissionStatus === 'granted' && (
        <RowGroup>
          <ListRow
            title="Alerts are on"
            subtitle="For appointments, tasks and gear that falls due"
            leading={<IconTile glyph={Bell} />}
            onPress={openAppSettings}
          />
          {openExactAlarmSettings && (
            <ListRow
              title="Get alerts on time"
              subtitle="Allow “Alarms & reminders”, or this phone may show them late"
              leading={<IconTile glyph={AlarmClock} />}
              onPress={() => openExactAlarmSettings().catch(reportAlarmSettingsFailure)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
