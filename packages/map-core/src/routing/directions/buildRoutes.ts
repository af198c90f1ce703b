import { Access, RoadField, RoadFlag, type RoadLabel } from '../cell/format';
import { FEATURE_FLAGS, type CostModel } from '../graph/costModel';
import { encodeCoordinates } from '../polyline';
import type { Path } from '../search/path';
import type { Snap } from '../snapping/snap';
import {
  ROUTE_FEATURES,
  type GeometryRange,
  type Route,
  type RouteFeature,
  type RouteLeg,
  type RouteStep,
} from '../types';
import { listSegments, sumSegments, type Segment } from './segments';
import { buildSteps, roundToTenth, type Leg } from './steps';

/** Joins consecutive segments with the same value into ranges, and leaves out the value 0. */
function listRanges(
  segments: Segment[],
  getValue: (segment: Segment) => number,
): (GeometryRange & { value: number })[] {
  const ranges: (GeometryRange & { value: number })[] = [];
  for (const segment of segments) {
    const { startIndex, endIndex } = segment;
    const value = getValue(segment);
    if (value === 0 || startIndex === endIndex) {
      continue;
    }
    const last = ranges.at(-1);
    if (last?.value === value && last.endIndex === startIndex) {
      last.endIndex = endIndex;
    } else {
      ranges.push({ startIndex, endIndex, value });
    }
  }
  return ranges;
}

function listFeatures(
  segments: Segment[],
  { modeIndex, relevantFlags }: CostModel,
): RouteFeature[] {
  const flags =
    segments.reduce((union, segment) => union | segment.flags, 0) &
    relevantFlags;
  return ROUTE_FEATURES.filter(feature =>
    feature === 'private'
      ? segments.some(
          ({ graph, directedEdge }) =>
            graph.cell.getRoadField(
              directedEdge,
              RoadField.Access + modeIndex,
            ) === Access.Private,
        )
      : flags & FEATURE_FLAGS[feature],
  );
}

function getRoadKey({ name, ref }: RoadLabel): string | undefined {
  return name?.nameLocal ?? ref;
}

/** The longest road, preferring one that is not in `usedRoadKeys`. Adds the route's roads to that set. */
function findVia(segments: Segment[], usedRoadKeys: Set<string>): Route['via'] {
  const roads = new Map<
    string,
    { label: RoadLabel; distanceM: number; isNew: boolean }
  >();
  for (const { label, distanceM } of segments) {
    const key = getRoadKey(label);
    if (key !== undefined) {
      const road = roads.get(key) ?? {
        label,
        distanceM: 0,
        isNew: !usedRoadKeys.has(key),
      };
      road.distanceM += distanceM;
      roads.set(key, road);
      usedRoadKeys.add(key);
    }
  }
  const [longest] = [...roads.values()].sort(
    (first, second) =>
      Number(second.isNew) - Number(first.isNew) ||
      second.distanceM - first.distanceM,
  );
  return longest
    ? { street: longest.label.name ?? null, ref: longest.label.ref ?? null }
    : null;
}

function measureSegments(
  segments: Segment[],
): Pick<Route, 'distanceM' | 'durationS'> {
  return {
    distanceM: roundToTenth(sumSegments(segments, 'distanceM')),
    durationS: roundToTenth(sumSegments(segments, 'durationS')),
  };
}

function buildRoute(
  paths: Path[],
  snaps: Snap[],
  model: CostModel,
  usedRoadKeys: Set<string>,
): Route {
  const coordinates: number[] = [];
  const legs: Leg[] = paths.map((path, index) => ({
    path,
    destination: snaps[index + 1],
    segments: listSegments(path, model, coordinates),
  }));
  if (coordinates.length === 2) {
    // A route without length is still a line.
    coordinates.push(...coordinates);
  }
  const steps: RouteStep[] = [];
  const routeLegs = legs.map((leg, index): RouteLeg => {
    const firstStepIndex = steps.length;
    steps.push(
      ...buildSteps(leg, index === legs.length - 1, model, coordinates),
    );
    return { ...measureSegments(leg.segments), firstStepIndex };
  });
  const segments = ([] as Segment[]).concat(...legs.map(leg => leg.segments));
  const speedLimits = listRanges(
    model.isMotorised ? segments : [],
    ({ graph, directedEdge }) =>
      graph.cell.getRoadField(directedEdge, RoadField.SpeedLimit),
  );
  const { distanceM, durationS } = measureSegments(segments);
  return {
    distanceM,
    durationS,
    polyline: encodeCoordinates(coordinates),
    steps,
    legs: routeLegs,
    via: findVia(segments, usedRoadKeys),
    speedLimits: speedLimits.map(({ startIndex, endIndex, value }) => ({
      startIndex,
      endIndex,
      speedLimitKmh: value,
    })),
    tunnels: listRanges(segments, ({ flags }) => flags & RoadFlag.Tunnel).map(
      ({ startIndex, endIndex }) => ({ startIndex, endIndex }),
    ),
    features: listFeatures(segments, model),
  };
}

/** `pathsByRoute` has one path per leg for each route. */
export function buildRoutes(
  pathsByRoute: Path[][],
  snaps: Snap[],
  model: CostModel,
): Route[] {
  const usedRoadKeys = new Set<string>();
  return pathsByRoute.map(paths =>
    buildRoute(paths, snaps, model, usedRoadKeys),
  );
}
