import { computeDistanceM, type LatLng } from '../geo';
import { getDisplayName, type NamedFeature } from '../names';
import { createPlaceId } from '../osm';
import { formatStreetAddress, getCategoryLabel } from '../places';
import { formatCoordinates } from './query/coordinates';
import type { SearchEntity, SearchRequest, SearchResult } from './types';

type ResultOptions = Pick<SearchRequest, 'center' | 'language'>;

function getPrimaryName(feature: NamedFeature | null | undefined, language: string): string | null {
  return (feature && getDisplayName(feature, language)?.primary) ?? null;
}

function addHouseNumber(street: NamedFeature, houseNumber: string | null | undefined): NamedFeature {
  const { nameLocal, names, countryCode } = street;
  if (!houseNumber || nameLocal === null) {
    return street;
  }
  const format = (name: string): string => formatStreetAddress(name, houseNumber, countryCode);
  return {
    countryCode,
    nameLocal: format(nameLocal),
    names: Object.fromEntries(Object.entries(names).map(([language, name]) => [language, format(name)])),
  };
}

export function createSearchResult(entity: SearchEntity, { center, language }: ResultOptions): SearchResult {
  const { kind, sourceRef, lat, lng, category = null, houseNumber, street } = entity;
  const feature = kind === 'address' ? addHouseNumber(entity, houseNumber) : entity;
  return {
    kind,
    sourceRef,
    placeId: kind === 'place' ? createPlaceId(sourceRef) : null,
    displayName: getDisplayName(feature, language) ?? {
      primary: getCategoryLabel(category ?? 'other', language),
      secondary: null,
    },
    nameLocal: feature.nameLocal,
    names: feature.names,
    countryCode: entity.countryCode,
    lat,
    lng,
    distanceM: Math.round(computeDistanceM(center, entity)),
    category,
    localityKind: entity.localityKind ?? null,
    bbox: entity.bbox ?? null,
    address: getPrimaryName(street && addHouseNumber(street, houseNumber), language),
    locality: getPrimaryName(entity.locality, language),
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
  const nearby = entity && createSearchResult(entity, options);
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
    address: nearby && nearby.kind !== 'locality' ? nearby.displayName.primary : null,
    locality: nearby?.kind === 'locality' ? nearby.displayName.primary : (nearby?.locality ?? null),
    hours: null,
    timeZone: null,
  };
}
