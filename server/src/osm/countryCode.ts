import type { LatLng } from '@okolo/map-core/geo';
import { iso1A2Code } from '@rapideditor/country-coder';
import { LRUCache } from 'lru-cache';

/** About 100 m, which is the accuracy of the borders of country-coder. */
const CELLS_PER_DEGREE = 1000;
const CACHED_CELL_COUNT = 100_000;

const codesByCell = new LRUCache<number, { code: string | null }>({
  max: CACHED_CELL_COUNT,
});

/** The ISO 3166-1 code, which for a territory such as Puerto Rico is its own. Null on the high seas. */
export function findCountryCode({ lat, lng }: LatLng): string | null {
  const row = Math.round(lat * CELLS_PER_DEGREE);
  const column = Math.round(lng * CELLS_PER_DEGREE);
  const key = row * 360 * CELLS_PER_DEGREE + column;
  let entry = codesByCell.get(key);
  if (!entry) {
    entry = {
      code: iso1A2Code([column / CELLS_PER_DEGREE, row / CELLS_PER_DEGREE], {
        level: 'territory',
      }),
    };
    codesByCell.set(key, entry);
  }
  return entry.code;
}
