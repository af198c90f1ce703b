import type { LatLng } from '@okolo/map-core/geo';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemedMap, type ThemedMapHandle } from '../../../components/map';
import type { ActiveTrip } from '../../../guidance/activeTrip';
import { getFollowCamera } from '../../../guidance/followCamera';
import { countStopsBefore } from '../../../guidance/guidanceRoute';
import { getPointsAfterOffset } from '../../../guidance/routeLine';
import { createMapWaypoints } from '../plannerWaypoints';
import type { CameraMode } from './NavigationControls';
import { createFittingCamera } from './PlannerMap';

/** The arrow sits this far down the uncovered map, so that most of the view is the road ahead. */
const ARROW_POSITION_RATIO = 0.72;

interface NavigationMapProps {
  trip: ActiveTrip;
  cameraMode: CameraMode;
  /** An ended trip shows its whole route. */
  hasEnded: boolean;
  topInset: number;
  bottomInset: number;
  onGesture(): void;
}

export function NavigationMap({
  trip,
  cameraMode,
  hasEnded,
  topInset,
  bottomInset,
  onGesture,
}: NavigationMapProps): ReactElement {
  const mapRef = useRef<ThemedMapHandle>(null);
  const { height } = useWindowDimensions();
  const { route, plan, guidance } = trip;
  const isFollowing = cameraMode === 'follow' && !hasEnded;
  const isFitted = cameraMode === 'overview' || hasEnded;

  const camera = useMemo(() => getFollowCamera(trip), [trip]);
  const top = isFollowing
    ? topInset +
      (height - topInset - bottomInset) * (2 * ARROW_POSITION_RATIO - 1)
    : topInset;

  // The line is shortened once per step, because replacing it each second is costly on a long route.
  const lineStartM = hasEnded ? 0 : route.steps[guidance.stepIndex - 1].offsetM;
  const routeLines = useMemo(
    () => [
      { id: 'active', points: getPointsAfterOffset(route.line, lineStartM) },
    ],
    [route, lineStartM],
  );
  const passedStopCount = countStopsBefore(route, guidance.stepIndex);
  const markers = useMemo(
    () =>
      createMapWaypoints([
        hasEnded ? route.line.points[0] : null,
        ...plan.targets.map((target, index) =>
          index < passedStopCount ? null : target,
        ),
      ]),
    [hasEnded, route, plan, passedStopCount],
  );
  const userMarker = useMemo(
    () => ({
      kind: 'arrow' as const,
      location: camera.center,
      heading: camera.bearing,
    }),
    [camera],
  );

  const listFittedPoints = useEffectEvent((): LatLng[] => [
    camera.center,
    ...routeLines[0].points,
    ...markers.map(marker => marker.location),
  ]);
  useEffect(() => {
    if (isFitted) {
      mapRef.current?.moveCamera(createFittingCamera(listFittedPoints()));
    }
  }, [isFitted, hasEnded, route]);

  return (
    <ThemedMap
      ref={mapRef}
      initialCamera={camera}
      padding={{ top, bottom: bottomInset }}
      follow={isFollowing ? camera : null}
      routes={routeLines}
      waypoints={markers}
      userMarker={hasEnded ? null : userMarker}
      onGesture={onGesture}
    />
  );
}
