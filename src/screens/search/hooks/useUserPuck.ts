import { useMemo } from 'react';
import type { MapUserMarker } from '../../../components/map';
import { useCoarseLocation } from '../../../hooks/useUserLocation';

export function useUserPuck(): MapUserMarker | null {
  const location = useCoarseLocation();
  return useMemo(() => location && { kind: 'puck', location }, [location]);
}
