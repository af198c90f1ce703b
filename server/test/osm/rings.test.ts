import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Line } from '../../src/osm/geometry/measure';
import { closeRing, joinWays, nestRings } from '../../src/osm/geometry/rings';
import { createSquare } from '../support/extractBuilder';

test('joins the ways of a ring in any order and direction', () => {
  const ways = [
    [1, 2, 3],
    [3, 4],
    [4, 5, 6],
    [6, 7],
    [7, 1],
  ];
  const shuffledWays = fc.shuffledSubarray(ways, { minLength: ways.length });
  const reversals = fc.array(fc.boolean(), { minLength: ways.length });
  fc.assert(
    fc.property(shuffledWays, reversals, (members, isReversed) => {
      const [ring, ...otherRings] = joinWays(
        members.map((way, index) =>
          isReversed[index] ? [...way].reverse() : way,
        ),
      );
      expect(otherRings).toEqual([]);
      expect(ring[0]).toBe(ring.at(-1));
      expect(ring.slice(1).sort()).toEqual([1, 2, 3, 4, 5, 6, 7]);
    }),
    { seed: 1 },
  );
});

test('nests an island in a lake as a polygon of its own', () => {
  const [land, lake, island] = [
    createSquare([0, 0], 9),
    createSquare([1, 1], 7),
    createSquare([3, 3], 1),
  ];
  expect(nestRings([island, land, lake])).toEqual([[land, lake], [island]]);
});

test('closes a ring that lacks one side', () => {
  const square = createSquare([0, 0], 1);
  expect(closeRing(square.slice(0, -1))).toEqual(square);
});

test('does not close a nearly straight fragment', () => {
  const fragment: Line = [
    [0, 0],
    [1, 0.1],
    [2, 0],
  ];
  expect(closeRing(fragment)).toBeNull();
});
