import type { Category } from '@okolo/map-core/categories';
import {
  createBboxAround,
  splitAtAntimeridian,
  type Bbox,
  type LatLng,
} from '@okolo/map-core/geo';
import type { Names } from '@okolo/map-core/names';
import {
  MAXIMUM_PIN_COUNT,
  type NearbyPlace,
  type PinPlan,
  type PlaceAddress,
  type PlaceDetail,
  type PlaceSummary,
} from '@okolo/map-core/places';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DistanceCursor } from './schemas';

export interface NearbyRange {
  center: LatLng;
  radiusM: number;
  categories: Category[] | null;
  after: DistanceCursor | null;
  rowCount: number;
}

/** About 150 m from north to south. */
const NEAREST_STREET_RADIUS_DEGREES = 0.0014;

const SUMMARY_COLUMNS = sql`
  places.id, places.source_ref, places.name_local, places.names, places.country_code, places.category,
  places.importance, places.lat, places.lng, places.hours, places.time_zone`;

/** The condition for appearing in lists, on the map and in offline maps. */
const IS_LISTED = sql`places.retired_at is null`;

function matchCategories(categories: Category[] | null): RawBuilder<unknown> {
  return categories ? sql`category = any(${categories})` : sql`true`;
}

function matchBboxes(bboxes: Bbox[]): RawBuilder<unknown> {
  const conditions = bboxes.map(
    bbox => sql`places.location && st_makeenvelope(${sql.join(bbox)}, 4326)`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

export async function findNearbyPlaces(
  database: Database,
  { center, radiusM, categories, after, rowCount }: NearbyRange,
): Promise<NearbyPlace[]> {
  const point = sql`geography(st_point(${center.lng}, ${center.lat}, 4326))`;
  const distanceM = sql`(geography(location) <-> ${point})`;
  // Without a filter the scan in distance order ends after `rowCount` rows, and a box would only tempt
  // the planner to sort. With one, the box keeps the search for a rare category local.
  const isInRange = categories
    ? matchBboxes(splitAtAntimeridian(createBboxAround(center, radiusM)))
    : sql`true`;
  // The index orders by distance alone, so ties are fetched whole and then ordered by id.
  const { rows } = await sql<NearbyPlace>`
    select * from (
      select ${SUMMARY_COLUMNS}, ${distanceM} as distance_m
      from places
      where ${IS_LISTED} and ${matchCategories(categories)}
        and ${isInRange}
        and ${after ? sql`(${distanceM}, id) > (${after[0]}, ${after[1]})` : sql`true`}
      order by distance_m
      fetch first ${rowCount} rows with ties
    ) as nearest
    where distance_m <= ${radiusM}
    order by distance_m, id
    limit ${rowCount}`.execute(database);
  return rows;
}

export async function findPins(
  database: Database,
  plan: PinPlan,
): Promise<PlaceSummary[]> {
  const { rows } = await sql<PlaceSummary>`
    select ${SUMMARY_COLUMNS} from (
      select * from (
        select id, importance, row_number() over (
          partition by floor((lng + 180) / ${plan.cellWidth}), floor((lat + 90) / ${plan.cellHeight})
          order by importance desc, id
        ) as cell_rank
        from places
        where ${IS_LISTED} and ${matchBboxes(plan.bboxes)} and ${matchCategories(plan.categories)}
          and importance >= ${plan.minimumImportance}::real
      ) as ranked
      where cell_rank <= ${plan.pinsPerCell}
      order by cell_rank, importance desc, id
      limit ${MAXIMUM_PIN_COUNT}
    ) as pins
    join places using (id)
    order by cell_rank, pins.importance desc, id`.execute(database);
  return rows;
}

interface DetailRow
  extends
    Omit<PlaceDetail, 'address'>,
    Pick<PlaceAddress, 'houseNumber' | 'postcode' | 'isApproximate'> {
  street: string | null;
  streetNames: Names;
  localityName: string | null;
  localityNames: Names | null;
}

async function selectDetails(
  database: Database,
  condition: RawBuilder<unknown>,
): Promise<PlaceDetail[]> {
  // The mapped city outranks the nearest settlement, whose translations apply only if it is the same one.
  const { rows } = await sql<DetailRow>`
    select ${SUMMARY_COLUMNS}, places.alternative_names, postcode,
      case when street is not null then house_number end as house_number,
      coalesce(street, nearest_street.name_local) as street,
      coalesce(nearest_street.names, street_names) as street_names,
      nearest_street.name_local is not null as is_approximate,
      coalesce(city, localities.name_local) as locality_name,
      case when city is null or city = localities.name_local then localities.names end as locality_names,
      phone, email, website, brand, cuisines, facts, retired_at is not null as is_retired
    from places
    left join localities on localities.source_ref = locality_ref
    left join lateral (
      select name_local, names from streets
      where places.street is null and st_dwithin(geometry, places.location, ${NEAREST_STREET_RADIUS_DEGREES})
      order by st_distance(geometry, places.location), source_ref
      limit 1
    ) as nearest_street on true
    where ${condition}
    order by category, coalesce(street, nearest_street.name_local) collate "C", id`.execute(
    database,
  );
  return rows.map(
    ({
      houseNumber,
      street,
      streetNames,
      isApproximate,
      postcode,
      localityName,
      localityNames,
      ...place
    }) => ({
      ...place,
      address: {
        houseNumber,
        street:
          street === null ? null : { nameLocal: street, names: streetNames },
        isApproximate,
        postcode,
        locality:
          localityName === null
            ? null
            : { nameLocal: localityName, names: localityNames ?? {} },
      },
    }),
  );
}

/** Also finds a place that an import retired, since links and saved places outlive it, but not one hidden by moderation. */
export async function findPlace(
  database: Database,
  placeId: string,
): Promise<PlaceDetail | undefined> {
  const [place] = await selectDetails(
    database,
    sql`places.id = ${placeId} and not 'retired_at' = any(overridden_columns)`,
  );
  return place;
}

/** Similar places are adjacent in the result, which makes a chunk compress better. */
export function findPlacesInBbox(
  database: Database,
  bbox: Bbox,
): Promise<PlaceDetail[]> {
  return selectDetails(database, sql`${IS_LISTED} and ${matchBboxes([bbox])}`);
}
