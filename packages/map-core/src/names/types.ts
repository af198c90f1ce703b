/** Names by normalised BCP 47 tag (`en`, `zh-Hant`, `ja-Latn`), plus `INTERNATIONAL_NAME_KEY`. */
export type Names = Record<string, string>;

/** The key of OpenStreetMap's `int_name` in `Names`. ISO 639 assigns it to no language that OSM uses. */
export const INTERNATIONAL_NAME_KEY = 'int';

/** A place, street, district or country, as far as its names are concerned. */
export interface NamedFeature {
  /** The name on the sign, or null for an unnamed feature. */
  nameLocal: string | null;
  names: Names;
  /** Upper-case ISO 3166-1 alpha-2. Selects the romanisation of Cyrillic. */
  countryCode?: string | null;
}

export interface DisplayName {
  primary: string;
  secondary: string | null;
}
