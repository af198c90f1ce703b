import englishData from '@cospired/i18n-iso-languages/langs/en.json';
import russianData from '@cospired/i18n-iso-languages/langs/ru.json';
import {
  capitalizeText,
  detectScript,
  getLanguageScript,
} from '@okolo/map-core/names';
import { normalizeText } from '@okolo/map-core/search';
import { languages } from 'countries-list';
import { i18n, type InterfaceLanguage } from '../../i18n';

export interface LanguageOption {
  tag: string;
  /** In the interface language. */
  label: string;
  nativeName: string;
}

const LANGUAGE_LABELS: Record<
  InterfaceLanguage,
  Record<string, string | undefined>
> = { en: englishData.languages, ru: russianData.languages };

/** Written standards that map data distinguishes from their base language. */
const SCRIPT_VARIANT_NAMES = { 'zh-Hant': '繁體中文', 'sr-Latn': 'Srpski' };

export function getLanguageLabel(
  tag: string,
  language: InterfaceLanguage,
): string {
  const t = i18n.getFixedT(language, 'place');
  const [baseLanguage, script] = tag.split('-');
  // Drops qualifiers such as "(modern)".
  const name = LANGUAGE_LABELS[language][baseLanguage]?.replace(/ \(.*/, '');
  if (!name) {
    return t('names.otherLanguage');
  }
  const label = capitalizeText(name);
  if (script === 'Latn' || script === 'Hant') {
    return t(
      script === 'Latn' ? 'names.latinScript' : 'names.traditionalScript',
      { language: label },
    );
  }
  return label;
}

/** The source lists some names in several scripts, separated by slashes. */
function selectNativeName(tag: string, nativeNames: string): string {
  const spellings = nativeNames.split(' / ');
  return (
    spellings.find(
      spelling => detectScript(spelling) === getLanguageScript(tag),
    ) ?? spellings[0]
  );
}

/** Every ISO 639-1 language: `preferredTags` in their order, and then the others alphabetically. */
export function listLanguageOptions(
  language: InterfaceLanguage,
  preferredTags: string[],
): LanguageOption[] {
  const getRank = ({ tag }: LanguageOption): number =>
    preferredTags.includes(tag)
      ? preferredTags.indexOf(tag)
      : preferredTags.length;
  const collator = new Intl.Collator(language);
  return Object.entries(languages)
    .filter(([tag]) => tag in LANGUAGE_LABELS[language])
    .map(([tag, { native }]) => [tag, selectNativeName(tag, native)])
    .concat(Object.entries(SCRIPT_VARIANT_NAMES))
    .map(([tag, nativeName]) => ({
      tag,
      nativeName,
      label: getLanguageLabel(tag, language),
    }))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        collator.compare(left.label, right.label),
    );
}

/** Matches the start of a word of the language's interface, native or English name. */
export function filterLanguageOptions(
  options: LanguageOption[],
  query: string,
): LanguageOption[] {
  const prefix = normalizeText(query).trim();
  return options.filter(({ tag, label, nativeName }) =>
    ` ${normalizeText(`${label} ${nativeName} ${getLanguageLabel(tag, 'en')}`)}`.includes(
      ` ${prefix}`,
    ),
  );
}
