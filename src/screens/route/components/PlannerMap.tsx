import { computeBbox, type LatLng } from '@okolo/map-core/geo';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import {
  ThemedMap,
  type CameraTarget,
  type ThemedMapHandle,
} from '../../../components/map';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserLocation } from '../../../hooks/useUserLocation';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { createMapWaypoints, type PlannerWaypoint } from '../plannerWaypoints';

const MAXIMUM_ZOOM = 17;
/** The destination pin stands above its point. */
const PIN_CLEARANCE = 16;
const WORLD_CAMERA: CameraTarget = { center: { lat: 30, lng: 20 }, zoom: 1 };

export function createFittingCamera(points: LatLng[]): CameraTarget {
  return points.length > 0
    ? { bbox: computeBbox(points), maximumZoom: MAXIMUM_ZOOM }
    : WORLD_CAMERA;
}

interface PlannerMapProps {
  waypoints: PlannerWaypoint[];
  plan: RoutePlan;
  topInset: number;
  bottomInset: number;
}

export function PlannerMap({
  waypoints,
  plan,
  topInset,
  bottomInset,
}: PlannerMapProps): ReactElement {
  const { routes, selectedIndex } = plan;
  const { formatDuration } = useFormatters();
  const location = useUserLocation();
  const mapRef = useRef<ThemedMapHandle>(null);

  const camera = useMemo(
    () =>
      createFittingCamera([
        ...waypoints.flatMap(({ endpoint }) => endpoint ?? []),
        ...routes.flatMap(({ points }) => points),
      ]),
    [waypoints, routes],
  );
  useEffect(() => mapRef.current?.moveCamera(camera), [camera]);

  const routeLines = useMemo(
    () =>
      routes.map(({ route, points }, index) => ({
        id: String(index),
        points,
        isAlternative: index !== selectedIndex,
        label: routes.length > 1 ? formatDuration(route.durationS) : undefined,
      })),
    [routes, selectedIndex, formatDuration],
  );
  const markers = useMemo(
    () =>
      createMapWaypoints(
        waypoints.map(({ endpoint, isMyLocation }, index) =>
          isMyLocation && index === 0 ? null : endpoint,
        ),
      ),
    [waypoints],
  );
  const userMarker = useMemo(
    () =>
      location && {
        kind: 'puck' as const,
        location,
        accuracyM: location.accuracyM,
      },
    [location],
  );

  return (
    <ThemedMap
      ref={mapRef}
      initialCamera={camera}
      padding={{ top: topInset + PIN_CLEARANCE, bottom: bottomInset }}
      routes={routeLines}
      waypoints={markers}
      userMarker={userMarker}
      onRoutePress={routeId => plan.selectRoute(Number(routeId))}
    />
  );
}
