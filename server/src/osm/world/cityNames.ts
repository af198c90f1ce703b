// GeoNames lists a city's names in many languages without saying which is which. The script tells
// the language for some. Russian shares its script, so its name is the most central candidate: the
// one with the least edit distance to the other Cyrillic names and to the transliterated main name.
import { transliterate, type Names } from '@okolo/map-core/names';
import { distance as computeEditDistance } from 'fastest-levenshtein';
import { RUSSIAN_CITY_NAMES } from './russianCityNames';

const LANGUAGE_PATTERNS = Object.entries({
  el: /^[\p{Script=Greek} -]+$/u,
  hy: /^[\p{Script=Armenian} -]+$/u,
  ka: /^[\p{Script=Georgian} -]+$/u,
  ko: /^[\p{Script=Hangul} ]+$/u,
  th: /^[\p{Script=Thai} ]+$/u,
  ja: /^[\p{Script=Katakana}ー・]+$/u,
});
const RUSSIAN_PATTERN = /^(?!Горад |Город )[А-ЯЁ][А-яЁё -]+$/;
const CYRILLIC_PATTERN = /^\p{Script=Cyrillic}/u;
/** Leaves out airport codes, and machine romanisations, which are in lower case. */
const SEARCHABLE_PATTERN = /^(?![A-Z]{3}$)\p{Lu}/u;
const MAIN_NAME_WEIGHT = 2;

function selectCentralName(
  candidates: string[],
  references: string[],
): string | undefined {
  const costs = candidates.map(candidate =>
    references.reduce(
      (sum, reference) => sum + computeEditDistance(candidate, reference),
      0,
    ),
  );
  return candidates[costs.indexOf(Math.min(...costs))];
}

function selectRussianName(
  mainName: string,
  countryCode: string,
  alternateNames: string[],
): string | undefined {
  const cyrillicNames = alternateNames.filter(name =>
    CYRILLIC_PATTERN.test(name),
  );
  const candidates = cyrillicNames.filter(name => RUSSIAN_PATTERN.test(name));
  const romanisations = candidates.map(
    name =>
      (candidates.length > 1 && transliterate(name, 'Latn', 'RU')) || name,
  );
  const costs = candidates.map(
    (candidate, index) =>
      MAIN_NAME_WEIGHT * computeEditDistance(romanisations[index], mainName) +
      cyrillicNames.reduce(
        (sum, name) => sum + computeEditDistance(candidate, name),
        0,
      ),
  );
  return (
    RUSSIAN_CITY_NAMES.get(`${countryCode} ${mainName}`) ??
    candidates[costs.indexOf(Math.min(...costs))]
  );
}

export function selectCityNames(
  mainName: string,
  countryCode: string,
  alternateNames: string[],
): Names {
  const names: Names = { en: mainName };
  const russianName = selectRussianName(mainName, countryCode, alternateNames);
  if (russianName) {
    names.ru = russianName;
  }
  for (const [language, pattern] of LANGUAGE_PATTERNS) {
    const candidates = alternateNames.filter(name => pattern.test(name));
    const name = selectCentralName(candidates, candidates);
    if (name) {
      names[language] = name;
    }
  }
  return names;
}

export function selectSearchableNames(
  alternateNames: string[],
  names: Names,
): string[] {
  const knownNames = Object.values(names);
  return alternateNames.filter(
    name => SEARCHABLE_PATTERN.test(name) && !knownNames.includes(name),
  );
}
