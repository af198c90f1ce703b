import type { Bbox } from '@okolo/map-core/geo';
import {
  formatExpression,
  getOrderConstants,
  type AddressRequest,
  type AddressRow,
  type Candidate,
  type CandidateRequest,
  type ExpressionSyntax,
  type SearchSource,
  type StreetShape,
} from '@okolo/map-core/search';
import type { MultiLineString } from 'geojson';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { intersectsBbox } from './bboxCondition';
import { loadEntities } from './entityRepository';

/** About 3 m. Offline chunks hold the same simplified shapes. */
const STREET_TOLERANCE_DEGREES = 0.00003;

const TSQUERY_SYNTAX: ExpressionSyntax = {
  and: '&',
  or: '|',
  formatTerm: (term, isPrefix) => `'${term}'${isPrefix ? ':*' : ''}`,
};

function findCandidates(
  database: Database,
  { expression, center, kinds, bbox, countryCode, limit }: CandidateRequest,
): Promise<Candidate[]> {
  const { lngScale, floor } = getOrderConstants(center);
  const lngDelta = sql`(180 - abs(180 - abs(lng - ${center.lng})))`;
  let query = database
    .selectFrom('searchDocuments')
    .select([
      'kind',
      'sourceRef',
      'lat',
      'lng',
      'prominence',
      'countryCode',
      'tags',
      'nameKeys',
    ])
    .orderBy(
      sql`((lat - ${center.lat}) * (lat - ${center.lat}) + ${lngDelta} * ${lngDelta} * ${lngScale} + ${floor})
        / (prominence * prominence)`,
    )
    .limit(limit);
  if (expression) {
    query = query.where(
      sql<boolean>`terms @@ ${formatExpression(expression, TSQUERY_SYNTAX)}::tsquery`,
    );
  }
  if (kinds) {
    query = query.where('kind', 'in', kinds);
  }
  if (bbox) {
    query = query.where(intersectsBbox('location', bbox));
  }
  if (countryCode) {
    query = query.where('countryCode', '=', countryCode);
  }
  return query.execute();
}

export function findAddresses(
  database: Database,
  { bbox, street }: AddressRequest,
): Promise<AddressRow[]> {
  const query = database
    .selectFrom('addresses')
    .select(['sourceRef', 'street', 'houseNumber', 'lat', 'lng'])
    .where(intersectsBbox('location', bbox));
  if (!street) {
    return query.execute();
  }
  return query
    .where('street', 'in', street.names)
    .where(sql<boolean>`strpos(house_number, ${street.digits}) > 0`)
    .execute();
}

export async function findStreetShapes(
  database: Database,
  bbox: Bbox,
): Promise<StreetShape[]> {
  const rows = await database
    .selectFrom('streets')
    .select([
      'sourceRef',
      sql<MultiLineString>`st_asgeojson(
        st_multi(st_simplify(st_linemerge(geometry), ${STREET_TOLERANCE_DEGREES}, true)), 5
      )::json`.as('shape'),
    ])
    .where(intersectsBbox('geometry', bbox))
    .execute();
  return rows.map(({ sourceRef, shape }) => ({
    sourceRef,
    lines: shape.coordinates.map(line =>
      line.map(([lng, lat]) => ({ lat, lng })),
    ),
  }));
}

export function createPostgresSource(database: Database): SearchSource {
  return {
    findCandidates: request => findCandidates(database, request),
    loadEntities: (kind, sourceRefs) =>
      loadEntities(database, kind, sourceRefs),
    findAddresses: request => findAddresses(database, request),
    findStreetShapes: bbox => findStreetShapes(database, bbox),
  };
}
