import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPlaceId, getPlaceSourceRef } from './placeId';

test('encodes the type and the number in a UUID', () => {
  expect(createPlaceId('way/255')).toBe('00000000-0000-8001-8000-0000000000ff');
});

test('recovers every source ref from its id', () => {
  const sourceRefs = fc
    .tuple(
      fc.constantFrom('node', 'way', 'relation', 'manual'),
      fc.maxSafeNat(),
    )
    .map(([type, number]) => `${type}/${number}`);
  fc.assert(
    fc.property(
      sourceRefs,
      sourceRef => getPlaceSourceRef(createPlaceId(sourceRef)) === sourceRef,
    ),
    { seed: 1 },
  );
});

test.each(['node/-1', 'area/1', 'node/', 'node/9007199254740992'])(
  'rejects the source ref %s',
  sourceRef => {
    expect(() => createPlaceId(sourceRef)).toThrow('sourceRef must be');
  },
);

test('returns null for a UUID of another entity', () => {
  expect(getPlaceSourceRef('7c9e6679-7425-40de-944b-e07fc1f90ae7')).toBeNull();
});
