import { joinTokens } from '../documents/terms';
import { joinContractions, listSynonyms } from '../text/abbreviations';
import { splitWords } from '../text/normalize';
import { getToken, type Token } from '../text/token';
import { EXACT_QUALITY, findTags, type TagQualities } from './categoryPhrases';

/** OpenStreetMap's limit on the length of a name. */
export const MAXIMUM_QUERY_LENGTH = 255;
const MAXIMUM_WORD_COUNT = 24;
const MAXIMUM_PHRASE_WORD_COUNT = 3;
const MINIMUM_INNER_PREFIX_LENGTH = 3;

export interface QueryToken extends Token {
  allowsPrefix: boolean;
  synonyms: string[];
  /** Categories and cuisines named by a phrase that contains this word. */
  tags: TagQualities;
}

export interface ParsedQuery {
  words: string[];
  tokens: QueryToken[];
  /** All words as one, when a name could be written that way. */
  joinedToken: Token | null;
  /** Categories and cuisines named by the whole query. */
  tags: TagQualities;
  /** True when the last word may be unfinished. */
  isPartial: boolean;
}

export function splitQueryWords(text: string): string[] {
  return splitWords(joinContractions(text)).slice(0, MAXIMUM_WORD_COUNT);
}

function createQueryToken(word: string, isUnfinished: boolean): QueryToken {
  const token = getToken(word);
  const mayBeShortened =
    word.length >= MINIMUM_INNER_PREFIX_LENGTH && !token.isNumber;
  return {
    ...token,
    allowsPrefix: isUnfinished || mayBeShortened,
    synonyms: listSynonyms(word),
    tags: new Map(),
  };
}

/** Without the lookup of categories, which is most of the cost of `parseQuery`. */
export function createQueryTokens(
  words: string[],
  isPartial: boolean,
): QueryToken[] {
  return words.map((word, index) =>
    createQueryToken(word, isPartial && index === words.length - 1),
  );
}

export function parseQuery(words: string[], isPartial: boolean): ParsedQuery {
  const tokens = createQueryTokens(words, isPartial);
  let queryTags: TagQualities = new Map();
  for (let start = 0; start < words.length; start++) {
    const lastEnd = Math.min(words.length, start + MAXIMUM_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd; end++) {
      const tags = findTags(
        words.slice(start, end).join(' '),
        isPartial && end === words.length,
      );
      for (const token of tokens.slice(start, end)) {
        tags.forEach((quality, tag) => token.tags.set(tag, quality));
      }
      if (end - start === words.length) {
        queryTags = tags;
      }
    }
  }
  return {
    words,
    tokens,
    joinedToken: joinTokens(tokens),
    tags: queryTags,
    isPartial,
  };
}

/** Whether the whole query is the complete, correctly spelt name of a category or cuisine. */
export function isCategoryQuery(query: ParsedQuery): boolean {
  return [...query.tags.values()].includes(EXACT_QUALITY);
}
