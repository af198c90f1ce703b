// GeoNames lists a city's names in many languages without saying which is which. A name is assigned
// to a language only when it is the one name in that language's alphabet. Russian shares its
// alphabet with many languages, so the names of well-known cities are also listed explicitly.
import type { Names } from '@okolo/map-core/names';
import listedCityNames from './listedCityNames.json';

/** By language, country code and GeoNames name. */
const LISTED_NAMES: Record<
  string,
  Record<string, Record<string, string> | undefined>
> = listedCityNames;

/** The lookahead leaves out Belarusian, Bulgarian, Ukrainian and pre-reform spellings. */
const RUSSIAN_PATTERN =
  /^(?!Гор[ао]д |.*(ъ(?![еёюя])|[сцз]ьк))[А-ЯЁ][а-яё][А-яЁё -]*$/;
const LANGUAGE_PATTERNS = Object.entries({
  ru: RUSSIAN_PATTERN,
  el: /^[\p{Script=Greek} -]+$/u,
  hy: /^[\p{Script=Armenian} -]+$/u,
  ka: /^[\p{Script=Georgian} -]+$/u,
  ko: /^[\p{Script=Hangul} ]+$/u,
  th: /^[\p{Script=Thai} ]+$/u,
});
/** Leaves out airport codes, and machine romanisations, which are in lower case. */
const SEARCHABLE_PATTERN = /^(?![A-Z]{3}$)\p{Lu}/u;

export function selectCityNames(
  mainName: string,
  countryCode: string,
  alternateNames: string[],
): Names {
  const names: Names = { en: mainName };
  for (const [language, pattern] of LANGUAGE_PATTERNS) {
    const candidates = alternateNames.filter(name => pattern.test(name));
    const name =
      LISTED_NAMES[language][countryCode]?.[mainName] ??
      (candidates.length === 1 ? candidates[0] : null);
    if (name) {
      names[language] = name;
    }
  }
  return names;
}

/** A town keeps only the names that may be Russian, which bounds the size of the search index. */
export function selectSearchableNames(
  alternateNames: string[],
  names: Names,
  kind: 'city' | 'town',
): string[] {
  const knownNames = Object.values(names);
  const pattern = kind === 'city' ? SEARCHABLE_PATTERN : RUSSIAN_PATTERN;
  return alternateNames.filter(
    name => pattern.test(name) && !knownNames.includes(name),
  );
}
