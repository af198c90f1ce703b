import type { Script } from './script';

/** The languages of each script. A language that is not listed is written in Latin. */
const LANGUAGES_BY_SCRIPT: [Script, string][] = [
  [
    'Cyrl',
    'ru uk be bg sr mk kk ky tg mn tt ba cv ce os ab av kv cu sah udm myv mhr',
  ],
  ['Grek', 'el'],
  ['Armn', 'hy hyw'],
  ['Geor', 'ka xmf'],
  ['Hebr', 'he yi'],
  ['Arab', 'ar fa ur ps sd ug ks ckb arz'],
  ['Thaa', 'dv'],
  ['Deva', 'hi mr ne sa bh pi'],
  ['Beng', 'bn as'],
  ['Guru', 'pa'],
  ['Gujr', 'gu'],
  ['Orya', 'or'],
  ['Taml', 'ta'],
  ['Telu', 'te'],
  ['Knda', 'kn'],
  ['Mlym', 'ml'],
  ['Sinh', 'si'],
  ['Thai', 'th'],
  ['Laoo', 'lo'],
  ['Tibt', 'bo dz'],
  ['Mymr', 'my'],
  ['Ethi', 'am ti'],
  ['Khmr', 'km'],
  ['Hang', 'ko'],
  ['Hani', 'zh yue'],
  ['Jpan', 'ja'],
];

const SCRIPT_BY_LANGUAGE = new Map(
  LANGUAGES_BY_SCRIPT.flatMap(([script, languages]) =>
    languages.split(' ').map(language => [language, script] as const),
  ),
);

const SCRIPT_SUBTAGS: Script[] = ['Latn', 'Cyrl', 'Arab'];

/** Withdrawn ISO 639 codes, which Android still reports, and OpenStreetMap's legacy suffixes. */
const TAG_REPLACEMENTS = new Map([
  ['iw', 'he'],
  ['ji', 'yi'],
  ['in', 'id'],
  ['ja-rm', 'ja-Latn'],
  ['ko-rm', 'ko-Latn'],
  ['ja-kana', 'ja-Hira'],
  ['zh-pinyin', 'zh-Latn-pinyin'],
]);

/** Tags to try directly after the key. */
const RELATED_TAGS = new Map([
  ['zh', ['zh-Hans', 'zh-Hant']],
  ['zh-CN', ['zh-Hans']],
  ['zh-SG', ['zh-Hans']],
  ['zh-TW', ['zh-Hant']],
  ['zh-HK', ['zh-Hant']],
  ['zh-MO', ['zh-Hant']],
  ['no', ['nb', 'nn']],
  ['nb', ['no']],
  ['nn', ['no']],
  ['be', ['be-tarask']],
  ['en', ['en-GB', 'en-US']],
  ['pt', ['pt-PT', 'pt-BR']],
  ['tl', ['fil']],
  ['fil', ['tl']],
]);

function normalizeSubtag(subtag: string): string {
  if (subtag.length === 2) {
    return subtag.toUpperCase();
  }
  return subtag.length === 4
    ? subtag[0].toUpperCase() + subtag.slice(1)
    : subtag;
}

/** Applies BCP 47 casing and separators: `ZH_hant` becomes `zh-Hant`. */
export function normalizeLanguageTag(tag: string): string {
  const lowerCaseTag = tag.trim().toLowerCase().replace(/_/g, '-');
  const [language, ...subtags] = lowerCaseTag.split('-');
  return (
    TAG_REPLACEMENTS.get(lowerCaseTag) ??
    [
      TAG_REPLACEMENTS.get(language) ?? language,
      ...subtags.map(normalizeSubtag),
    ].join('-')
  );
}

export function getLanguageScript(languageTag: string): Script {
  const [language, subtag] = normalizeLanguageTag(languageTag).split('-');
  return (
    SCRIPT_SUBTAGS.find(script => script === subtag) ??
    SCRIPT_BY_LANGUAGE.get(language) ??
    'Latn'
  );
}

/** Returns the values of `detectScript` that a reader of `languageTag` needs no help with. */
export function listReadableScripts(languageTag: string): Script[] {
  const script = getLanguageScript(languageTag);
  return script === 'Jpan' ? ['Jpan', 'Hani'] : [script];
}

/**
 * Returns the keys of `Names` that count as a translation for `languageTag`, best first. Subtags are
 * dropped from the right, but never into another script: `sr-Latn` does not fall back to `sr`.
 */
export function listLanguageFallbacks(languageTag: string): string[] {
  const subtags = normalizeLanguageTag(languageTag).split('-');
  const script = getLanguageScript(languageTag);
  const fallbacks = new Set<string>();
  for (let subtagCount = subtags.length; subtagCount > 0; subtagCount--) {
    const tag = subtags.slice(0, subtagCount).join('-');
    if (getLanguageScript(tag) === script) {
      fallbacks.add(tag);
      RELATED_TAGS.get(tag)?.forEach(relatedTag => fallbacks.add(relatedTag));
    }
  }
  return [...fallbacks];
}
