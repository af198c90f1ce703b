import type { LatLng } from '../geo';

/** Coordinates of the graph and of polylines are integers in this unit, about 1.1 m. */
export const UNITS_PER_DEGREE = 1e5;

const CHARACTER_OFFSET = 63;
const CONTINUATION_BIT = 0x20;

/** Encodes `lat, lng` pairs, in units of 1e-5 degrees, in Google's polyline format. */
export function encodeCoordinates(coordinates: number[]): string {
  let polyline = '';
  for (let index = 0; index < coordinates.length; index++) {
    const delta = coordinates[index] - (index < 2 ? 0 : coordinates[index - 2]);
    let value = (delta << 1) ^ (delta >> 31);
    for (; value >= CONTINUATION_BIT; value >>= 5) {
      polyline += String.fromCharCode(
        ((value & 0x1f) | CONTINUATION_BIT) + CHARACTER_OFFSET,
      );
    }
    polyline += String.fromCharCode(value + CHARACTER_OFFSET);
  }
  return polyline;
}

export function encodePolyline(points: LatLng[]): string {
  return encodeCoordinates(
    points.flatMap(({ lat, lng }) => [
      Math.round(lat * UNITS_PER_DEGREE),
      Math.round(lng * UNITS_PER_DEGREE),
    ]),
  );
}

export function decodePolyline(polyline: string): LatLng[] {
  let index = 0;
  const readDelta = (): number => {
    let value = 0;
    let group = CONTINUATION_BIT;
    for (let shift = 0; group >= CONTINUATION_BIT; shift += 5) {
      group = polyline.charCodeAt(index++) - CHARACTER_OFFSET;
      value |= (group & 0x1f) << shift;
    }
    return (value >>> 1) ^ -(value & 1);
  };
  const points: LatLng[] = [];
  let lat = 0;
  let lng = 0;
  while (index < polyline.length) {
    lat += readDelta();
    lng += readDelta();
    points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });
  }
  return points;
}
