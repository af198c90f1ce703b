// Reads Natural Earth from the world-atlas package. Its geometry is spherical, so a ring can cross
// the antimeridian or circle the pole.
import type { Geometry } from 'geojson';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Line, Polygon } from '../geometry/measure';

export type AtlasScale = '110m' | '50m' | '10m';

export interface Atlas {
  land: Polygon[];
  borders: Line[];
  /** `id` is the ISO 3166-1 numeric code, which disputed areas lack. */
  countries: { id?: string; name: string; polygons: Polygon[] }[];
}

type AtlasTopology = Topology<{
  countries: GeometryCollection<{ name: string }>;
  land: GeometryCollection;
}>;

/** Makes longitudes continuous, so that they can exceed ±180. */
function unwrapLine(line: Line, referenceLng: number): Line {
  let previousLng = referenceLng;
  return line.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

function unwrapPolygon(polygon: Polygon): Polygon {
  const rings = polygon.map(ring => unwrapLine(ring, polygon[0][0][0]));
  const polarRings = rings.filter(
    ring => ring[0][0] !== ring[ring.length - 1][0],
  );
  if (polarRings.length === 0) {
    return rings;
  }
  // Antarctica: the longest ring is its coast, which is closed along the pole.
  const coast = polarRings.reduce((a, b) => (b.length > a.length ? b : a));
  return [
    [...coast, [coast[coast.length - 1][0], -90], [coast[0][0], -90], coast[0]],
  ];
}

function listPolygons(geometry: Geometry | null): Polygon[] {
  const polygons =
    geometry?.type === 'MultiPolygon'
      ? geometry.coordinates
      : geometry?.type === 'Polygon'
        ? [geometry.coordinates]
        : [];
  return (polygons as Polygon[]).map(unwrapPolygon);
}

/** Adds a copy, one world width away, of a polygon that extends past the antimeridian. */
function repeatAcrossAntimeridian(polygon: Polygon): Polygon[] {
  const outside = polygon[0].find(([lng]) => Math.abs(lng) > 180);
  if (!outside) {
    return [polygon];
  }
  const shift = -360 * Math.sign(outside[0]);
  return [
    polygon,
    polygon.map(ring => ring.map(([lng, lat]) => [lng + shift, lat])),
  ];
}

export function readAtlas(scale: AtlasScale): Atlas {
  const filePath = createRequire(import.meta.url).resolve(
    `world-atlas/countries-${scale}.json`,
  );
  const topology = JSON.parse(readFileSync(filePath, 'utf8')) as AtlasTopology;
  const { countries, land } = topology.objects;
  return {
    land: feature(topology, land)
      .features.flatMap(({ geometry }) => listPolygons(geometry))
      .flatMap(repeatAcrossAntimeridian),
    borders: mesh(topology, countries, (a, b) => a !== b).coordinates as Line[],
    countries: feature(topology, countries).features.map(
      ({ id, properties, geometry }) => ({
        id: id?.toString(),
        name: properties.name,
        polygons: listPolygons(geometry),
      }),
    ),
  };
}
