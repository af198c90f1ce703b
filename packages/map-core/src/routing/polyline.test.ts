import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodePolyline, encodePolyline } from './polyline';

it("encodes the example of the format's specification", () => {
  const points = [
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
    { lat: 43.252, lng: -126.453 },
  ];
  expect(encodePolyline(points)).toBe('_p~iF~ps|U_ulLnnqC_mqNvxq`@');
});

it('decodes what it encodes', () => {
  const createDegrees = (limit: number) =>
    fc
      .integer({ min: -limit * 1e5, max: limit * 1e5 })
      .map(units => units / 1e5);
  fc.assert(
    fc.property(
      fc.array(fc.record({ lat: createDegrees(90), lng: createDegrees(180) })),
      points => {
        expect(decodePolyline(encodePolyline(points))).toEqual(points);
      },
    ),
    { seed: 1 },
  );
});
