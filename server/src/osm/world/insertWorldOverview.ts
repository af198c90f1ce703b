import { MAXIMUM_TILE_ZOOM } from '@okolo/map-core/tiles';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { insertRows } from '../bulkWrite';
import { encodeLines, encodePolygons, MERCATOR_SRID } from '../geometry/ewkb';
import { createMapFeatureRow } from '../mapFeatures/mapFeature';
import type { AtlasScale } from './atlas';

const SCALES: { scale: AtlasScale; minZoom: number; maxZoom: number }[] = [
  { scale: '110m', minZoom: 0, maxZoom: 2 },
  { scale: '50m', minZoom: 3, maxZoom: 5 },
  { scale: '10m', minZoom: 6, maxZoom: MAXIMUM_TILE_ZOOM },
];
const PIECE_VERTEX_COUNT = 4096;

/** Inserts the land, borders, countries and cities that the map shows outside the imported regions. */
export async function insertWorldOverview(database: Database): Promise<void> {
  // Every server start loads the migrations, and these modules read megabytes of data.
  const { readAtlas } = await import('./atlas');
  const { createWorldCities } = await import('./worldCities');
  const { createWorldCountries } = await import('./worldCountries');

  const localities = createWorldCities();
  for (const { scale, minZoom, maxZoom } of SCALES) {
    const atlas = readAtlas(scale);
    const polygons = atlas.land.map(polygon =>
      encodePolygons([polygon], MERCATOR_SRID),
    );
    await sql`
      insert into world_land (min_zoom, max_zoom, geometry)
      select ${minZoom}, ${maxZoom}, st_subdivide(st_makevalid(polygon::geometry, 'method=structure keepcollapsed=false'), ${PIECE_VERTEX_COUNT})
      from unnest(${polygons}::text[]) as polygon
    `.execute(database);

    const borders = atlas.borders.map((line, index) =>
      createMapFeatureRow(
        {
          layer: 'boundary',
          properties: {},
          minZoom,
          maxZoom,
          geometry: encodeLines([line], MERCATOR_SRID),
        },
        { sourceRef: `border/${scale}/${index}`, isClipped: false },
      ),
    );
    await insertRows(database, 'mapFeatures', borders);
    if (maxZoom === MAXIMUM_TILE_ZOOM) {
      localities.push(...createWorldCountries(atlas));
    }
  }

  await insertRows(
    database,
    'localities',
    localities.map(({ row }) => row),
  );
  await insertRows(
    database,
    'mapFeatures',
    localities.map(({ row, label }) =>
      createMapFeatureRow(label, {
        sourceRef: row.sourceRef,
        isClipped: false,
      }),
    ),
  );
}
