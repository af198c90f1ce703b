import { expect, test } from 'vitest';
import { parseWebUrl } from '../../src/osm/tagValues';

test('accepts a host with an umlaut on every call, so that repeated imports agree', () => {
  const results = Array.from({ length: 50_000 }, () =>
    parseWebUrl('www.bäcker.example'),
  );

  expect([...new Set(results)]).toEqual(['https://www.bäcker.example']);
});
