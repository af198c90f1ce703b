import { computeDistanceM } from '@okolo/map-core/geo';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { snapToLocationGrid } from '../src/locationGrid';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

it('moves any point by less than 250 m', () => {
  fc.assert(
    fc.property(
      pointArbitrary,
      point => computeDistanceM(point, snapToLocationGrid(point)) < 250,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

it('leaves a snapped point where it is', () => {
  fc.assert(
    fc.property(pointArbitrary, point => {
      const snappedPoint = snapToLocationGrid(point);
      expect(snapToLocationGrid(snappedPoint)).toEqual(snappedPoint);
    }),
    { seed: 2, numRuns: 500 },
  );
});

it('maps a kilometre of a northern street to five points', () => {
  const longitudes = Array.from(
    { length: 100 },
    (_, index) =>
      snapToLocationGrid({ lat: 70, lng: 20 + index * 0.000266 }).lng,
  );
  expect(new Set(longitudes).size).toBe(5);
});
