/**
 * The search tables of an offline chunk, and the encoding of their rows. Coordinates are integer
 * microdegrees. A street or locality takes its position and country from its search document.
 */
import type { ChunkTable, SqlValue } from '../../chunks';
import { computeBbox, type Bbox, type LatLng } from '../../geo';
import type { NamedFeature, Names } from '../../names';
import { encodePolyline } from '../../routing';
import { toMicrodegrees } from '../documents/searchDocument';
import { TERM_PUNCTUATION } from '../documents/terms';
import type { AddressRow, SearchDocument } from '../types';

export const SEARCH_DOCUMENT_TABLE: ChunkTable = {
  name: 'search_documents',
  columns: {
    kind: 'TEXT NOT NULL',
    source_ref: 'TEXT NOT NULL',
    lat: 'INTEGER NOT NULL',
    lng: 'INTEGER NOT NULL',
    prominence: 'REAL NOT NULL',
    country_code: 'TEXT',
    tags: 'TEXT NOT NULL',
    name_keys: 'TEXT NOT NULL',
    terms: 'TEXT NOT NULL',
  },
  deviceSchema: [
    'CREATE UNIQUE INDEX search_documents_ref ON search_documents (source_ref, kind)',
    'CREATE INDEX search_documents_location ON search_documents (lat, lng)',
    // The ascii tokenizer keeps every non-ASCII character, so terms are indexed verbatim.
    `CREATE VIRTUAL TABLE search_terms USING fts5(
       terms, content = search_documents, detail = none, columnsize = 0,
       tokenize = "ascii tokenchars '${TERM_PUNCTUATION}'"
     )`,
    `CREATE TRIGGER search_documents_insert AFTER INSERT ON search_documents BEGIN
       INSERT INTO search_terms (rowid, terms) VALUES (new.rowid, new.terms);
     END`,
    `CREATE TRIGGER search_documents_delete AFTER DELETE ON search_documents BEGIN
       INSERT INTO search_terms (search_terms, rowid, terms) VALUES ('delete', old.rowid, old.terms);
     END`,
  ],
};

export const STREET_TABLE: ChunkTable = {
  name: 'streets',
  columns: {
    source_ref: 'TEXT NOT NULL',
    name_local: 'TEXT NOT NULL',
    names: 'TEXT',
    locality_ref: 'TEXT',
    polylines: 'TEXT NOT NULL',
    west: 'INTEGER NOT NULL',
    south: 'INTEGER NOT NULL',
    east: 'INTEGER NOT NULL',
    north: 'INTEGER NOT NULL',
  },
  deviceSchema: [
    'CREATE UNIQUE INDEX streets_ref ON streets (source_ref)',
    'CREATE VIRTUAL TABLE street_bounds USING rtree_i32(id, west, east, south, north)',
    `CREATE TRIGGER streets_insert AFTER INSERT ON streets BEGIN
       INSERT INTO street_bounds VALUES (new.rowid, new.west, new.east, new.south, new.north);
     END`,
    `CREATE TRIGGER streets_delete AFTER DELETE ON streets BEGIN
       DELETE FROM street_bounds WHERE id = old.rowid;
     END`,
  ],
};

export const ADDRESS_TABLE: ChunkTable = {
  name: 'addresses',
  columns: {
    source_ref: 'TEXT NOT NULL',
    street: 'TEXT NOT NULL',
    house_number: 'TEXT NOT NULL',
    lat: 'INTEGER NOT NULL',
    lng: 'INTEGER NOT NULL',
  },
  deviceSchema: [
    'CREATE UNIQUE INDEX addresses_street ON addresses (street, source_ref)',
    'CREATE INDEX addresses_location ON addresses (lat, lng)',
  ],
};

export const LOCALITY_TABLE: ChunkTable = {
  name: 'localities',
  columns: {
    source_ref: 'TEXT NOT NULL',
    name_local: 'TEXT NOT NULL',
    names: 'TEXT',
    west: 'INTEGER NOT NULL',
    south: 'INTEGER NOT NULL',
    east: 'INTEGER NOT NULL',
    north: 'INTEGER NOT NULL',
  },
  deviceSchema: [
    'CREATE UNIQUE INDEX localities_ref ON localities (source_ref)',
  ],
};

export const SEARCH_TABLES = [
  SEARCH_DOCUMENT_TABLE,
  STREET_TABLE,
  ADDRESS_TABLE,
  LOCALITY_TABLE,
];

/** An encoded polyline holds no space. */
export const POLYLINE_SEPARATOR = ' ';

function encodeNames(names: Names): string | null {
  return Object.keys(names).length > 0 ? JSON.stringify(names) : null;
}

export function decodeNames(encoded: string | null): Names {
  return encoded === null ? {} : (JSON.parse(encoded) as Names);
}

export function encodeDocumentRow(document: SearchDocument): SqlValue[] {
  const {
    kind,
    sourceRef,
    lat,
    lng,
    prominence,
    countryCode,
    tags,
    nameKeys,
    terms,
  } = document;
  return [
    kind,
    sourceRef,
    toMicrodegrees(lat),
    toMicrodegrees(lng),
    prominence,
    countryCode,
    tags,
    nameKeys,
    terms,
  ];
}

export function encodeStreetRow(
  street: NamedFeature &
    LatLng & {
      sourceRef: string;
      localityRef: string | null;
      lines: LatLng[][];
    },
): SqlValue[] {
  const { sourceRef, nameLocal, names, localityRef, lines } = street;
  return [
    sourceRef,
    nameLocal,
    encodeNames(names),
    localityRef,
    lines.map(line => encodePolyline(line)).join(POLYLINE_SEPARATOR),
    ...computeBbox([street, ...lines.flat()]).map(toMicrodegrees),
  ];
}

export function encodeAddressRow({
  sourceRef,
  street,
  houseNumber,
  lat,
  lng,
}: AddressRow): SqlValue[] {
  return [
    sourceRef,
    street,
    houseNumber,
    toMicrodegrees(lat),
    toMicrodegrees(lng),
  ];
}

export function encodeLocalityRow(
  locality: NamedFeature & { sourceRef: string; bbox: Bbox },
): SqlValue[] {
  const { sourceRef, nameLocal, names, bbox } = locality;
  return [
    sourceRef,
    nameLocal,
    encodeNames(names),
    ...bbox.map(toMicrodegrees),
  ];
}
