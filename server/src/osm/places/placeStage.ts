import { extractAlternativeNames, extractNames } from '@okolo/map-core/names';
import { createPlaceId } from '@okolo/map-core/osm';
import findTimeZone from '@photostructure/tz-lookup';
import {
  replaceRegionRows,
  updateStatistics,
  type SharedRow,
} from '../bulkWrite';
import { readAddressTags } from '../gazetteer/addressStage';
import { loadSettlementLookup } from '../gazetteer/settlementLookup';
import type { StreetNameIndex } from '../gazetteer/streetNameIndex';
import {
  computeShapeAreaM2,
  computeShapePoint,
  type OsmShape,
} from '../geometry/shape';
import type { ImportStage } from '../importStage';
import { getFirstValue, parseWebUrl, splitValues } from '../tagValues';
import {
  computePlaceImportance,
  findPlaceCategory,
  isUnnamedPlaceUseful,
  selectFacts,
} from './placeRules';

function createPlaceRow(shape: OsmShape): SharedRow<'places'> | null {
  const { sourceRef, tags } = shape;
  const category = findPlaceCategory(tags);
  if (!category) {
    return null;
  }
  const { nameLocal: ownName, names } = extractNames(tags);
  const brand = getFirstValue(tags.brand);
  const nameLocal = ownName ?? brand;
  if (nameLocal === null && !isUnnamedPlaceUseful(category, tags)) {
    return null;
  }
  const { lat, lng } = computeShapePoint(shape);
  return {
    id: createPlaceId(sourceRef),
    sourceRef,
    nameLocal,
    names,
    alternativeNames: extractAlternativeNames(tags),
    category,
    importance: computePlaceImportance(category, tags, {
      isNamed: nameLocal !== null,
      translationCount: Object.keys(names).length,
      areaM2: computeShapeAreaM2(shape),
    }),
    lat,
    lng,
    timeZone: findTimeZone(lat, lng),
    hours: getFirstValue(tags.opening_hours),
    ...readAddressTags(tags),
    phone:
      splitValues(
        getFirstValue(
          tags.phone,
          tags['contact:phone'],
          tags['contact:mobile'],
          tags.mobile,
        ),
      )[0] ?? null,
    email:
      splitValues(getFirstValue(tags.email, tags['contact:email']))[0] ?? null,
    website: parseWebUrl(
      getFirstValue(tags.website, tags['contact:website'], tags.url),
    ),
    brand,
    cuisines: splitValues(tags.cuisine?.toLowerCase().replaceAll(',', ';')),
    facts: selectFacts(tags),
    retiredAt: null,
  };
}

export function createPlaceStage(streetNames: StreetNameIndex): ImportStage {
  const places: SharedRow<'places'>[] = [];
  return {
    name: 'places',
    addShape(shape) {
      const place = createPlaceRow(shape);
      if (place) {
        places.push(place);
      }
    },
    async write(context, region) {
      const findSettlement = await loadSettlementLookup(context, region.bbox);
      const rows = places.map(place => ({
        ...place,
        ...(place.street
          ? streetNames.resolveStreet(place.street)
          : { streetNames: {} }),
        ...findSettlement(place, place.city),
      }));
      await replaceRegionRows(context, 'places', region.id, rows);
      await updateStatistics(context, 'places');
    },
  };
}
