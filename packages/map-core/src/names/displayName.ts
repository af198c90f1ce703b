/**
 * Chooses the two names that a reader sees.
 *
 * 1. With a translation, it leads and the local name stands beside it.
 * 2. Otherwise the local name leads. If the reader's language uses another script, the first of these
 *    stands beside it: the English name, the international name, the second half of a bilingual
 *    name, a mapper's romanisation, a transliteration into the reader's script.
 *
 * Equal names show once. `tileProperties.ts` precomputes the same choices for map labels.
 */
import {
  getLanguageScript,
  listLanguageFallbacks,
  listReadableScripts,
} from './language';
import { areNamesEqual, splitLocalName, type LocalName } from './localName';
import { detectScript, isRightToLeft } from './script';
import {
  transliterateText,
  type TargetScript,
} from './transliteration/transliterate';
import {
  INTERNATIONAL_NAME_KEY,
  type DisplayName,
  type NamedFeature,
  type Names,
} from './types';

const ROMANISATION_KEY = /-Latn\b/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function findTranslation(
  names: Names,
  language: string,
): string | undefined {
  const key = listLanguageFallbacks(language).find(fallback =>
    Object.hasOwn(names, fallback),
  );
  return key && names[key];
}

/** Returns the Latin name that a mapper entered, if there is one. */
export function findLatinName(
  names: Names,
  localName: LocalName,
): string | undefined {
  const romanisationKeys = Object.keys(names)
    .filter(key => ROMANISATION_KEY.test(key))
    .sort();
  return [
    names.en,
    names[INTERNATIONAL_NAME_KEY],
    localName.second ?? undefined,
    ...romanisationKeys.map(key => names[key]),
  ].find(name => name !== undefined && detectScript(name) === 'Latn');
}

/** Returns the name beside the local one, for a reader of `readerScript` who has no translation. */
export function selectReadingAid(
  { names, countryCode }: NamedFeature,
  localName: LocalName,
  readerScript: TargetScript,
): string | null {
  const { main, second } = localName;
  if (
    second !== null &&
    readerScript === 'Cyrl' &&
    detectScript(second) === 'Cyrl'
  ) {
    return second;
  }
  const name =
    findLatinName(names, localName) ??
    transliterateText(main, readerScript, countryCode);
  return name === null || areNamesEqual(name, main) ? second : name;
}

/** Returns the local name, or the half of a bilingual one, that stands beside `translation`. */
export function selectLocalCounterpart(
  translation: string,
  nameLocal: string,
  { main, second }: LocalName,
): string | null {
  if (areNamesEqual(translation, nameLocal)) {
    return null;
  }
  if (areNamesEqual(translation, main)) {
    return second;
  }
  // Of two local languages in one script, neither is dropped in favour of the other.
  const showsBothHalves =
    second !== null &&
    detectScript(main) === detectScript(second) &&
    !areNamesEqual(translation, second);
  return showsBothHalves ? nameLocal : main;
}

export function getTargetScript(language: string): TargetScript {
  return getLanguageScript(language) === 'Cyrl' ? 'Cyrl' : 'Latn';
}

/** Returns null for an unnamed feature, which the caller labels with its category. */
export function getDisplayName(
  feature: NamedFeature,
  language: string,
): DisplayName | null {
  const { nameLocal, names } = feature;
  if (nameLocal === null) {
    return null;
  }
  const localName = splitLocalName(nameLocal, names);
  const translation = findTranslation(names, language);
  if (translation !== undefined) {
    return {
      primary: translation,
      secondary: selectLocalCounterpart(translation, nameLocal, localName),
    };
  }
  const isReadable = listReadableScripts(language).includes(
    detectScript(localName.main),
  );
  return {
    primary: localName.main,
    secondary: isReadable
      ? localName.second
      : selectReadingAid(feature, localName, getTargetScript(language)),
  };
}

/** Returns every distinct string that `getDisplayName` can return for `feature`, in any language. */
export function listDisplayableNames(feature: NamedFeature): string[] {
  if (feature.nameLocal === null) {
    return [];
  }
  const localName = splitLocalName(feature.nameLocal, feature.names);
  const candidates = [
    feature.nameLocal,
    localName.main,
    localName.second,
    ...Object.values(feature.names),
    selectReadingAid(feature, localName, 'Latn'),
    selectReadingAid(feature, localName, 'Cyrl'),
  ];
  return [...new Set(candidates)].filter(name => name !== null);
}

/** Keeps a right-to-left name from reordering the digits and punctuation around it in a line of text. */
export function isolateDirection(name: string): string {
  return isRightToLeft(name)
    ? FIRST_STRONG_ISOLATE + name + POP_DIRECTIONAL_ISOLATE
    : name;
}

/** Returns `primary (secondary)`, for shared text, accessibility labels and one-line layouts. */
export function formatDisplayName({ primary, secondary }: DisplayName): string {
  return secondary === null
    ? isolateDirection(primary)
    : `${isolateDirection(primary)} (${isolateDirection(secondary)})`;
}
