import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  computeBearing,
  computeDistanceM,
  containsPoint,
  createBboxAround,
  getBboxCenter,
  getTileAt,
  listTilesInBbox,
  offsetPoint,
} from '.';

it('measures a degree of latitude as 111.2 km', () => {
  expect(
    computeDistanceM({ lat: 40, lng: 44 }, { lat: 41, lng: 44 }),
  ).toBeCloseTo(111_195, 0);
});

it('gives a bearing of 270 towards the west', () => {
  expect(computeBearing({ lat: 0, lng: 10 }, { lat: 0, lng: 9 })).toBe(270);
});

it('finds the centre of a box across the antimeridian', () => {
  expect(getBboxCenter([170, -20, -160, -10])).toEqual({ lat: -15, lng: -175 });
});

it('lists the tiles on both sides of the antimeridian', () => {
  expect(listTilesInBbox([179, 1, -179, 2], 2).map(tile => tile.x)).toEqual([
    3, 0,
  ]);
});

it('clamps the poles to the outermost tiles', () => {
  expect(getTileAt({ lat: -90, lng: 180 }, 3)).toEqual({ z: 3, x: 7, y: 7 });
});

it('includes every point within the radius in the surrounding box', () => {
  const offsetM = fc.integer({ min: -30_000, max: 30_000 });
  fc.assert(
    fc.property(
      fc.integer({ min: -89, max: 89 }),
      fc.constantFrom(-180, -179.9, 0, 179.9),
      offsetM,
      offsetM,
      (lat, lng, eastM, northM) => {
        const point = offsetPoint({ lat, lng }, eastM, northM);
        const bbox = createBboxAround(
          { lat, lng },
          computeDistanceM({ lat, lng }, point) + 1,
        );
        expect(containsPoint(bbox, point)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
