import type { LatLng } from '@okolo/map-core/geo';
import { iso1A2Code } from '@rapideditor/country-coder';

/** The ISO 3166-1 code, which for a territory such as Puerto Rico is its own. Null on the high seas. */
export function findCountryCode({ lat, lng }: LatLng): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}
