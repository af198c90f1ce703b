import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTileAt, getTileBbox, offsetPoint, type Bbox } from '../geo';
import {
  Coverage,
  createCorridorBboxes,
  formatChunkId,
  parseChunkId,
  snapToCells,
  traceCellOutlines,
} from '.';

const YEREVAN = { lat: 40.18, lng: 44.51 };
const GYUMRI = { lat: 40.79, lng: 43.85 };

test('parses the id that it formats', () => {
  const key = { layer: 'places', tile: { z: 13, x: 5108, y: 3095 } } as const;

  expect(formatChunkId(key)).toBe('places-13-5108-3095');
  expect(parseChunkId('places-13-5108-3095')).toEqual(key);
});

test('covers the whole cell that a box touches, and no other', () => {
  const coverage = new Coverage([
    [YEREVAN.lng, YEREVAN.lat, YEREVAN.lng, YEREVAN.lat],
  ]);
  const [west, south] = getTileBbox(getTileAt(YEREVAN, 12));

  expect(
    coverage.containsPoint({ lat: south + 0.001, lng: west + 0.001 }),
  ).toBe(true);
  expect(
    coverage.containsPoint({ lat: south + 0.001, lng: west - 0.001 }),
  ).toBe(false);
});

test('contains the tile of a covered point at every zoom', () => {
  const coverage = new Coverage([[44.5, 40.1, 44.6, 40.2]]);

  for (let zoom = 0; zoom <= 14; zoom++) {
    expect(coverage.containsTile(getTileAt(YEREVAN, zoom))).toBe(true);
  }
});

test('covers both sides of the antimeridian', () => {
  const coverage = new Coverage([[179.9, -17, -179.9, -16.7]]);

  expect(
    [179.95, -179.95, 0].map(lng =>
      coverage.containsPoint({ lat: -16.8, lng }),
    ),
  ).toEqual([true, true, false]);
});

test('snapping a box keeps its cells', () => {
  const lng = fc.double({ min: -180, max: 180, noNaN: true });
  const lat = fc.double({ min: -84, max: 80, noNaN: true });

  fc.assert(
    fc.property(lng, lng, lat, (west, east, south) => {
      const bbox: Bbox = [west, south, east, south + 1];
      expect(new Coverage(snapToCells(bbox)).ranges).toEqual(
        new Coverage([bbox]).ranges,
      );
    }),
    { seed: 1 },
  );
});

test('a corridor covers every point within 1 km of the line', () => {
  const coverage = new Coverage(createCorridorBboxes([YEREVAN, GYUMRI]));
  const offsetM = fc.integer({ min: -700, max: 700 });

  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1000 }),
      offsetM,
      offsetM,
      (permille, eastM, northM) => {
        const point = {
          lat: YEREVAN.lat + ((GYUMRI.lat - YEREVAN.lat) * permille) / 1000,
          lng: YEREVAN.lng + ((GYUMRI.lng - YEREVAN.lng) * permille) / 1000,
        };
        return coverage.containsPoint(offsetPoint(point, eastM, northM));
      },
    ),
    { seed: 1 },
  );
});

test('a corridor leaves out the corners of its bounding box', () => {
  const coverage = new Coverage(createCorridorBboxes([YEREVAN, GYUMRI]));

  expect(coverage.containsPoint({ lat: GYUMRI.lat, lng: YEREVAN.lng })).toBe(
    false,
  );
});

test.each([
  { name: 'one cell', rows: ['#'], edgeCounts: [4] },
  { name: 'an L shape', rows: ['#.', '##'], edgeCounts: [8] },
  {
    name: 'cells that touch at a corner',
    rows: ['#.', '.#'],
    edgeCounts: [4, 4],
  },
  { name: 'a ring with a hole', rows: ['###', '#.#', '###'], edgeCounts: [12] },
])('outlines $name', ({ rows, edgeCounts }) => {
  const cells = rows.flatMap((row, y) =>
    [...row].flatMap((mark, x) => (mark === '#' ? [{ x, y }] : [])),
  );

  expect(traceCellOutlines(cells).map(ring => ring.length - 1)).toEqual(
    edgeCounts,
  );
});
