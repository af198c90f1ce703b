/**
 * Index terms, which PostgreSQL's GIN index and SQLite's FTS5 store verbatim.
 *
 * - A word gives itself, its phonetic key, and that key reversed. A prefix query on the reversed key
 *   finds a word by its ending, which is how a typo near its start is tolerated.
 * - A short name also gives its words joined, so that spaces can be omitted or added.
 * - A run of an unspaced script gives its bigrams, which find any substring.
 * - A category, cuisine or locality kind gives a tag term.
 */
import { getToken, type Token } from '../text/token';
import type { NameKey } from './nameKeys';

const TAG_MARKER = '#';
const REVERSED_MARKER = '<';
/** Characters of terms that are neither letters nor digits. */
export const TERM_PUNCTUATION = `${TAG_MARKER}${REVERSED_MARKER}_`;

export const MINIMUM_TYPO_LENGTH = 4;
const MAXIMUM_TERM_LENGTH = 14;
const MAXIMUM_REVERSED_LENGTH = 10;
const MAXIMUM_JOINED_WORD_COUNT = 3;
const MAXIMUM_JOINED_INITIALS_LENGTH = 12;

export function createWordTerm(word: string): string {
  return [...word].slice(0, MAXIMUM_TERM_LENGTH).join('');
}

export function createReversedTerm(word: string): string {
  return (
    REVERSED_MARKER +
    [...word].reverse().slice(0, MAXIMUM_REVERSED_LENGTH).join('')
  );
}

export function createTagTerm(tag: string): string {
  return TAG_MARKER + tag;
}

export function listBigrams(word: string): string[] {
  return [...word].slice(1).map((character, index) => word[index] + character);
}

/** Returns the words as one token, or null when they are one word, too many, or in an unspaced script. */
export function joinTokens(tokens: Token[]): Token | null {
  const text = tokens.map(token => token.text).join('');
  const isShort =
    tokens.length <= MAXIMUM_JOINED_WORD_COUNT ||
    text.length <= MAXIMUM_JOINED_INITIALS_LENGTH;
  return tokens.length > 1 && isShort && !tokens.some(token => token.isUnspaced)
    ? getToken(text)
    : null;
}

function listTokenTerms({ text, phoneticKey, isUnspaced }: Token): string[] {
  if (isUnspaced) {
    // The last character starts no bigram, so a one-character query needs it as a term.
    return [...listBigrams(text), text.slice(-1)];
  }
  const terms = [createWordTerm(text), createWordTerm(phoneticKey)];
  return text.length < MINIMUM_TYPO_LENGTH - 1
    ? terms
    : [...terms, createReversedTerm(phoneticKey)];
}

export function listTerms(nameKeys: NameKey[], tags: string[]): string[] {
  const tokens = nameKeys.flatMap(key => {
    const joinedToken = joinTokens(key.tokens);
    return joinedToken ? [...key.tokens, joinedToken] : key.tokens;
  });
  return [
    ...new Set([...tokens.flatMap(listTokenTerms), ...tags.map(createTagTerm)]),
  ].sort();
}
