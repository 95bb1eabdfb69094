import type {
  LocationProvider,
  LocationResult,
  PermissionStatus,
} from '../../src/services/deviceServices';

const DEFAULT_RESULT: LocationResult = {
  kind: 'located',
  coordinates: { latitude: 52.3676, longitude: -2.7139 },
};

export interface FakeLocationProvider extends LocationProvider {
  /** Applies to every later call. The default is a position in Ludlow. */
  setNextResult: (result: LocationResult) => void;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  let nextResult = DEFAULT_RESULT;
  let permissionStatus: PermissionStatus = 'undetermined';
  return {
    getPermissionStatus: async () => permissionStatus,
    async getCurrentLocation() {
      if (permissionStatus === 'denied') return { kind: 'denied' };
      permissionStatus = nextResult.kind === 'denied' ? 'denied' : 'granted';
      return nextResult;
    },
    setNextResult(result) {
      nextResult = result;
    },
  };
}
