import { containsPoint, splitAtAntimeridian, type Bbox } from '@okolo/map-core/geo';
import type { Country } from '../../api/countries';
import type { CameraTarget } from '../../components/map';

const REGION_ZOOM = 13.5;
const COUNTRY_MAXIMUM_ZOOM = 9;
/** Below this zoom the world overview is all that any country shows. */
const DETAIL_ZOOM = 8;

export type MissingData = { kind: 'country'; country: Country } | { kind: 'area' };

/** The user's last choice. Before any choice: the phone's country, unless only other countries have data. */
export function resolveCountry(countries: Country[], chosenCode: string | null, deviceCode: string): Country | undefined {
  const deviceCountry = countries.find(({ code }) => code === deviceCode);
  return (
    countries.find(({ code }) => code === chosenCode) ??
    (deviceCountry?.hasData ? deviceCountry : countries.find(({ hasData }) => hasData)) ??
    deviceCountry
  );
}

/** A country opens where its data is densest, or whole when it has none. */
export function getCountryTarget({ regions, bbox }: Country): CameraTarget {
  return regions.length > 0
    ? { center: regions[0].center, zoom: REGION_ZOOM, bearing: 0, pitch: 0 }
    : { bbox, maximumZoom: COUNTRY_MAXIMUM_ZOOM };
}

function hasIntersection(first: Bbox, second: Bbox): boolean {
  return splitAtAntimeridian(first).some(([west, south, east, north]) =>
    splitAtAntimeridian(second).some(other => west <= other[2] && east >= other[0] && south <= other[3] && north >= other[1]),
  );
}

/** Why the view has no streets or places, or null when it has them or is not expected to. */
export function findMissingData(
  countries: Country[],
  shownCountry: Country | undefined,
  viewport: { bbox: Bbox; zoom: number },
): MissingData | null {
  if (shownCountry && !shownCountry.hasData) {
    return { kind: 'country', country: shownCountry };
  }
  const hasData = countries.some(({ regions }) => regions.some(region => hasIntersection(region.bbox, viewport.bbox)));
  return hasData || viewport.zoom < DETAIL_ZOOM ? null : { kind: 'area' };
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(...[...countryCode].map(letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
}
