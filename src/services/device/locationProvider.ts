import * as Location from 'expo-location';

import type { LocationProvider } from '../deviceServices';
import { applyTimeout } from './applyTimeout';
import { logError } from './errorLog';

// expo-location waits for a position fix indefinitely.
const POSITION_TIMEOUT_MS = 20_000;

export const locationProvider: LocationProvider = {
  async getPermissionStatus() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status;
  },
  async getCurrentLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { kind: 'denied' };

    try {
      const position = await applyTimeout(
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        POSITION_TIMEOUT_MS,
        'getCurrentPositionAsync',
      );
      const { latitude, longitude } = position.coords;
      return { kind: 'located', coordinates: { latitude, longitude } };
    } catch (error) {
      logError(error);
      return { kind: 'unavailable' };
    }
  },
};
