import { CATEGORIES } from '@okolo/map-core/categories';
import { normalizeLanguageTag } from '@okolo/map-core/names';
import { createPlaceId } from '@okolo/map-core/osm';
import { parseWebUrl } from '@okolo/map-core/pages';
import findTimeZone from '@photostructure/tz-lookup';
import type { AppContext } from '../../context';
import { findCountryCode } from '../../osm/countryCode';
import { enqueueChunkRebuild } from '../offline/buildService';
import { reindexPlace } from '../search/service';
import {
  allocatePlaceNumber,
  insertPlace,
  overridePlaceDetails,
  overridePlaceName,
  type ChangedPlace,
} from './placeChangeRepository';
import type { PlaceChange, PlaceCorrection } from './schemas';

function normalizeWebsite<Details extends PlaceCorrection>(
  details: Details,
): Details {
  return details.website
    ? { ...details, website: parseWebUrl(details.website) }
    : details;
}

async function writeChange(
  { database }: AppContext,
  change: PlaceChange,
): Promise<ChangedPlace> {
  if (change.kind === 'translation') {
    return overridePlaceName(
      database,
      change.placeId,
      normalizeLanguageTag(change.language),
      change.name,
    );
  }
  if (change.kind === 'correction') {
    return overridePlaceDetails(
      database,
      change.placeId,
      normalizeWebsite(change.details),
    );
  }
  const { location, details } = change;
  const sourceRef = `manual/${await allocatePlaceNumber(database)}`;
  return insertPlace(database, {
    ...normalizeWebsite(details),
    ...location,
    id: createPlaceId(sourceRef),
    sourceRef,
    importance: CATEGORIES[details.category].importance,
    countryCode: findCountryCode(location),
    timeZone: findTimeZone(location.lat, location.lng),
  });
}

/** Changes the place, its search entry and its offline chunk, in a way that an import preserves. Returns the place's id. */
export async function applyPlaceChange(
  context: AppContext,
  change: PlaceChange,
): Promise<string> {
  const { id, ...location } = await writeChange(context, change);
  await reindexPlace(context, id);
  await enqueueChunkRebuild(context, location);
  return id;
}
