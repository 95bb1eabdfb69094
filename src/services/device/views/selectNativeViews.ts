import { Platform } from 'react-native';

import type { NativeViews } from '../../nativeViews';
import { DateTimeDialogs } from './DateTimeDialogs';
import { DateTimeSheet } from './DateTimeSheet';
import { SiteCoordinates } from './SiteCoordinates';
import { SiteMap } from './SiteMap';

export function selectNativeViews(config: { hasGoogleMapsKey: boolean }): NativeViews {
  if (Platform.OS === 'ios') return { SiteMap, DateTimePicker: DateTimeSheet };

  return {
    // Google Maps crashes the app when it is mounted without an API key.
    SiteMap: config.hasGoogleMapsKey ? SiteMap : SiteCoordinates,
    DateTimePicker: DateTimeDialogs,
  };
}
