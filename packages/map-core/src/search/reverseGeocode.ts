import {
  computeDistanceM,
  createBboxAround,
  RADIANS_PER_DEGREE,
  METRES_PER_DEGREE,
  wrapDegrees,
  type LatLng,
} from '../geo';
import { createAddressEntity, listStreetNames } from './passes/addressPass';
import { matchTags } from './query/retrievalExpressions';
import { createPointResult, createSearchResult } from './searchResult';
import type {
  SearchEntity,
  SearchResult,
  SearchSource,
  StreetShape,
} from './types';

const PLACE_RADIUS_M = 15;
const ADDRESS_RADIUS_M = 50;
const STREET_RADIUS_M = 150;
const LOCALITY_RADIUS_M = 15_000;
const PLACE_CANDIDATE_LIMIT = 20;
const SETTLEMENT_KINDS = ['city', 'town', 'village', 'hamlet'];

function findNearest<Item>(
  items: Item[],
  getDistanceM: (item: Item) => number,
  radiusM: number,
): Item | undefined {
  return items
    .map(item => ({ item, distanceM: getDistanceM(item) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.item;
}

/** Measured on the tangent plane at `point`. */
function computeShapeDistanceM(point: LatLng, { lines }: StreetShape): number {
  const lngScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let minimumDegrees = Infinity;
  for (const line of lines) {
    const vertices = line.map(({ lat, lng }) => [
      wrapDegrees(lng - point.lng) * lngScale,
      lat - point.lat,
    ]);
    for (let index = 1; index < vertices.length; index++) {
      const [x, y] = vertices[index - 1];
      const width = vertices[index][0] - x;
      const height = vertices[index][1] - y;
      const projection =
        -(x * width + y * height) / (width ** 2 + height ** 2) || 0;
      const fraction = Math.max(0, Math.min(1, projection));
      minimumDegrees = Math.min(
        minimumDegrees,
        Math.hypot(x + fraction * width, y + fraction * height),
      );
    }
  }
  return minimumDegrees * METRES_PER_DEGREE;
}

async function findPlaceAt(
  source: SearchSource,
  center: LatLng,
): Promise<SearchEntity | undefined> {
  const candidates = await source.findCandidates({
    expression: null,
    center,
    kinds: ['place'],
    bbox: createBboxAround(center, PLACE_RADIUS_M),
    limit: PLACE_CANDIDATE_LIMIT,
  });
  const namedPlaces = candidates.filter(candidate => candidate.nameKeys !== '');
  const place = findNearest(
    namedPlaces,
    candidate => computeDistanceM(center, candidate),
    PLACE_RADIUS_M,
  );
  return place && (await source.loadEntities('place', [place.sourceRef]))[0];
}

async function findAddressOrStreetAt(
  source: SearchSource,
  point: LatLng,
): Promise<SearchEntity | undefined> {
  const [addresses, shapes] = await Promise.all([
    source.findAddresses({ bbox: createBboxAround(point, ADDRESS_RADIUS_M) }),
    source.findStreetShapes(createBboxAround(point, STREET_RADIUS_M)),
  ]);
  const streets = await source.loadEntities(
    'street',
    shapes.map(shape => shape.sourceRef),
  );
  const shape = findNearest(
    shapes,
    item => computeShapeDistanceM(point, item),
    STREET_RADIUS_M,
  );
  const nearestStreet = streets.find(
    street => street.sourceRef === shape?.sourceRef,
  );
  const address = findNearest(
    addresses,
    item => computeDistanceM(point, item),
    ADDRESS_RADIUS_M,
  );
  if (!address) {
    return (
      nearestStreet && { ...nearestStreet, lat: point.lat, lng: point.lng }
    );
  }
  const ownStreet = streets.find(street =>
    listStreetNames(street).includes(address.street),
  );
  return createAddressEntity(
    address,
    ownStreet ?? {
      countryCode: null,
      ...nearestStreet,
      ...point,
      nameLocal: address.street,
      names: {},
    },
  );
}

async function findSettlementAt(
  source: SearchSource,
  center: LatLng,
): Promise<SearchEntity | undefined> {
  const [settlement] = await source.findCandidates({
    expression: matchTags(SETTLEMENT_KINDS),
    center,
    bbox: createBboxAround(center, LOCALITY_RADIUS_M),
    limit: 1,
  });
  return (
    settlement &&
    (await source.loadEntities('locality', [settlement.sourceRef]))[0]
  );
}

/** Returns the most specific entity at `point`: a named place, an address, a street or a settlement. */
export async function findEntityAt(
  source: SearchSource,
  point: LatLng,
): Promise<SearchEntity | null> {
  return (
    (await findPlaceAt(source, point)) ??
    (await findAddressOrStreetAt(source, point)) ??
    (await findSettlementAt(source, point)) ??
    null
  );
}

/** Names `point`. Away from any street the result is the point itself, with its settlement as `locality`. */
export async function reverseGeocode(
  source: SearchSource,
  point: LatLng,
  language: string,
): Promise<SearchResult> {
  const entity = await findEntityAt(source, point);
  const options = { center: point, language };
  return entity && entity.kind !== 'locality'
    ? createSearchResult(entity, options)
    : createPointResult(point, entity, options);
}
