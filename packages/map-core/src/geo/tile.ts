import { splitAtAntimeridian, type Bbox } from './bbox';
import { RADIANS_PER_DEGREE, type LatLng } from './distance';

/** A Web Mercator tile in the XYZ scheme. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

const MAXIMUM_MERCATOR_LAT = 85.0511287798;

/** Web Mercator coordinates in [0, 1], from the north-west corner of the world. */
export function projectToMercator({ lat, lng }: LatLng): {
  x: number;
  y: number;
} {
  const clampedLat = Math.max(
    -MAXIMUM_MERCATOR_LAT,
    Math.min(MAXIMUM_MERCATOR_LAT, lat),
  );
  return {
    x: lng / 360 + 0.5,
    y:
      0.5 -
      Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator(x: number, y: number): LatLng {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lng: x * 360 - 180,
  };
}

export function getTileAt(point: LatLng, z: number): Tile {
  const tileCount = 2 ** z;
  const { x, y } = projectToMercator(point);
  const getIndex = (coordinate: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(coordinate * tileCount)));
  return { z, x: getIndex(x), y: getIndex(y) };
}

export function getTileBbox({ z, x, y }: Tile): Bbox {
  const northWest = unprojectFromMercator(x / 2 ** z, y / 2 ** z);
  const southEast = unprojectFromMercator((x + 1) / 2 ** z, (y + 1) / 2 ** z);
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

/** Every tile of zoom `z` that `bbox` touches. The caller bounds the size of `bbox`. */
export function listTilesInBbox(bbox: Bbox, z: number): Tile[] {
  const tiles: Tile[] = [];
  for (const [west, south, east, north] of splitAtAntimeridian(bbox)) {
    const first = getTileAt({ lat: north, lng: west }, z);
    const last = getTileAt({ lat: south, lng: east }, z);
    for (let y = first.y; y <= last.y; y++) {
      for (let x = first.x; x <= last.x; x++) {
        tiles.push({ z, x, y });
      }
    }
  }
  return tiles;
}
