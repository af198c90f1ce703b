// What each feature of a scene looks like, independent of the library that draws it.
import { computeDistanceM, type LatLng } from '../geo';
import type { MapIconName, MapRouteLine, PinCluster } from './features';
import { MARKER_COLORS, type MarkerColor } from './markerColors';
import { MARKER_BLUE, MARKER_WHITE } from './palette';

export const PILL_FILLS = {
  navy: MARKER_COLORS.navy.fill,
  coral: MARKER_COLORS.coral.light,
  blue: MARKER_BLUE,
  white: MARKER_WHITE,
};
export type PillColor = keyof typeof PILL_FILLS;

export const DESTINATION_MARKER: { icon: MapIconName; color: MarkerColor } = {
  icon: 'ionicons/flag',
  color: 'coral',
};

export type PinAppearance =
  | { shape: 'pill'; label: string; pillColor: PillColor }
  | {
      shape: 'disc' | 'drop';
      icon: MapIconName;
      color: MarkerColor;
      title: string;
      subtitle: string;
      count?: string;
    };

export interface RouteLabel {
  routeId: string;
  location: LatLng;
  label: string;
  pillColor: PillColor;
}

const MAXIMUM_NAME_LENGTH = 32;
const MAXIMUM_COUNT = 99;
const ROUTE_SAMPLE_COUNT = 40;

function truncateName(name: string | null | undefined): string {
  const characters = [...(name ?? '')];
  return characters.length > MAXIMUM_NAME_LENGTH
    ? `${characters
        .slice(0, MAXIMUM_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}

export function getPinAppearance({
  pin,
  members,
  isSelected,
}: PinCluster): PinAppearance {
  if (pin.label) {
    return {
      shape: 'pill',
      label:
        members.length > 1 ? `${pin.label}  +${members.length - 1}` : pin.label,
      pillColor: isSelected ? 'coral' : 'navy',
    };
  }
  return {
    shape: isSelected ? 'drop' : 'disc',
    icon: pin.icon,
    color: pin.color,
    title: truncateName(pin.title),
    subtitle: truncateName(pin.subtitle),
    ...(members.length > 1 &&
      !isSelected && {
        count: String(Math.min(members.length, MAXIMUM_COUNT)),
      }),
  };
}

function samplePoints(points: LatLng[], sampleCount: number): LatLng[] {
  const stride = Math.ceil(points.length / sampleCount);
  return points.filter((_, index) => index % stride === 0);
}

/** Puts each label where its route is farthest from the other routes, or halfway along a single route. */
export function listRouteLabels(routes: MapRouteLine[]): RouteLabel[] {
  return routes.flatMap(route => {
    if (!route.label || route.points.length === 0) {
      return [];
    }
    const otherPoints = routes
      .filter(other => other !== route)
      .flatMap(other => samplePoints(other.points, 4 * ROUTE_SAMPLE_COUNT));
    let location = route.points[Math.floor(route.points.length / 2)];
    let largestGapM = 0;
    for (const point of otherPoints.length > 0
      ? samplePoints(route.points, ROUTE_SAMPLE_COUNT)
      : []) {
      const gapM = Math.min(
        ...otherPoints.map(other => computeDistanceM(point, other)),
      );
      if (gapM > largestGapM) {
        largestGapM = gapM;
        location = point;
      }
    }
    return {
      routeId: route.id,
      location,
      label: route.label,
      pillColor: route.isAlternative ? 'white' : 'blue',
    };
  });
}
