import type { LatLng } from '@okolo/map-core/geo';
import type { MapWaypoint } from '@okolo/map-core/style';
import type { TFunction } from 'i18next';
import type { RouteEndpoint } from '../../guidance/activeTrip';
import { createId } from '../../utils/createId';

export interface PlannerWaypoint {
  key: string;
  /** Null until the user has chosen a point, or until their location is known. */
  endpoint: RouteEndpoint | null;
  isMyLocation: boolean;
}

export function createWaypoint(
  endpoint: RouteEndpoint | 'myLocation' | null,
): PlannerWaypoint {
  const isMyLocation = endpoint === 'myLocation';
  return {
    key: createId(),
    endpoint: isMyLocation ? null : endpoint,
    isMyLocation,
  };
}

export function getWaypointKind(
  index: number,
  waypointCount: number,
): MapWaypoint['kind'] {
  if (index === 0) {
    return 'origin';
  }
  return index === waypointCount - 1 ? 'destination' : 'stop';
}

/** "From", "Stop 1" or "To". */
export function getWaypointLabel(
  t: TFunction<'route'>,
  index: number,
  waypointCount: number,
): string {
  return t(`waypoint.${getWaypointKind(index, waypointCount)}`, {
    number: index,
  });
}

/** Null for a waypoint that has not been chosen. */
export function getWaypointName(
  t: TFunction<'route'>,
  { endpoint, isMyLocation }: PlannerWaypoint,
): string | null {
  if (isMyLocation) {
    return t('myLocation');
  }
  return endpoint && (endpoint.displayName?.primary ?? t('mapPoint'));
}

/** Null entries get no marker, and keep the others' numbers. */
export function createMapWaypoints(
  locations: (LatLng | null)[],
): MapWaypoint[] {
  return locations.flatMap((location, index) => {
    const kind = getWaypointKind(index, locations.length);
    return location
      ? [{ kind, location, label: kind === 'stop' ? String(index) : undefined }]
      : [];
  });
}

/** The name of an offline area along the planned route. */
export function getDownloadName(
  t: TFunction<'route'>,
  waypoints: PlannerWaypoint[],
): string {
  return t('planner.downloadName', {
    destination: getWaypointName(t, waypoints[waypoints.length - 1]),
  });
}
