import type { OsmTags } from '../osm';
import { normalizeLanguageTag } from './language';
import { INTERNATIONAL_NAME_KEY, type Names } from './types';

// Excludes suffixes that are not languages, such as `name:etymology`, `name:left` and `name:en1`.
const LANGUAGE_SUFFIX = '[a-z]{2,3}(?:[-_][A-Za-z]{2,8})*';
const TRANSLATION_KEY = new RegExp(
  `^name:(?!(?:old|alt|ref|int)$)(${LANGUAGE_SUFFIX})$`,
);
const ALTERNATIVE_KEY = new RegExp(
  `^(?:alt|old|short|official|loc|reg|nat|long)_name(?::${LANGUAGE_SUFFIX})?(?::[\\d-]+)?$`,
);

function cleanName(value: string | undefined): string {
  return value?.replace(/\s+/g, ' ').trim() ?? '';
}

/** Reads `name`, `name:<language>` and `int_name`. The keys of `names` are sorted. */
export function extractNames(tags: OsmTags): {
  nameLocal: string | null;
  names: Names;
} {
  const entries: [string, string][] = [];
  for (const key in tags) {
    const language =
      key === 'int_name'
        ? INTERNATIONAL_NAME_KEY
        : TRANSLATION_KEY.exec(key)?.[1];
    const name = language && cleanName(tags[key]);
    if (language && name) {
      entries.push([normalizeLanguageTag(language), name]);
    }
  }
  entries.sort(([left], [right]) => (left < right ? -1 : 1));
  const names = Object.fromEntries(entries);
  // Without `name`, a name that is not English is the likelier one on the sign.
  const substitute =
    entries.find(([key]) => key !== 'en' && key !== INTERNATIONAL_NAME_KEY) ??
    entries[0];
  return {
    nameLocal: cleanName(tags.name) || (substitute?.[1] ?? null),
    names,
  };
}

/** Reads old, short, official and other alternative names, in every language, without those of `extractNames`. */
export function extractAlternativeNames(tags: OsmTags): string[] {
  const alternativeNames = Object.keys(tags)
    .filter(key => ALTERNATIVE_KEY.test(key))
    .sort()
    .flatMap(key => tags[key]?.split(';') ?? [])
    .map(cleanName);
  if (alternativeNames.length === 0) {
    return [];
  }
  const { nameLocal, names } = extractNames(tags);
  const excludedNames = ['', nameLocal, ...Object.values(names)];
  return [...new Set(alternativeNames)].filter(
    name => !excludedNames.includes(name),
  );
}
