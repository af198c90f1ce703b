import type { Category } from '../categories';
import type { ChunkTable, SqlValue } from '../chunks';
import { createPlaceId } from '../osm';
import { AMENITY_FACT_KEYS } from './amenities';
import { CONTACT_FACT_KEYS } from './contacts';
import type { PlaceAddress, PlaceDetail, PlaceSummary } from './types';

export const MICRODEGREES_PER_DEGREE = 1e6;
export const IMPORTANCE_SCALE = 1000;

/** A settlement's name repeats in each of its places, so only the interface languages are shipped. */
const LOCALITY_NAME_KEYS = ['en', 'ru'];
const DISPLAYED_FACT_KEYS = [
  'description',
  'description:en',
  'description:ru',
  ...AMENITY_FACT_KEYS,
  ...CONTACT_FACT_KEYS,
];

export const PLACES_TABLE: ChunkTable = {
  name: 'places',
  columns: {
    source_ref: 'TEXT NOT NULL',
    lat_e6: 'INTEGER NOT NULL',
    lng_e6: 'INTEGER NOT NULL',
    importance_e3: 'INTEGER NOT NULL',
    name_local: 'TEXT',
    names: 'TEXT',
    hours: 'TEXT',
    details: 'TEXT',
    // The columns that repeat from row to row are adjacent, so that deflate matches them as one run.
    address: 'TEXT',
    country_code: 'TEXT',
    time_zone: 'TEXT NOT NULL',
    category: 'TEXT NOT NULL',
  },
  deviceSchema: [
    'CREATE UNIQUE INDEX places_source_ref ON places (source_ref)',
    // Covers the ranking of pins and of nearby places, which therefore reads no table row.
    'CREATE INDEX places_location ON places (lat_e6, lng_e6, importance_e3, category, source_ref)',
  ],
};

/** `names`, `details` and `address` are JSON without its empty members, or null when all are empty. */
export interface LocalPlaceRow {
  source_ref: string;
  lat_e6: number;
  lng_e6: number;
  importance_e3: number;
  name_local: string | null;
  names: string | null;
  hours: string | null;
  details: string | null;
  address: string | null;
  country_code: string | null;
  time_zone: string;
  category: Category;
}

function isEmpty(value: unknown): boolean {
  return (
    value === null ||
    value === false ||
    (typeof value === 'object' && Object.keys(value).length === 0)
  );
}

function encodeJson(value: object): string | null {
  const entries = Object.entries(value).filter(
    ([, member]) => !isEmpty(member),
  );
  return entries.length === 0
    ? null
    : JSON.stringify(Object.fromEntries(entries));
}

function decodeJson<Value extends object>(
  text: string | null,
  defaults: Value,
): Value {
  return text === null ? defaults : { ...defaults, ...JSON.parse(text) };
}

function pickKeys(
  record: Record<string, string>,
  keys: string[],
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => keys.includes(key)),
  );
}

/** Returns the values of `PLACES_TABLE`, in column order. */
export function encodePlaceRow(place: PlaceDetail): SqlValue[] {
  const {
    alternativeNames,
    phone,
    email,
    website,
    brand,
    cuisines,
    facts,
    address,
  } = place;
  const row: LocalPlaceRow = {
    source_ref: place.sourceRef,
    lat_e6: Math.round(place.lat * MICRODEGREES_PER_DEGREE),
    lng_e6: Math.round(place.lng * MICRODEGREES_PER_DEGREE),
    importance_e3: Math.round(place.importance * IMPORTANCE_SCALE),
    name_local: place.nameLocal,
    names: encodeJson(place.names),
    hours: place.hours,
    details: encodeJson({
      alternativeNames,
      phone,
      email,
      website,
      brand,
      cuisines,
      facts: pickKeys(facts, DISPLAYED_FACT_KEYS),
    }),
    address: encodeJson({
      ...address,
      locality: address.locality && {
        ...address.locality,
        names: pickKeys(address.locality.names, LOCALITY_NAME_KEYS),
      },
    }),
    country_code: place.countryCode,
    time_zone: place.timeZone,
    category: place.category,
  };
  return Object.keys(PLACES_TABLE.columns).map(
    column => row[column as keyof LocalPlaceRow],
  );
}

export function decodePlaceSummary(row: LocalPlaceRow): PlaceSummary {
  return {
    id: createPlaceId(row.source_ref),
    sourceRef: row.source_ref,
    nameLocal: row.name_local,
    names: decodeJson(row.names, {}),
    countryCode: row.country_code,
    category: row.category,
    importance: row.importance_e3 / IMPORTANCE_SCALE,
    lat: row.lat_e6 / MICRODEGREES_PER_DEGREE,
    lng: row.lng_e6 / MICRODEGREES_PER_DEGREE,
    hours: row.hours,
    timeZone: row.time_zone,
  };
}

export function decodePlaceDetail(row: LocalPlaceRow): PlaceDetail {
  return {
    ...decodePlaceSummary(row),
    ...decodeJson(row.details, {
      alternativeNames: [],
      phone: null,
      email: null,
      website: null,
      brand: null,
      cuisines: [],
      facts: {},
    }),
    address: decodeJson<PlaceAddress>(row.address, {
      houseNumber: null,
      street: null,
      isApproximate: false,
      postcode: null,
      locality: null,
    }),
    isRetired: false,
  };
}
