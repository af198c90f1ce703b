import type { Insertable } from 'kysely';
import type { Localities } from '../../database/generated/schema';
import type { MapFeature } from '../mapFeatures/mapFeature';

export interface WorldLocality {
  row: Insertable<Localities>;
  label: MapFeature;
}

const languagesByCountry = new Map<string, string>();

/** The most widely used language of a country, according to CLDR. */
export function getCountryLanguage(countryCode: string): string {
  const language =
    languagesByCountry.get(countryCode) ??
    new Intl.Locale(`und-${countryCode}`).maximize().language;
  languagesByCountry.set(countryCode, language);
  return language;
}
