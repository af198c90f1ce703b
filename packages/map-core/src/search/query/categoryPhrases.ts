import { CATEGORY_IDS } from '../../categories';
import { getCategoryLabel } from '../../places';
import { CUISINE_LABELS } from '../../places/cuisineLabels';
import { isWithinEdits } from '../text/editDistance';
import { splitWords } from '../text/normalize';
import { CATEGORY_KEYWORDS, CUISINE_KEYWORDS } from './categoryKeywords';

/** How well a phrase names each category or cuisine tag, in (0, 1]. */
export type TagQualities = Map<string, number>;

const LABEL_LANGUAGES = ['en', 'ru'];
export const EXACT_QUALITY = 0.98;
const PREFIX_QUALITY = 0.86;
const TYPO_QUALITY = 0.74;
const MINIMUM_PREFIX_LENGTH = 4;
const MINIMUM_TYPO_LENGTH = 6;

function indexPhrases(): Map<string, string[]> {
  const keywordsByTag = [
    ...CATEGORY_IDS.map(category => [
      category,
      category,
      ...LABEL_LANGUAGES.map(language => getCategoryLabel(category, language)),
      ...(CATEGORY_KEYWORDS[category]?.split(',') ?? []),
    ]),
    ...[...CUISINE_LABELS].map(([cuisine, labels]) => [
      cuisine,
      cuisine,
      ...labels,
      ...(CUISINE_KEYWORDS[cuisine]?.split(',') ?? []),
    ]),
  ];
  const index = new Map<string, string[]>();
  for (const [tag, ...keywords] of keywordsByTag) {
    for (const keyword of keywords) {
      const phrase = splitWords(keyword).join(' ');
      index.set(phrase, [...(index.get(phrase) ?? []), tag]);
    }
  }
  return index;
}

// Built on first use, to keep it out of the app's start.
let tagsByPhrase: Map<string, string[]> | undefined;

/** `phrase` is normalised words joined by spaces. `isPartial` allows it to be unfinished. */
export function findTags(phrase: string, isPartial: boolean): TagQualities {
  tagsByPhrase ??= indexPhrases();
  const exactTags =
    tagsByPhrase.get(phrase) ?? tagsByPhrase.get(phrase.replace(/s$/, ''));
  if (exactTags) {
    return new Map(exactTags.map(tag => [tag, EXACT_QUALITY]));
  }
  const allowsPrefix = isPartial && phrase.length >= MINIMUM_PREFIX_LENGTH;
  const allowsTypo = phrase.length >= MINIMUM_TYPO_LENGTH;
  const qualities: TagQualities = new Map();
  tagsByPhrase.forEach((tags, keyword) => {
    // Only the last word may be unfinished: `car` does not name `car wash`.
    if (
      allowsPrefix &&
      keyword.startsWith(phrase) &&
      !keyword.includes(' ', phrase.length)
    ) {
      tags.forEach(tag => qualities.set(tag, PREFIX_QUALITY));
    } else if (allowsTypo && isWithinEdits(phrase, keyword, 1)) {
      tags.forEach(tag =>
        qualities.set(tag, qualities.get(tag) ?? TYPO_QUALITY),
      );
    }
  });
  return qualities;
}
