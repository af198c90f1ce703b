import type { LatLng } from '@okolo/map-core/geo';
import type { ActiveTrip } from './activeTrip';
import {
  clampToRange,
  getBearingAtOffset,
  getPointAtOffset,
} from './routeLine';

export interface FollowCamera {
  center: LatLng;
  bearing: number;
  zoom: number;
  pitch: number;
}

const CLOSEST_ZOOM = 17.2;
const FURTHEST_ZOOM = 15.2;
/** The camera zooms out between these speeds, to show about the same time ahead. */
const TOWN_SPEED_MPS = 8;
const MOTORWAY_SPEED_MPS = 32;
const RIDING_PITCH = 55;
const WALKING_PITCH = 35;

/** On the route the camera follows the matched position, which hides the noise. Elsewhere it follows the location. */
export function getFollowCamera({
  route,
  guidance,
  location,
  plan,
}: ActiveTrip): FollowCamera {
  const isMatched = guidance.hasJoinedRoute && guidance.deviationS === 0;
  const fix = isMatched ? null : location;
  const speedRatio = clampToRange(
    (guidance.match.speedMps - TOWN_SPEED_MPS) /
      (MOTORWAY_SPEED_MPS - TOWN_SPEED_MPS),
    0,
    1,
  );
  return {
    center: fix
      ? { lat: fix.lat, lng: fix.lng }
      : getPointAtOffset(route.line, guidance.offsetM),
    bearing: fix?.heading ?? getBearingAtOffset(route.line, guidance.offsetM),
    zoom: CLOSEST_ZOOM + (FURTHEST_ZOOM - CLOSEST_ZOOM) * speedRatio,
    pitch: plan.mode === 'foot' ? WALKING_PITCH : RIDING_PITCH,
  };
}
