import type { Category } from '@okolo/map-core/categories';
import type { NamedFeature, Names } from '@okolo/map-core/names';
import type { DocumentKind, SearchEntity } from '@okolo/map-core/search';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';

const ENTITY_COLUMNS = [
  'sourceRef',
  'nameLocal',
  'names',
  'countryCode',
  'lat',
  'lng',
] as const;

function selectLocality(
  sourceRef: RawBuilder<unknown>,
): AliasedRawBuilder<NamedFeature | null, 'locality'> {
  return sql<NamedFeature | null>`(
    select json_build_object('nameLocal', parent.name_local, 'names', parent.names)
    from localities as parent where parent.source_ref = ${sourceRef}
  )`.as('locality');
}

const localityColumn = selectLocality(sql`locality_ref`);
const countryColumn = selectLocality(
  sql`nullif('country/' || localities.country_code, localities.source_ref)`,
);

async function loadPlaces(
  database: Database,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  const rows = await database
    .selectFrom('places')
    .select([
      ...ENTITY_COLUMNS,
      'category',
      'hours',
      'timeZone',
      'houseNumber',
      'street',
      'streetNames',
      localityColumn,
    ])
    .where(sql<boolean>`source_ref = any(${sourceRefs})`)
    .where('retiredAt', 'is', null)
    .$narrowType<{ names: Names; streetNames: Names; category: Category }>()
    .execute();
  return rows.map(({ street, streetNames, ...place }) => ({
    ...place,
    kind: 'place',
    street: {
      nameLocal: street,
      names: streetNames,
      countryCode: place.countryCode,
    },
  }));
}

async function loadStreets(
  database: Database,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  const rows = await database
    .selectFrom('streets')
    .select([...ENTITY_COLUMNS, localityColumn])
    .where(sql<boolean>`source_ref = any(${sourceRefs})`)
    .$narrowType<{ names: Names }>()
    .execute();
  return rows.map(street => ({ ...street, kind: 'street' }));
}

async function loadLocalities(
  database: Database,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  const rows = await database
    .selectFrom('localities')
    .select([
      ...ENTITY_COLUMNS,
      'kind as localityKind',
      countryColumn,
      'west',
      'south',
      'east',
      'north',
    ])
    .where(sql<boolean>`source_ref = any(${sourceRefs})`)
    .where('isSuperseded', '=', false)
    .$narrowType<{ names: Names }>()
    .execute();
  return rows.map(({ west, south, east, north, ...locality }) => ({
    ...locality,
    kind: 'locality',
    bbox: [west, south, east, north],
  }));
}

export function loadEntities(
  database: Database,
  kind: DocumentKind,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  return { place: loadPlaces, street: loadStreets, locality: loadLocalities }[
    kind
  ](database, sourceRefs);
}
