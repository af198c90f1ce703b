import { createBboxAround } from '../../geo';
import type { ParsedQuery } from '../query/parseQuery';
import {
  createExtraWordExpression,
  createPrefixExpression,
  createTypoExpression,
  createWholeWordExpression,
  matchTags,
  selectRetrievalTokens,
} from '../query/retrievalExpressions';
import type { TermExpression } from '../query/termExpression';
import { matchCandidate, type MatchMode } from '../ranking/matchCandidate';
import { computeScore, type CandidateMatch } from '../ranking/score';
import type { Candidate, CandidateFilter, SearchSource } from '../types';

/** Where and for what one pass looks. */
export interface SearchScope extends CandidateFilter {
  source: SearchSource;
  candidateLimit: number;
}

/** Lookups that match much of the index widen through these radii until they have enough candidates. */
const WIDENING_RADII_M = [1200, 8000, 100_000];
const SUFFICIENT_CANDIDATE_COUNT = 15;
const WHOLE_WORD_CANDIDATE_LIMIT = 20;
const SHORT_WORD_RADIUS_M = 30_000;
const MAXIMUM_SHORT_WORD_LENGTH = 2;

export function findCandidates(
  { source, candidateLimit, ...filter }: SearchScope,
  expression: TermExpression,
): Promise<Candidate[]> {
  return source.findCandidates({
    ...filter,
    expression,
    limit: candidateLimit,
  });
}

async function findNearbyCandidates(
  scope: SearchScope,
  expression: TermExpression,
): Promise<Candidate[]> {
  if (scope.bbox) {
    return findCandidates(scope, expression);
  }
  let candidates: Candidate[] = [];
  for (const radiusM of WIDENING_RADII_M) {
    const bbox = createBboxAround(scope.center, radiusM);
    candidates = await findCandidates({ ...scope, bbox }, expression);
    if (candidates.length >= SUFFICIENT_CANDIDATE_COUNT) {
      break;
    }
  }
  return candidates;
}

export function scoreCandidates(
  { center }: SearchScope,
  query: ParsedQuery,
  candidates: Candidate[],
  mode: MatchMode,
): CandidateMatch[] {
  return candidates.flatMap(target => {
    const match = matchCandidate(query, target, mode);
    return match.quality > 0
      ? [{ ...match, target, score: computeScore(match, target, center) }]
      : [];
  });
}

export function isShortQuery(query: ParsedQuery): boolean {
  return selectRetrievalTokens(query).every(
    ({ text, isUnspaced }) =>
      text.length <= (isUnspaced ? 1 : MAXIMUM_SHORT_WORD_LENGTH),
  );
}

export function includesKind(
  scope: SearchScope,
  kind: Candidate['kind'],
): boolean {
  return scope.kinds?.includes(kind) ?? true;
}

/** Whole words have a lookup of their own, because nearer prefix matches could displace them. */
function findWholeWordCandidates(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Candidate[]> {
  return findCandidates(
    { ...scope, candidateLimit: WHOLE_WORD_CANDIDATE_LIMIT },
    createWholeWordExpression(query),
  );
}

/** One or two letters look nearby, and among the world's localities only when little is nearby. */
async function findShortQueryCandidates(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Candidate[]> {
  const expression = createPrefixExpression(query);
  const bbox =
    scope.bbox ?? createBboxAround(scope.center, SHORT_WORD_RADIUS_M);
  const candidates = (
    await Promise.all([
      findNearbyCandidates(scope, expression),
      findWholeWordCandidates({ ...scope, bbox }, query),
    ])
  ).flat();
  if (
    candidates.length >= SUFFICIENT_CANDIDATE_COUNT ||
    !includesKind(scope, 'locality')
  ) {
    return candidates;
  }
  return [
    ...candidates,
    ...(await findCandidates({ ...scope, kinds: ['locality'] }, expression)),
  ];
}

async function findNameCandidates(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Candidate[]> {
  if (isShortQuery(query)) {
    return findShortQueryCandidates(scope, query);
  }
  const candidates = await findCandidates(scope, createPrefixExpression(query));
  return candidates.length < scope.candidateLimit
    ? candidates
    : [...candidates, ...(await findWholeWordCandidates(scope, query))];
}

/** Matches names whose words equal or start with the typed words. */
export async function findNameMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<CandidateMatch[]> {
  return scoreCandidates(
    scope,
    query,
    await findNameCandidates(scope, query),
    'strict',
  );
}

export async function findCategoryMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<CandidateMatch[]> {
  if (query.tags.size === 0 || !includesKind(scope, 'place')) {
    return [];
  }
  const candidates = await findNearbyCandidates(
    scope,
    matchTags(query.tags.keys()),
  );
  return scoreCandidates(scope, query, candidates, 'strict');
}

export async function findTypoMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<CandidateMatch[]> {
  const candidates = await findCandidates(scope, createTypoExpression(query));
  return scoreCandidates(scope, query, candidates, 'relaxed');
}

export async function findExtraWordMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<CandidateMatch[]> {
  const expression = createExtraWordExpression(query);
  return expression
    ? scoreCandidates(
        scope,
        query,
        await findCandidates(scope, expression),
        'relaxed',
      )
    : [];
}
