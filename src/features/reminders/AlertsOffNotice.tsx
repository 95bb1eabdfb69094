import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useLinks } from '../../components/useLinks';
import { useAlertPermission } from './useAlertPermission';

/** Renders nothing while alerts are on. */
export function AlertsOffNotice(): ReactNode {
  const { permissionStatus, requestPermission } = useAlertPermission();
  const { openAppSettings } = useLinks();
  if (permissionStatus === null || permissionStatus === 'granted') return null;

  // iOS lists notifications in an app's Settings only after the app has requested them.
  const action =
    permissionStatus === 'undetermined'
      ? { label: 'Turn on alerts', onPress: requestPermission }
      : { label: 'Open Settings', onPress: openAppSettings };
  return (
    <Notice
      tone="warning"
      glyph={BellOff}
      title="Alerts are off"
      message="Reminders are saved, but this phone won’t alert you."
      action={action}
    />
  );
}
