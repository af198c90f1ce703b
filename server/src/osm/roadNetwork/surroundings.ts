import {
  computeDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@okolo/map-core/geo';
import type { OsmWay } from '@okolo/map-core/osm';
import { RoadClass } from '@okolo/map-core/routing';
import { driveSide } from '@rapideditor/country-coder';
import { findCountryCode } from '../countryCode';
import { findHighway } from './profiles/highways';
import { getWayPoint } from './wayPoints';

/** About 550 m from south to north. */
const BIN_SIZE_DEGREES = 0.005;
const BINS_PER_ROW = 2 ** 17;
/** Kilometres of public road per square kilometre from which an area counts as a town. */
const URBAN_DENSITY_KM_PER_KM2 = 5;
const NEIGHBOURING_BINS = [-BINS_PER_ROW, 0, BINS_PER_ROW].flatMap(row => [
  row - 1,
  row,
  row + 1,
]);

export interface Surroundings {
  countryCode: string | null;
  isLeftHandTraffic: boolean;
  isUrban: boolean;
}

function getBin({ lat, lng }: LatLng): number {
  return (
    Math.floor(lat / BIN_SIZE_DEGREES) * BINS_PER_ROW +
    Math.floor((lng + 180) / BIN_SIZE_DEGREES)
  );
}

function sumRoadLengthsByBin(ways: OsmWay[]): Map<number, number> {
  const lengthsM = new Map<number, number>();
  for (const way of ways) {
    if ((findHighway(way.tags)?.roadClass ?? Infinity) > RoadClass.Street) {
      continue;
    }
    for (let index = 1; index < way.nodeIds.length; index++) {
      const point = getWayPoint(way, index);
      const lengthM = computeDistanceM(getWayPoint(way, index - 1), point);
      if (lengthM > 0) {
        lengthsM.set(
          getBin(point),
          (lengthsM.get(getBin(point)) ?? 0) + lengthM,
        );
      }
    }
  }
  return lengthsM;
}

/** Answers are shared by all points of a bin, and depend only on the roads nearby. */
export function createSurroundingsLookup(
  ways: OsmWay[],
): (point: LatLng) => Surroundings {
  const lengthsM = sumRoadLengthsByBin(ways);
  const surroundingsByBin = new Map<number, Surroundings>();

  function computeSurroundings(point: LatLng): Surroundings {
    const [lat, lng] = [point.lat, point.lng].map(
      degrees =>
        (Math.floor(degrees / BIN_SIZE_DEGREES) + 0.5) * BIN_SIZE_DEGREES,
    );
    const binAreaKm2 =
      ((BIN_SIZE_DEGREES * METRES_PER_DEGREE) / 1000) ** 2 *
      Math.cos(lat * RADIANS_PER_DEGREE);
    const lengthKm =
      NEIGHBOURING_BINS.reduce(
        (sum, offset) => sum + (lengthsM.get(getBin(point) + offset) ?? 0),
        0,
      ) / 1000;
    return {
      countryCode: findCountryCode({ lat, lng }),
      isLeftHandTraffic: driveSide([lng, lat]) === 'left',
      isUrban:
        lengthKm / (NEIGHBOURING_BINS.length * binAreaKm2) >=
        URBAN_DENSITY_KM_PER_KM2,
    };
  }

  return point => {
    const surroundings =
      surroundingsByBin.get(getBin(point)) ?? computeSurroundings(point);
    surroundingsByBin.set(getBin(point), surroundings);
    return surroundings;
  };
}
