import round from 'lodash/round';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/timestamps';
import { type Coordinates, locationTrigger } from '@/domain/triggers/location';
import { type SourceRequest, useSourceListener } from '@/hooks/useSourceListener';

import { useGrantTriggerAccess } from './useGrantTriggerAccess';

const FIX_TIMEOUT_MS = 30 * SECOND_MS;
/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;
const NO_REQUESTS: SourceRequest<'location'>[] = [];
/** Params without a point make the source use GPS. */
const FIX_REQUESTS: SourceRequest<'location'>[] = [
  { type: 'location', params: locationTrigger.defaultParams },
];

const ERRORS: Partial<Record<RequestStatus, string>> = {
  denied: 'Grant location access, or type the coordinates',
  unsupported: 'This device cannot find its location',
  timedOut: 'Could not find your location. Check that location is on, and try again.',
};

type RequestStatus = 'idle' | 'locating' | 'denied' | 'unsupported' | 'timedOut';

type LocationRequest = {
  requestLocation: () => Promise<void>;
  isLocating: boolean;
  error: string | undefined;
};

export function useLocationRequest(onLocated: (coordinates: Coordinates) => void): LocationRequest {
  const grantAccess = useGrantTriggerAccess('location');
  const [status, setStatus] = useState<RequestStatus>('idle');
  const isLocating = status === 'locating';

  useSourceListener(isLocating ? FIX_REQUESTS : NO_REQUESTS, (state) => {
    if (state.status === 'available') {
      setStatus('idle');
      onLocated({
        lat: round(state.reading.lat, COORDINATE_DECIMAL_COUNT),
        lon: round(state.reading.lon, COORDINATE_DECIMAL_COUNT),
      });
    } else if (state.status !== 'noAnswer') {
      setStatus(state.status);
    }
  });

  useEffect(() => {
    if (!isLocating) return;
    const timer = setTimeout(() => setStatus('timedOut'), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocating]);

  async function requestLocation(): Promise<void> {
    await grantAccess();
    setStatus('locating');
  }

  return { requestLocation, isLocating, error: ERRORS[status] };
}
