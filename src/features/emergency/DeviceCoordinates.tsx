import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLinks } from '../../components/useLinks';
import { useLocationRequest } from '../../components/useLocationRequest';
import { formatCoordinates } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { LargeDetail } from './LargeDetail';

/** Shows the device's position on request, for a job without a site pin. It saves nothing. */
export function DeviceCoordinates(): ReactNode {
  const { openAppSettings } = useLinks();
  const { requestState, requestLocation } = useLocationRequest();

  if (requestState.kind === 'located') {
    const { latitude, longitude } = requestState.coordinates;
    return (
      <LargeDetail
        label="Your latitude, longitude"
        value={formatCoordinates(latitude, longitude)}
        variant="title"
      />
    );
  }

  const isPending = requestState.kind === 'pending';
  return (
    <View style={styles.request}>
      <AppText variant="secondary">
        This job has no site pin. Your phone can find coordinates to read out.
      </AppText>
      <Button
        label={isPending ? 'Finding you…' : 'Show my location'}
        glyph={LocateFixed}
        variant="outlined"
        size="standard"
        isBusy={isPending}
        onPress={requestLocation}
      />
      {requestState.kind === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Throwline."
          action={{ label: 'Open Settings', onPress: openAppSettings }}
        />
      )}
      {requestState.kind === 'unavailable' && (
        <Notice tone="warning" message="Couldn’t find you. Give the address or a landmark." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ request: { padding: SPACE.lg, gap: SPACE.sm } });
