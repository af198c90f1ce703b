/** By country code and GeoNames name: cities for which the choice among the alternate names is wrong. */
export const RUSSIAN_CITY_NAMES = new Map<string, string>();
