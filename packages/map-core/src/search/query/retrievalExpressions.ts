/**
 * Turns a query into index lookups. Each returns a superset of the matches, which ranking verifies.
 *
 * A typo is found by the pigeonhole principle: a word is cut into thirds, and one edit leaves two of
 * them intact. So the word starts with the first two, ends with the last two, or starts with the
 * first and ends with the last.
 */
import {
  createReversedTerm,
  createTagTerm,
  createWordTerm,
  listBigrams,
  MINIMUM_TYPO_LENGTH,
} from '../documents/terms';
import type { Token } from '../text/token';
import type { ParsedQuery, QueryToken } from './parseQuery';
import {
  matchAll,
  matchAny,
  matchTerm,
  type TermExpression,
} from './termExpression';

/** The longest words are selective enough, and more would only lengthen the expression. */
const MAXIMUM_RETRIEVAL_TOKEN_COUNT = 4;
const MINIMUM_PART_LENGTH = 2;

/** Street types are left out, because names in different languages and sources disagree on them. */
export function selectRetrievalTokens({ tokens }: ParsedQuery): QueryToken[] {
  const distinctiveTokens = tokens.filter(token => !token.isStreetType);
  return [...(distinctiveTokens.length > 0 ? distinctiveTokens : tokens)]
    .sort((first, second) => second.text.length - first.text.length)
    .slice(0, MAXIMUM_RETRIEVAL_TOKEN_COUNT);
}

function matchSubstring(text: string): TermExpression {
  return text.length === 1
    ? matchTerm(text, true)
    : matchAll(listBigrams(text).map(bigram => matchTerm(bigram)));
}

function matchWord(
  { text, phoneticKey, isUnspaced }: Token,
  isPrefix: boolean,
): TermExpression {
  if (isUnspaced) {
    return matchSubstring(text);
  }
  return matchAny(
    [text, phoneticKey].map(word => matchTerm(createWordTerm(word), isPrefix)),
  );
}

export function matchTags(tags: Iterable<string>): TermExpression {
  return matchAny([...tags].map(tag => matchTerm(createTagTerm(tag))));
}

function matchToken(
  token: QueryToken,
  query: ParsedQuery,
  isPrefix = token.allowsPrefix,
): TermExpression {
  // A query that is only a category has a lookup of its own, which is limited by distance.
  const usesTags = token.tags.size > 0 && query.tags.size === 0;
  const synonyms = token.isStreetType ? [] : token.synonyms;
  return matchAny([
    matchWord(token, isPrefix),
    ...synonyms.map(synonym => matchTerm(synonym)),
    ...(usesTags ? [matchTags(token.tags.keys())] : []),
  ]);
}

/** Includes the two words in which letters are swapped across a cut, which damages two thirds. */
function listPartExpressions(word: string): TermExpression[] {
  const letters = [...word];
  const firstCut = Math.max(
    MINIMUM_PART_LENGTH,
    Math.floor(letters.length / 3),
  );
  const secondCut = Math.max(MINIMUM_PART_LENGTH, letters.length - firstCut);
  const matchStart = (start: string[]): TermExpression =>
    matchTerm(createWordTerm(start.join('')), true);
  const matchEnd = (cut: number): TermExpression =>
    matchTerm(
      createReversedTerm(
        letters
          .slice(Math.min(cut, letters.length - MINIMUM_PART_LENGTH))
          .join(''),
      ),
      true,
    );
  const matchSwapped = (cut: number): TermExpression =>
    matchStart([
      ...letters.slice(0, cut - 1),
      letters[cut],
      letters[cut - 1],
      ...letters.slice(cut + 1),
    ]);
  return [
    matchStart(letters.slice(0, secondCut)),
    matchEnd(firstCut),
    matchAll([matchStart(letters.slice(0, firstCut)), matchEnd(secondCut)]),
    matchSwapped(firstCut),
    matchSwapped(secondCut),
  ];
}

function listTypoExpressions({
  text,
  phoneticKey,
  isUnspaced,
}: Token): TermExpression[] {
  if (text.length < MINIMUM_TYPO_LENGTH) {
    return [];
  }
  if (isUnspaced) {
    const middle = Math.floor(text.length / 2);
    return [text.slice(0, middle), text.slice(middle + 1)].map(matchSubstring);
  }
  // One typo can change several letters of the phonetic key, so the spelling is cut too.
  return [text, phoneticKey]
    .filter(word => word.length > MINIMUM_PART_LENGTH)
    .flatMap(listPartExpressions);
}

/** Every word matches, whole or as a prefix. */
export function createPrefixExpression(query: ParsedQuery): TermExpression {
  const expression = matchAll(
    selectRetrievalTokens(query).map(token => matchToken(token, query)),
  );
  return query.joinedToken
    ? matchAny([expression, matchWord(query.joinedToken, true)])
    : expression;
}

/** Every word matches whole, street types included. */
export function createWholeWordExpression({
  tokens,
}: ParsedQuery): TermExpression {
  return matchAll(tokens.map(token => matchWord(token, false)));
}

/** Every word matches with at most one typo. */
export function createTypoExpression(query: ParsedQuery): TermExpression {
  const expression = matchAll(
    selectRetrievalTokens(query).map(token =>
      matchAny([matchToken(token, query), ...listTypoExpressions(token)]),
    ),
  );
  return matchAny([
    expression,
    ...(query.joinedToken ? listTypoExpressions(query.joinedToken) : []),
  ]);
}

/** All words but one match. Null when no distinctive word would remain. */
export function createExtraWordExpression(
  query: ParsedQuery,
): TermExpression | null {
  const tokens = selectRetrievalTokens(query);
  const alternatives = tokens
    .map(omittedToken => tokens.filter(token => token !== omittedToken))
    .filter(remaining =>
      remaining.some(
        token => token.isUnspaced || token.text.length > MINIMUM_PART_LENGTH,
      ),
    )
    .map(remaining =>
      matchAll(remaining.map(token => matchToken(token, query, false))),
    );
  return alternatives.length > 0 ? matchAny(alternatives) : null;
}
