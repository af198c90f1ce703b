import { listTilesInBbox, type LatLng } from '@okolo/map-core/geo';
import { sql } from 'kysely';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { renderTiles } from '../../src/features/tiles/service';
import { importOsm } from '../../src/osm/importOsm';
import { startTestServer } from '../support/testServer';
import { isOcean } from '../support/vectorTiles';

const { context, api } = await startTestServer();
const { database } = context;

function importExtract(name: string) {
  return importOsm(context, {
    source: path.join(
      process.env.REAL_DATA_DIRECTORY!,
      'osm',
      `${name}.osm.pbf`,
    ),
  });
}

async function countRegionRows(
  table: 'places' | 'streetSegments',
  regionId: number,
) {
  const { rowCount } = await database
    .selectFrom(table)
    .select(sql<number>`count(*)`.as('rowCount'))
    .where(sql<boolean>`${regionId} = any(region_ids)`)
    .executeTakeFirstOrThrow();
  return rowCount;
}

// The minimum place counts are the named elements with amenity, shop or tourism, less 5%.
test.each([
  ['monaco', 'MC', 669],
  ['chiang-mai', 'TH', 922],
  ['yerevan', 'AM', 379],
  ['batumi-roads', 'GE', 0],
  ['netanya', 'IL', 55],
  ['andorra', 'AD', 1276],
  ['helsinki', 'FI', 1121],
  ['bremen', 'DE', 10_388],
])(
  'imports %s beside the other extracts',
  async (name, countryCode, minimumPlaceCount) => {
    const region = await importExtract(name);
    expect(await countRegionRows('places', region.id)).toBeGreaterThanOrEqual(
      minimumPlaceCount,
    );
    expect(await countRegionRows('streetSegments', region.id)).toBeGreaterThan(
      100,
    );
    const { body } = await api.get('/countries');
    expect(
      body.items.find(
        (country: { code: string }) => country.code === countryCode,
      ).hasData,
    ).toBe(true);
  },
);

describe('after all imports', () => {
  test('does not count the neighbours that an extract touches as having data', async () => {
    const { body } = await api.get('/countries');
    const codes = body.items.flatMap(
      (country: { code: string; hasData: boolean }) =>
        country.hasData ? [country.code] : [],
    );
    expect(codes).toEqual(['AD', 'AM', 'DE', 'FI', 'GE', 'IL', 'MC', 'TH']);
  });

  test.each<[string, LatLng, boolean]>([
    ['Port Hercule', { lat: 43.7353, lng: 7.4265 }, true],
    ['the Rock of Monaco', { lat: 43.7308, lng: 7.4235 }, false],
    ['the sea off Batumi', { lat: 41.655, lng: 41.62 }, true],
    ["Batumi's old town", { lat: 41.651, lng: 41.638 }, false],
    ["Helsinki's Senate Square", { lat: 60.1695, lng: 24.9522 }, false],
    ['Kaisaniemi Bay', { lat: 60.1773, lng: 24.945 }, true],
    ["Netanya's westernmost streets", { lat: 32.276, lng: 34.837 }, false],
    ['the sea off Netanya', { lat: 32.276, lng: 34.82 }, true],
    ['the mouth of the Weser', { lat: 53.548, lng: 8.548 }, true],
  ])('draws %s', async (_name, point, expectedIsOcean) => {
    expect(await isOcean(context, point)).toBe(expectedIsOcean);
  });

  test('renders the same bytes after the same file is imported again', async () => {
    const { bbox } = await importExtract('monaco');
    const tiles = [6, 10, 13, 14].flatMap(zoom => listTilesInBbox(bbox, zoom));
    const renderedBefore = await renderTiles(context, tiles);
    await importExtract('monaco');
    const renderedAfter = await renderTiles(context, tiles);
    expect(renderedAfter.map(({ data }) => data.toString('base64'))).toEqual(
      renderedBefore.map(({ data }) => data.toString('base64')),
    );
  });
});
