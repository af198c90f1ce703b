import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  computeViewBbox,
  insetBbox,
  normalizeBbox,
  resolveCameraTarget,
} from '.';
import { containsPoint } from '../geo';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const CURRENT = { zoom: 12, bearing: 40, pitch: 30 };
const ORIGIN = { lat: 0, lng: 0 };

it('keeps the zoom, bearing and pitch that a target leaves out', () => {
  expect(
    resolveCameraTarget(
      { center: ORIGIN, pitch: 0 },
      CURRENT,
      SIZE,
      NO_PADDING,
    ),
  ).toEqual({
    center: ORIGIN,
    zoom: 12,
    bearing: 40,
    pitch: 0,
  });
});

it('fits a single point at the maximum zoom, north up', () => {
  expect(
    resolveCameraTarget(
      { bbox: [0, 0, 0, 0], maximumZoom: 16 },
      CURRENT,
      SIZE,
      NO_PADDING,
    ),
  ).toEqual({
    center: ORIGIN,
    zoom: 16,
    bearing: 0,
    pitch: 0,
  });
});

it('centres a box that crosses the antimeridian on the short side', () => {
  const camera = resolveCameraTarget(
    { bbox: [176, -19, -178, -16] },
    CURRENT,
    SIZE,
    NO_PADDING,
  );

  expect(camera.center.lng).toBeCloseTo(179);
});

it('gives a finite zoom when the padding covers the whole view', () => {
  const camera = resolveCameraTarget({ bbox: [0, 0, 1, 1] }, CURRENT, SIZE, {
    ...NO_PADDING,
    bottom: 900,
  });

  expect(camera.zoom).toBeCloseTo(5.08);
});

it('shows every corner of a fitted box inside the padding', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const inset = fc.nat(120);
  const paddings = fc.record({
    top: inset,
    right: inset,
    bottom: inset,
    left: inset,
  });
  fc.assert(
    fc.property(
      degrees(-170, 160),
      degrees(-60, 60),
      degrees(0, 10),
      degrees(0, 10),
      paddings,
      (west, south, width, height, padding) => {
        const camera = resolveCameraTarget(
          { bbox: [west, south, west + width, south + height] },
          CURRENT,
          SIZE,
          padding,
        );

        const visible = insetBbox(
          computeViewBbox(camera, SIZE, padding),
          SIZE,
          padding,
        );

        expect(containsPoint(visible, { lat: south, lng: west })).toBe(true);
        expect(
          containsPoint(visible, { lat: south + height, lng: west + width }),
        ).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

it('puts the bottom padding to the west when the camera faces east', () => {
  const camera = { center: ORIGIN, zoom: 3, bearing: 90, pitch: 0 };

  const [west, , east] = computeViewBbox(
    camera,
    { width: 512, height: 1024 },
    { ...NO_PADDING, bottom: 512 },
  );

  expect(west).toBeCloseTo(-67.5);
  expect(east).toBeCloseTo(22.5);
});

it.each([
  [
    [170, 0, 190, 1],
    [170, 0, -170, 1],
  ],
  [
    [0, 0, 180, 1],
    [0, 0, 180, 1],
  ],
  [
    [-200, 0, 200, 1],
    [-180, 0, 180, 1],
  ],
])('normalizes the bounds %j to %j', (bbox, expected) => {
  expect(normalizeBbox(bbox)).toEqual(expected);
});
