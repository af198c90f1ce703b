import {
  createPlaceholders,
  type SqliteDatabase,
  type SqlValue,
} from '../../chunks';
import { splitAtAntimeridian, type Bbox } from '../../geo';
import { decodePolyline } from '../../routing';
import { MICRODEGREES_PER_DEGREE } from '../../places';
import { toMicrodegrees } from '../documents/searchDocument';
import {
  formatExpression,
  type ExpressionSyntax,
} from '../query/termExpression';
import { getOrderConstants } from '../ranking/score';
import type {
  AddressRequest,
  AddressRow,
  Candidate,
  CandidateRequest,
  SearchSource,
  StreetShape,
} from '../types';
import { loadEntities, POINT_COLUMNS } from './sqliteEntities';
import { POLYLINE_SEPARATOR } from './tables';

type Condition = [sql: string, ...params: SqlValue[]];

const FTS5_SYNTAX: ExpressionSyntax = {
  and: 'AND',
  or: 'OR',
  formatTerm: (term, isPrefix) => `"${term}"${isPrefix ? '*' : ''}`,
};

function combineConditions(
  conditions: (Condition | null | undefined | '')[],
  operator: 'AND' | 'OR',
): Condition {
  const present = conditions.filter(condition => Array.isArray(condition));
  return [
    `(${present.map(([sql]) => sql).join(` ${operator} `)})`,
    ...present.flatMap(([, ...params]) => params),
  ];
}

/** `sql` receives the west, east, south and north of the box. */
function createBboxCondition(sql: string, bbox: Bbox): Condition {
  const conditions = splitAtAntimeridian(bbox).map(
    ([west, south, east, north]): Condition => [
      sql,
      ...[west, east, south, north].map(toMicrodegrees),
    ],
  );
  return combineConditions(conditions, 'OR');
}

const POINT_IN_BBOX_SQL =
  'item.lng BETWEEN ? AND ? AND item.lat BETWEEN ? AND ?';

function findCandidates(
  database: SqliteDatabase,
  { expression, center, kinds, bbox, countryCode, limit }: CandidateRequest,
): Promise<Candidate[]> {
  const [where, ...params] = combineConditions(
    [
      expression && [
        'search_terms MATCH ?',
        formatExpression(expression, FTS5_SYNTAX),
      ],
      kinds && [`kind IN (${createPlaceholders(kinds.length)})`, ...kinds],
      bbox && createBboxCondition(POINT_IN_BBOX_SQL, bbox),
      countryCode && ['country_code = ?', countryCode],
    ],
    'AND',
  );
  // CROSS JOIN keeps the full-text index as the outer loop.
  const from = expression
    ? 'search_terms CROSS JOIN search_documents AS item ON item.rowid = search_terms.rowid'
    : 'search_documents AS item';
  const { lngScale, floor } = getOrderConstants(center);
  const latDelta = `(item.lat / ${MICRODEGREES_PER_DEGREE}.0 - ?)`;
  const lngDelta = `(180 - abs(180 - abs(item.lng / ${MICRODEGREES_PER_DEGREE}.0 - ?)))`;
  return database.execute<Candidate>(
    `SELECT kind, source_ref AS sourceRef, ${POINT_COLUMNS}, prominence, country_code AS countryCode,
       tags, name_keys AS nameKeys
     FROM ${from} WHERE ${where}
     ORDER BY (${latDelta} * ${latDelta} + ${lngDelta} * ${lngDelta} * ? + ?) / (prominence * prominence)
     LIMIT ?`,
    [
      ...params,
      center.lat,
      center.lat,
      center.lng,
      center.lng,
      lngScale,
      floor,
      limit,
    ],
  );
}

function findAddresses(
  database: SqliteDatabase,
  { bbox, street }: AddressRequest,
): Promise<AddressRow[]> {
  const [where, ...params] = combineConditions(
    [
      createBboxCondition(POINT_IN_BBOX_SQL, bbox),
      street && [
        `street IN (${createPlaceholders(street.names.length)})`,
        ...street.names,
      ],
      street && ['instr(house_number, ?) > 0', street.digits],
    ],
    'AND',
  );
  return database.execute<AddressRow>(
    `SELECT source_ref AS sourceRef, street, house_number AS houseNumber, ${POINT_COLUMNS}
     FROM addresses AS item INDEXED BY ${street ? 'addresses_street' : 'addresses_location'} WHERE ${where}`,
    params,
  );
}

async function findStreetShapes(
  database: SqliteDatabase,
  bbox: Bbox,
): Promise<StreetShape[]> {
  const [where, ...params] = createBboxCondition(
    'east >= ? AND west <= ? AND north >= ? AND south <= ?',
    bbox,
  );
  const rows = await database.execute<{ sourceRef: string; polylines: string }>(
    `SELECT source_ref AS sourceRef, polylines FROM streets
     WHERE rowid IN (SELECT id FROM street_bounds WHERE ${where})`,
    params,
  );
  return rows.map(({ sourceRef, polylines }) => ({
    sourceRef,
    lines: polylines
      .split(POLYLINE_SEPARATOR)
      .map(polyline => decodePolyline(polyline)),
  }));
}

/** Searches the database into which the phone merges its downloaded chunks. */
export function createSqliteSource(database: SqliteDatabase): SearchSource {
  return {
    findCandidates: request => findCandidates(database, request),
    loadEntities: (kind, sourceRefs) =>
      loadEntities(database, kind, sourceRefs),
    findAddresses: request => findAddresses(database, request),
    findStreetShapes: bbox => findStreetShapes(database, bbox),
  };
}
