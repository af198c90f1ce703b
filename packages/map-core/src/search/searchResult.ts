import { computeDistanceM, type LatLng } from '../geo';
import type { DisplayName } from '../names';
import { createPlaceId } from '../osm';
import {
  formatLocalAddress,
  getAddressDisplayName,
  getPlaceDisplayName,
  type PlaceAddress,
} from '../places';
import { formatCoordinates } from './query/coordinates';
import type { SearchEntity, SearchRequest, SearchResult } from './types';

type ResultOptions = Pick<SearchRequest, 'center' | 'language'>;

const EMPTY_ADDRESS: PlaceAddress = {
  street: null,
  houseNumber: null,
  postcode: null,
  locality: null,
};

function formatAddressPart(
  part: Partial<PlaceAddress>,
  countryCode: string | null,
  language: string,
): DisplayName | null {
  return getAddressDisplayName(
    { ...EMPTY_ADDRESS, ...part },
    countryCode,
    language,
  );
}

/** The names of an address are those of its street, each with the house number. */
function nameEntity(
  entity: SearchEntity,
  language: string,
): Pick<SearchResult, 'displayName' | 'nameLocal' | 'names'> {
  const {
    kind,
    nameLocal,
    names,
    countryCode,
    category = 'other',
    houseNumber = null,
  } = entity;
  const displayName = getPlaceDisplayName({ ...entity, category }, language);
  if (kind !== 'address') {
    return { displayName, nameLocal, names };
  }
  const address = { ...EMPTY_ADDRESS, street: entity, houseNumber };
  const getName = (nameLanguage: string): DisplayName =>
    formatAddressPart(address, countryCode, nameLanguage) ?? displayName;
  return {
    displayName: getName(language),
    nameLocal: formatLocalAddress(address, countryCode),
    names: Object.fromEntries(
      Object.keys(names).map(key => [key, getName(key).primary]),
    ),
  };
}

export function createSearchResult(
  entity: SearchEntity,
  { center, language }: ResultOptions,
): SearchResult {
  const {
    kind,
    sourceRef,
    lat,
    lng,
    countryCode,
    category = null,
    houseNumber = null,
    street = null,
    locality = null,
  } = entity;
  return {
    kind,
    sourceRef,
    placeId: kind === 'place' ? createPlaceId(sourceRef) : null,
    ...nameEntity(entity, language),
    countryCode,
    lat,
    lng,
    distanceM: Math.round(computeDistanceM(center, entity)),
    category,
    localityKind: entity.localityKind ?? null,
    bbox: entity.bbox ?? null,
    address:
      formatAddressPart({ street, houseNumber }, countryCode, language)
        ?.primary ?? null,
    locality:
      formatAddressPart({ locality }, countryCode, language)?.primary ?? null,
    hours: entity.hours ?? null,
    timeZone: entity.timeZone ?? null,
  };
}

/** A point is named by its coordinates, and described by the entity at it. */
export function createPointResult(
  point: LatLng,
  entity: SearchEntity | null,
  options: ResultOptions,
): SearchResult {
  const nearby =
    entity &&
    createSearchResult(
      entity.kind === 'locality' ? { ...entity, locality: entity } : entity,
      options,
    );
  return {
    kind: 'point',
    sourceRef: null,
    placeId: null,
    displayName: { primary: formatCoordinates(point), secondary: null },
    nameLocal: null,
    names: {},
    countryCode: nearby?.countryCode ?? null,
    lat: point.lat,
    lng: point.lng,
    distanceM: Math.round(computeDistanceM(options.center, point)),
    category: null,
    localityKind: null,
    bbox: null,
    address:
      nearby && nearby.kind !== 'locality' ? nearby.displayName.primary : null,
    locality: nearby?.locality ?? null,
    hours: null,
    timeZone: null,
  };
}
