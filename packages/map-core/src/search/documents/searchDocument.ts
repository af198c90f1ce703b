import type { LatLng } from '../../geo';
import {
  listDisplayableNames,
  transliterateText,
  type NamedFeature,
} from '../../names';
import { MICRODEGREES_PER_DEGREE } from '../../places';
import { CUISINE_LABELS } from '../../places/cuisineLabels';
import type { DocumentKind, LocalityKind, SearchDocument } from '../types';
import { decodeNameKeys, encodeNameKeys } from './nameKeys';
import { listTerms } from './terms';

const MAXIMUM_PROMINENCE = 2000;
const PROMINENCE_DIGIT_COUNT = 2;
/** Stands in for a population that the source lacks. */
const TYPICAL_POPULATIONS: Record<LocalityKind, number> = {
  country: 4_000_000,
  city: 200_000,
  town: 15_000,
  island: 1000,
  village: 600,
  district: 400,
  neighbourhood: 50,
  hamlet: 30,
};

export interface IndexedFeature extends NamedFeature, LatLng {
  sourceRef: string;
  alternativeNames: string[];
  countryCode: string | null;
}

export function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

/** Adds the romanisation that a mapper's Latin name hides from display, since a visitor may type what they hear. */
function listAlternativeNames(feature: IndexedFeature): string[] {
  const { nameLocal, alternativeNames, countryCode } = feature;
  const romanisation =
    nameLocal && transliterateText(nameLocal, 'Latn', countryCode);
  return romanisation ? [...alternativeNames, romanisation] : alternativeNames;
}

// Values are rounded as the offline chunks store them, so that both sources rank alike.
function createDocument(
  kind: DocumentKind,
  feature: IndexedFeature,
  tags: string[],
  prominence: number,
): SearchDocument {
  const nameKeys = encodeNameKeys(
    listDisplayableNames(feature),
    listAlternativeNames(feature),
  );
  return {
    kind,
    sourceRef: feature.sourceRef,
    lat: toMicrodegrees(feature.lat) / MICRODEGREES_PER_DEGREE,
    lng: toMicrodegrees(feature.lng) / MICRODEGREES_PER_DEGREE,
    countryCode: feature.countryCode,
    prominence: Number(
      Math.min(prominence, MAXIMUM_PROMINENCE).toPrecision(
        PROMINENCE_DIGIT_COUNT,
      ),
    ),
    nameKeys,
    tags: tags.join(' '),
    terms: listTerms(decodeNameKeys(nameKeys), tags).join(' '),
  };
}

/** Maps an importance in [0, 1] to [1, 32]: a bus stop to 1, a cafe to 1.5, an airport to 20. */
function computeProminence(importance: number): number {
  return 32 ** (importance ** 3);
}

export function createPlaceDocument(
  place: IndexedFeature & {
    category: string;
    cuisines: string[];
    brand: string | null;
    importance: number;
  },
): SearchDocument {
  const { alternativeNames, brand } = place;
  return createDocument(
    'place',
    {
      ...place,
      alternativeNames: brand ? [...alternativeNames, brand] : alternativeNames,
    },
    [
      place.category,
      ...place.cuisines.filter(cuisine => CUISINE_LABELS.has(cuisine)),
    ],
    computeProminence(place.importance),
  );
}

export function createStreetDocument(
  street: IndexedFeature & { importance: number },
): SearchDocument {
  // The extra 1 puts a street before the bus stops that are named after it.
  return createDocument(
    'street',
    street,
    [],
    1 + computeProminence(street.importance),
  );
}

export function createLocalityDocument(
  locality: IndexedFeature & { kind: LocalityKind; population: number | null },
): SearchDocument {
  const { kind, population } = locality;
  const hasOwnPopulation =
    population && ['city', 'town', 'village'].includes(kind);
  return createDocument(
    'locality',
    locality,
    [kind],
    Math.sqrt(hasOwnPopulation ? population : TYPICAL_POPULATIONS[kind]),
  );
}
