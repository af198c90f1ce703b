import { Coverage } from '@okolo/map-core/chunks';
import { computeLocalRoutes } from './localRoutes';

const MZIANI = { lat: 41.9, lng: 41.78 };
const TBILISI = { lat: 41.7, lng: 44.8 };

const maps = {
  version: 1,
  coverage: new Coverage([[41.75, 41.88, 41.8, 41.92]]),
  database: { execute: async () => [] },
};

it.each([
  ['origin', [TBILISI, MZIANI], 0],
  ['stop', [MZIANI, TBILISI, MZIANI], 1],
  ['destination', [MZIANI, TBILISI], 1],
])(
  'names the %s that is outside the downloaded areas',
  async (_, waypoints, waypointIndex) => {
    await expect(
      computeLocalRoutes(
        maps,
        { mode: 'car', waypoints },
        new AbortController().signal,
      ),
    ).rejects.toMatchObject({
      failure: { code: 'outside_downloads', waypointIndex },
    });
  },
);
