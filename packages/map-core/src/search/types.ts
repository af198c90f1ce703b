import type { Category } from '../categories';
import type { Bbox, LatLng } from '../geo';
import type { DisplayName, NamedFeature, Names } from '../names';
import type { TermExpression } from './query/termExpression';

export const DOCUMENT_KINDS = ['place', 'street', 'locality'] as const;
export const SEARCH_KINDS = [...DOCUMENT_KINDS, 'address'] as const;
export const RESULT_KINDS = [...SEARCH_KINDS, 'point'] as const;
export const LOCALITY_KINDS = [
  'country',
  'city',
  'town',
  'village',
  'hamlet',
  'district',
  'neighbourhood',
  'island',
] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type SearchKind = (typeof SEARCH_KINDS)[number];
export type ResultKind = (typeof RESULT_KINDS)[number];
export type LocalityKind = (typeof LOCALITY_KINDS)[number];

export interface SearchRequest {
  query: string;
  /** The centre of the viewport. Ranking and `distanceM` are relative to it. */
  center: LatLng;
  language: string;
  kind?: SearchKind;
  /** Excludes results outside the box. */
  bbox?: Bbox;
  /** Keeps only the places that are open at this time. */
  openAtMs?: number;
  limit?: number;
}

export interface SearchResult extends LatLng {
  kind: ResultKind;
  /** Null for a point. */
  sourceRef: string | null;
  placeId: string | null;
  displayName: DisplayName;
  /** Null for a point or an unnamed place. For an address, this and `names` include the house number. */
  nameLocal: string | null;
  names: Names;
  countryCode: string | null;
  distanceM: number;
  category: Category | null;
  localityKind: LocalityKind | null;
  /** The extent of a locality. */
  bbox: Bbox | null;
  /** The street and house number of a place, in the requested language. */
  address: string | null;
  /** The containing settlement, or for a locality its country, in the requested language. */
  locality: string | null;
  hours: string | null;
  timeZone: string | null;
}

export interface DocumentRef {
  kind: DocumentKind;
  sourceRef: string;
}

/** What ranking needs to know about a place, street or locality. */
export interface Candidate extends DocumentRef, LatLng {
  /** Normalised names, as written by `encodeNameKeys`. */
  nameKeys: string;
  /** Space-separated: a place's category and cuisines, or a locality's kind. */
  tags: string;
  /** Distances are divided by this, so that a city 100 km away can outrank a shop nearby. */
  prominence: number;
  countryCode: string | null;
}

export interface SearchDocument extends Candidate {
  /** Space-separated index terms. */
  terms: string;
}

export interface CandidateFilter {
  center: LatLng;
  kinds?: readonly DocumentKind[];
  bbox?: Bbox;
  countryCode?: string;
}

export interface CandidateRequest extends CandidateFilter {
  /** Null selects every document in `bbox`. */
  expression: TermExpression | null;
  limit: number;
}

/** What is displayed of a place, street, locality or address. */
export interface SearchEntity extends NamedFeature, LatLng {
  kind: SearchKind;
  sourceRef: string;
  countryCode: string | null;
  locality?: NamedFeature | null;
  localityKind?: LocalityKind;
  bbox?: Bbox;
  category?: Category;
  street?: NamedFeature | null;
  houseNumber?: string | null;
  hours?: string | null;
  timeZone?: string;
}

export interface AddressRow extends LatLng {
  sourceRef: string;
  street: string;
  houseNumber: string;
}

export interface AddressRequest {
  bbox: Bbox;
  /** Selects the addresses on a street with one of `names` whose house number contains `digits`. */
  street?: { names: string[]; digits: string };
}

export interface StreetShape {
  sourceRef: string;
  lines: LatLng[][];
}

/** The storage behind search: PostgreSQL on the server and SQLite on the phone. */
export interface SearchSource {
  /** Returns the first `limit` matching documents in ascending order of distance divided by prominence. */
  findCandidates(request: CandidateRequest): Promise<Candidate[]>;
  /** Returns entities in any order, and omits those that no longer exist. */
  loadEntities(
    kind: DocumentKind,
    sourceRefs: string[],
  ): Promise<SearchEntity[]>;
  findAddresses(request: AddressRequest): Promise<AddressRow[]>;
  findStreetShapes(bbox: Bbox): Promise<StreetShape[]>;
}
