import {
  createBboxAround,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@okolo/map-core/geo';
import type { OsmTags, OsmWay } from '@okolo/map-core/osm';
import { RoadClass } from '@okolo/map-core/routing';
import Flatbush from 'flatbush';
import { findHighway } from './profiles/highways';
import { getWayPoint, listLocatedPoints } from './wayPoints';

const MAXIMUM_OFFSET_M = 22;
/** The cosine of 25 degrees. */
const MINIMUM_PARALLELISM = 0.9;
/** Shares of a sidepath's segments at which the street beside it is looked up. */
const SAMPLE_POSITIONS = [0.2, 0.5, 0.8];

type Segment = [from: LatLng, to: LatLng];

function isSidepathCandidate(tags: OsmTags): boolean {
  if (
    tags.name !== undefined ||
    [tags.footway, tags.cycleway, tags.path].includes('crossing')
  ) {
    return false;
  }
  return (
    tags.footway === 'sidewalk' ||
    tags.is_sidepath === 'yes' ||
    tags.highway === 'cycleway' ||
    (tags.highway === 'path' && tags.bicycle === 'designated')
  );
}

function isNamedStreet(tags: OsmTags): boolean {
  const roadClass = findHighway(tags)?.roadClass ?? Infinity;
  return (
    tags.name !== undefined &&
    roadClass > RoadClass.Motorway &&
    roadClass <= RoadClass.Street &&
    tags.tunnel !== 'yes'
  );
}

/** The distance from `point` on `path` to `street`, or Infinity when the two are not parallel. */
function getParallelOffsetM(
  point: LatLng,
  path: Segment,
  street: Segment,
): number {
  const lngScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const getVector = (from: LatLng, to: LatLng): [number, number] => [
    (to.lng - from.lng) * lngScale,
    to.lat - from.lat,
  ];
  const [pathEast, pathNorth] = getVector(...path);
  const [east, north] = getVector(...street);
  const [pointEast, pointNorth] = getVector(street[0], point);
  const length = Math.hypot(east, north);
  const parallelism =
    Math.abs(pathEast * east + pathNorth * north) /
    (length * Math.hypot(pathEast, pathNorth));
  const share = Math.max(
    0,
    Math.min(1, (pointEast * east + pointNorth * north) / length ** 2),
  );
  return parallelism >= MINIMUM_PARALLELISM
    ? Math.hypot(pointEast - share * east, pointNorth - share * north) *
        METRES_PER_DEGREE
    : Infinity;
}

/**
 * Sidewalks and cycle tracks are mapped without names, but people know them by the street beside
 * them. The returned function gives the tags of that street, or undefined for any other way.
 */
export function createSidepathStreetLookup(
  ways: OsmWay[],
): (way: OsmWay) => OsmTags | undefined {
  const streets = ways
    .filter(way => isNamedStreet(way.tags))
    .flatMap(way =>
      way.nodeIds.slice(1).map((_, index) => ({
        tags: way.tags,
        segment: [
          getWayPoint(way, index),
          getWayPoint(way, index + 1),
        ] as Segment,
      })),
    )
    .filter(({ segment: [from, to] }) => !Number.isNaN(from.lat + to.lat));
  if (streets.length === 0) {
    return () => undefined;
  }
  const index = new Flatbush(streets.length);
  for (const {
    segment: [from, to],
  } of streets) {
    index.add(
      Math.min(from.lng, to.lng),
      Math.min(from.lat, to.lat),
      Math.max(from.lng, to.lng),
      Math.max(from.lat, to.lat),
    );
  }
  index.finish();

  function findStreetBeside(path: Segment): OsmTags | undefined {
    const middle = {
      lat: (path[0].lat + path[1].lat) / 2,
      lng: (path[0].lng + path[1].lng) / 2,
    };
    const [nearest] = index
      .search(...createBboxAround(middle, MAXIMUM_OFFSET_M))
      .map(id => ({
        id,
        offsetM: getParallelOffsetM(middle, path, streets[id].segment),
      }))
      .filter(({ offsetM }) => offsetM <= MAXIMUM_OFFSET_M)
      .sort(
        (first, second) =>
          first.offsetM - second.offsetM || first.id - second.id,
      );
    return nearest && streets[nearest.id].tags;
  }

  return way => {
    if (!isSidepathCandidate(way.tags)) {
      return undefined;
    }
    const points = listLocatedPoints(way);
    const samples = SAMPLE_POSITIONS.map(position => {
      const start = Math.floor(position * (points.length - 1));
      return findStreetBeside([points[start], points[start + 1]]);
    });
    // A path that turns a corner lies beside two streets, and takes neither name.
    const found = samples.filter(tags => tags !== undefined);
    return found.length > samples.length / 2 &&
      found.every(tags => tags.name === found[0].name)
      ? found[0]
      : undefined;
  };
}
