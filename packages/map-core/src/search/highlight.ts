import {
  createQueryTokens,
  splitQueryWords,
  type QueryToken,
} from './query/parseQuery';
import { matchToken, matchTokenWithTypo } from './ranking/matchToken';
import { normalizeText, splitWords } from './text/normalize';
import { getToken } from './text/token';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A word as displayed. The capture group makes `split` keep the words between the separators. */
const DISPLAYED_WORD_PATTERN = /([\p{L}\p{N}\p{M}'’]+)/u;
/** A letter with its combining marks, which a highlight must not separate. */
const CLUSTER_PATTERN = /[^]\p{M}*/gu;

/** Returns the `[start, end)` range that `typed` matches within the normalised `word`. */
function findMatchedRange(
  typed: QueryToken,
  word: string,
): [number, number] | null {
  const start = word.indexOf(typed.text);
  if (
    start === 0
      ? typed.allowsPrefix || word === typed.text
      : start > 0 && typed.isUnspaced
  ) {
    return [start, start + typed.text.length];
  }
  const target = getToken(word);
  if (matchToken(typed, target) > 0) {
    const isPrefix =
      target.phoneticKey.startsWith(typed.phoneticKey) &&
      target.phoneticKey !== typed.phoneticKey;
    return [0, isPrefix ? typed.text.length : word.length];
  }
  return matchTokenWithTypo(typed, target, false) > 0 ? [0, word.length] : null;
}

function highlightWord(
  displayedWord: string,
  tokens: QueryToken[],
): TextSegment[] {
  const word = splitWords(displayedWord).join('');
  const ranges = word
    ? tokens.flatMap(token =>
        [findMatchedRange(token, word)].filter(range => range !== null),
      )
    : [];
  if (ranges.length === 0) {
    return [{ text: displayedWord, isMatch: false }];
  }
  let offset = 0;
  return (displayedWord.match(CLUSTER_PATTERN) ?? []).map(cluster => {
    const isMatch = ranges.some(
      ([start, end]) => offset >= start && offset < end,
    );
    offset += normalizeText(cluster).length;
    return { text: cluster, isMatch };
  });
}

/** Splits `text` into the parts that `query` matches and the rest. The parts join to `text` unchanged. */
export function highlightMatches(text: string, query: string): TextSegment[] {
  const tokens = createQueryTokens(splitQueryWords(query), true);
  const segments: TextSegment[] = [];
  for (const part of text.split(DISPLAYED_WORD_PATTERN).filter(Boolean)) {
    for (const segment of highlightWord(part, tokens)) {
      const previous = segments[segments.length - 1];
      if (previous?.isMatch === segment.isMatch) {
        previous.text += segment.text;
      } else {
        segments.push(segment);
      }
    }
  }
  return segments;
}

/** Whether every word of `query` matches a word of `text`. For short lists that have no index. */
export function matchesAllWords(text: string, query: string): boolean {
  const tokens = createQueryTokens(splitQueryWords(query), true);
  const targets = splitWords(text).map(getToken);
  return (
    tokens.length > 0 &&
    tokens.every(token => targets.some(target => matchToken(token, target) > 0))
  );
}
