/**
 * Measures how well a query describes a candidate, regardless of distance.
 *
 * Each name is tried in turn. Every typed word takes its best match among that name's words, or
 * failing that among the candidate's other names and tags. The mean of those qualities, weighted by
 * word length, is reduced by the share of the name that was not typed.
 */
import { decodeNameKeys, type NameKey } from '../documents/nameKeys';
import { joinTokens } from '../documents/terms';
import type { ParsedQuery, QueryToken } from '../query/parseQuery';
import { isWithinEdits } from '../text/editDistance';
import type { Token } from '../text/token';
import type { Candidate } from '../types';
import {
  computePrefixQuality,
  matchToken,
  matchTokenWithTypo,
  TYPO_QUALITY,
} from './matchToken';

/** `relaxed` allows typos and one extra word. */
export type MatchMode = 'strict' | 'relaxed';

export interface TextMatch {
  /** In [0, 1], where 0 is no match. */
  quality: number;
  /** The share of the matched name that was typed, in [0, 1]. */
  coverage: number;
  /** The quality of the words that matched, when an extra word has lowered `quality`. */
  wordQuality?: number;
}

interface WordMatch {
  quality: number;
  target: Token | null;
}

const NO_MATCH: TextMatch = { quality: 0, coverage: 0 };
const COVERAGE_WEIGHT = 0.15;
const STREET_TYPE_WEIGHT = 1;
const ALTERNATIVE_NAME_FACTOR = 0.96;
const OTHER_NAME_FACTOR = 0.9;
const REORDERED_FACTOR = 0.99;
const JOINED_FACTOR = 0.97;
const EXTRA_WORD_FACTOR = 0.62;
const OMITTED_STREET_TYPE_QUALITY = 0.5;
const MINIMUM_JOINED_TYPO_LENGTH = 5;

function getWeight(token: Token): number {
  return token.isStreetType ? STREET_TYPE_WEIGHT : token.text.length;
}

function findBestWord(
  typed: QueryToken,
  targets: Token[],
  mode: MatchMode,
): WordMatch {
  const best: WordMatch = { quality: 0, target: null };
  for (const target of targets) {
    const quality =
      matchToken(typed, target) ||
      (mode === 'relaxed'
        ? matchTokenWithTypo(typed, target, typed.allowsPrefix)
        : 0);
    if (quality > best.quality) {
      best.quality = quality;
      best.target = target;
    }
  }
  return best;
}

/** Weighs `wordMatches`, which parallel `query.tokens`, against one name. */
function matchWords(
  query: ParsedQuery,
  key: NameKey,
  wordMatches: WordMatch[],
  fallbackQualities: number[],
  mode: MatchMode,
): TextMatch {
  let qualitySum = 0;
  let weightSum = 0;
  let typedLength = 0;
  let extraWordCount = 0;
  const matchedTargets = new Set<Token>();
  query.tokens.forEach((token, index) => {
    const { quality, target } = wordMatches[index];
    const bestQuality = Math.max(quality, fallbackQualities[index]);
    if (bestQuality === 0) {
      extraWordCount++;
      return;
    }
    qualitySum += bestQuality * getWeight(token);
    weightSum += getWeight(token);
    if (target && (token.isUnspaced || !matchedTargets.has(target))) {
      matchedTargets.add(target);
      typedLength += Math.min(getWeight(token), getWeight(target));
    }
  });
  const hasNameWord = matchedTargets.size > 0;
  if (!hasNameWord || extraWordCount > (mode === 'relaxed' ? 1 : 0)) {
    return NO_MATCH;
  }
  const nameLength = key.tokens.reduce(
    (sum, token) => sum + getWeight(token),
    0,
  );
  const coverage = Math.min(1, typedLength / nameLength);
  const isInOrder = wordMatches.every(
    ({ target }, index) => target === key.tokens[index],
  );
  return {
    coverage,
    wordQuality: extraWordCount > 0 ? qualitySum / weightSum : undefined,
    quality:
      (qualitySum / weightSum) *
      (1 - COVERAGE_WEIGHT * (1 - coverage)) *
      (isInOrder ? 1 : REORDERED_FACTOR) *
      (extraWordCount > 0 ? EXTRA_WORD_FACTOR : 1),
  };
}

/** Compares the query and the name with their spaces removed. */
function matchJoined(
  query: ParsedQuery,
  key: NameKey,
  mode: MatchMode,
): TextMatch {
  const typed = query.words.join('');
  const name = key.tokens.map(token => token.text).join('');
  if (typed === name) {
    return { quality: JOINED_FACTOR, coverage: 1 };
  }
  if (query.isPartial && name.startsWith(typed)) {
    const coverage = typed.length / name.length;
    const quality =
      computePrefixQuality(typed, name) *
      (1 - COVERAGE_WEIGHT * (1 - coverage));
    return { quality: quality * JOINED_FACTOR, coverage };
  }
  if (mode === 'strict' || typed.length < MINIMUM_JOINED_TYPO_LENGTH) {
    return NO_MATCH;
  }
  if (isWithinEdits(typed, name, 1)) {
    return { quality: TYPO_QUALITY, coverage: 1 };
  }
  const joinedName = query.tokens.length === 1 ? joinTokens(key.tokens) : null;
  return joinedName
    ? {
        quality: matchTokenWithTypo(query.tokens[0], joinedName, false),
        coverage: 1,
      }
    : NO_MATCH;
}

function matchTags(token: QueryToken, tags: string[]): number {
  return token.tags.size > 0
    ? Math.max(...tags.map(tag => token.tags.get(tag) ?? 0))
    : 0;
}

export function matchCandidate(
  query: ParsedQuery,
  candidate: Candidate,
  mode: MatchMode,
): TextMatch {
  const keys = decodeNameKeys(candidate.nameKeys);
  const tags = candidate.tags.split(' ');
  const tagQualities = query.tokens.map(token => matchTags(token, tags));
  const wordMatchesByKey = keys.map(key =>
    query.tokens.map(token => findBestWord(token, key.tokens, mode)),
  );
  const fallbackQualities = query.tokens.map((token, index) =>
    Math.max(
      tagQualities[index],
      token.isStreetType && candidate.kind === 'street'
        ? OMITTED_STREET_TYPE_QUALITY
        : 0,
      ...wordMatchesByKey.map(
        matches => matches[index].quality * OTHER_NAME_FACTOR,
      ),
    ),
  );

  // A match by category alone has no coverage, so prominence is ignored and the nearest comes first.
  let best: TextMatch = { quality: Math.min(...tagQualities), coverage: 0 };
  keys.forEach((key, index) => {
    const factor = key.isAlternative ? ALTERNATIVE_NAME_FACTOR : 1;
    for (const match of [
      matchWords(query, key, wordMatchesByKey[index], fallbackQualities, mode),
      matchJoined(query, key, mode),
    ]) {
      if (match.quality * factor > best.quality) {
        best = { ...match, quality: match.quality * factor };
      }
    }
  });
  return best;
}
