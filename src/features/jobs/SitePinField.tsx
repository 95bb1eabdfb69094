import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Notice } from '../../components/Notice';
import type { Confirmation } from '../../components/overlays/confirmation';
import { useLinks } from '../../components/useLinks';
import { useLocationRequest } from '../../components/useLocationRequest';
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

export function SitePinField({
  control,
}: {
  control: Control<JobInput, unknown, JobValues>;
}): ReactNode {
  const { openAppSettings } = useLinks();
  const { value: sitePin, onChange } = useController({ control, name: 'sitePin' }).field;
  const { requestState, requestLocation } = useLocationRequest({
    rationale: PERMISSION_RATIONALE,
    onLocated: onChange,
  });

  return (
    <FieldFrame
      label="Site pin"
      labelDetail={sitePin ? 'Tap the map to move it' : undefined}
      isOptional
    >
      {sitePin && <SiteMapCard coordinates={sitePin} onMovePin={onChange} />}
      <Columns minColumnWidth={170}>
        <Button
          label={requestState.kind === 'pending' ? 'Finding you…' : 'Use my location'}
          variant="card"
          size="standard"
          glyph={LocateFixed}
          isBusy={requestState.kind === 'pending'}
          onPress={requestLocation}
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
      {requestState.kind === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Throwline. Type the site address instead, or allow it in Settings."
          action={{ label: 'Open Settings', onPress: openAppSettings }}
        />
      )}
      {requestState.kind === 'unavailable' && (
        <Notice
          tone="warning"
          message="Couldn’t find where you are. Type the site address, or check that location is on and try again in the open."
        />
      )}
    </FieldFrame>
  );
}
