import { listLanguageFallbacks, type Names } from '@okolo/map-core/names';
import type { StorageContext } from '../../context';
import { INTERFACE_LANGUAGES } from '../../http/commonSchemas';
import {
  listCountryRows,
  listRegionCountries,
  sumRegionRevisions,
} from './repository';
import type { Country } from './schemas';

/** An extract overlaps its neighbours at the border. A country with less than this share of a region's elements does not have its data. */
const MINIMUM_ELEMENT_SHARE = 0.15;
/** This many elements count as data, whatever their share, so that a small country in a large extract has data. */
const SUFFICIENT_ELEMENT_COUNT = 2000;

/** Increases with every import. */
export function getMapDataVersion({
  database,
}: StorageContext): Promise<number> {
  return sumRegionRevisions(database);
}

function selectLocation(
  row: Record<'lat' | 'lng' | 'west' | 'south' | 'east' | 'north', number>,
): Country['regions'][number] {
  return {
    center: { lat: row.lat, lng: row.lng },
    bbox: [row.west, row.south, row.east, row.north],
  };
}

/** `names` has the interface languages and `language`. */
export async function listCountries(
  { database }: StorageContext,
  language?: string,
): Promise<Country[]> {
  const [countryRows, allRegions] = await Promise.all([
    listCountryRows(database),
    listRegionCountries(database),
  ]);
  const languages = [
    ...INTERFACE_LANGUAGES,
    ...(language ? listLanguageFallbacks(language) : []),
  ];
  const regionsWithData = allRegions.filter(({ regionId, elementCount }) => {
    const regionElementCount = allRegions.reduce(
      (sum, other) =>
        sum + (other.regionId === regionId ? other.elementCount : 0),
      0,
    );
    return (
      elementCount >=
      Math.min(
        SUFFICIENT_ELEMENT_COUNT,
        regionElementCount * MINIMUM_ELEMENT_SHARE,
      )
    );
  });

  return countryRows.map(row => {
    const regions = regionsWithData
      .filter(region => region.countryCode === row.countryCode)
      .map(selectLocation);
    return {
      code: row.countryCode as string,
      nameLocal: row.nameLocal,
      names: Object.fromEntries(
        Object.entries(row.names as Names).filter(([key]) =>
          languages.includes(key),
        ),
      ),
      ...selectLocation(row),
      regions,
      hasData: regions.length > 0,
    };
  });
}
