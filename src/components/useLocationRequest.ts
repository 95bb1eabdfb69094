import { useState } from 'react';

import type { Coordinates, LocationResult } from '../services/deviceServices';
import { useServices } from '../services/servicesContext';
import { useConfirmation, type Confirmation } from './overlays/confirmation';

type RequestState = LocationResult | { kind: 'idle' | 'pending' };

interface LocationRequestOptions {
  /** Must be confirmed before the system's first permission prompt. */
  rationale?: Confirmation;
  onLocated?: (coordinates: Coordinates) => void;
}

interface LocationRequest {
  requestState: RequestState;
  /** Never rejects: a failure sets `requestState` to `unavailable`. */
  requestLocation: () => Promise<void>;
}

export function useLocationRequest({
  rationale,
  onLocated,
}: LocationRequestOptions = {}): LocationRequest {
  const { locationProvider, logError } = useServices();
  const requestConfirmation = useConfirmation();
  const [requestState, setRequestState] = useState<RequestState>({ kind: 'idle' });

  async function locateDevice(): Promise<void> {
    const isRationaleDue =
      rationale && (await locationProvider.getPermissionStatus()) === 'undetermined';
    if (isRationaleDue && !(await requestConfirmation(rationale))) return;
    setRequestState({ kind: 'pending' });
    const result = await locationProvider.getCurrentLocation();
    setRequestState(result);
    if (result.kind === 'located') onLocated?.(result.coordinates);
  }

  function reportFailure(error: unknown): void {
    logError(error);
    setRequestState({ kind: 'unavailable' });
  }

  return { requestState, requestLocation: () => locateDevice().catch(reportFailure) };
}
