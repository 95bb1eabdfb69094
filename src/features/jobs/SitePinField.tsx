import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Notice } from '../../components/Notice';
import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { useLinks } from '../../components/useLinks';
import type { LocationResult } from '../../services/deviceServices';
import { useServices } from '../../services/servicesContext';
import type { JobInput, JobValues } from './jobForm';
import { SiteMapCard } from './SiteMapCard';

const PERMISSION_RATIONALE: Confirmation = {
  title: 'Pin the site from here?',
  message: 'Throwline uses your location once, so the crew can see exactly where the work is.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
  tone: 'ok',
  glyph: MapPin,
};

type RequestState = LocationResult['kind'] | 'idle' | 'pending';

export function SitePinField({
  control,
}: {
  control: Control<JobInput, unknown, JobValues>;
}): ReactNode {
  const { locationProvider, logError } = useServices();
  const { openAppSettings } = useLinks();
  const requestConfirmation = useConfirmation();
  const { value: sitePin, onChange } = useController({ control, name: 'sitePin' }).field;
  const [requestState, setRequestState] = useState<RequestState>('idle');

  async function requestLocation(): Promise<void> {
    const isFirstRequest = (await locationProvider.getPermissionStatus()) === 'undetermined';
    if (isFirstRequest && !(await requestConfirmation(PERMISSION_RATIONALE))) return;
    setRequestState('pending');
    const result = await locationProvider.getCurrentLocation();
    setRequestState(result.kind);
    if (result.kind === 'located') onChange(result.coordinates);
  }

  function reportFailure(error: unknown): void {
    logError(error);
    setRequestState('unavailable');
  }

  return (
    <FieldFrame
      label="Site pin"
      labelDetail={sitePin ? 'Tap the map to move it' : undefined}
      isOptional
    >
      {sitePin && <SiteMapCard coordinates={sitePin} onMovePin={onChange} />}
      <Columns minColumnWidth={170}>
        <Button
          label={requestState === 'pending' ? 'Finding you…' : 'Use my location'}
          variant="card"
          size="standard"
          glyph={LocateFixed}
          isBusy={requestState === 'pending'}
          onPress={() => requestLocation().catch(reportFailure)}
        />
        {sitePin && (
          <Button
            label="Remove pin"
            variant="card"
            size="standard"
            onPress={() => onChange(null)}
          />
        )}
      </Columns>
      {requestState === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Throwline. Type the site address instead, or allow it in Settings."
          action={{ label: 'Open Settings', onPress: openAppSettings }}
        />
      )}
      {requestState === 'unavailable' && (
        <Notice
          tone="warning"
          message="Couldn’t find where you are. Type the site address, or check that location is on and try again in the open."
        />
      )}
    </FieldFrame>
  );
}
