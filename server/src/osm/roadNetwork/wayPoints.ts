import type { LatLng } from '@okolo/map-core/geo';
import type { OsmWay } from '@okolo/map-core/osm';

export function getWayPoint({ coordinates }: OsmWay, index: number): LatLng {
  return { lat: coordinates[2 * index + 1], lng: coordinates[2 * index] };
}

export function listWayPoints(way: OsmWay): LatLng[] {
  return way.nodeIds.map((_, index) => getWayPoint(way, index));
}

/** False for a node that the extract lacks. */
export function isLocated({ lat }: LatLng): boolean {
  return !Number.isNaN(lat);
}

export function listLocatedPoints(way: OsmWay): LatLng[] {
  return listWayPoints(way).filter(isLocated);
}
