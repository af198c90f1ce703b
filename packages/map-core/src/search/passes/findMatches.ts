/**
 * Runs passes from the most literal reading of a query to the loosest, and stops as soon as one has
 * a match that a looser pass is unlikely to beat:
 *
 * 1. names, categories and addresses, as typed;
 * 2. the same within an area that part of the query names, and names with typos;
 * 3. names with one extra word.
 */
import type { ParsedQuery } from '../query/parseQuery';
import { getBestScore, type Match } from '../ranking/score';
import { findAddressMatches } from './addressPass';
import { findQualifiedQueries } from './areaQualifier';
import {
  findCategoryMatches,
  findExtraWordMatches,
  findNameMatches,
  findTypoMatches,
  includesKind,
  isShortQuery,
  type SearchScope,
} from './namePasses';

const CONCLUSIVE_LITERAL_SCORE = 0.78;
const CONCLUSIVE_TYPO_SCORE = 0.6;
const QUALIFIER_PENALTY = 0.08;
/** Allows `street, city, country`. */
const MAXIMUM_QUALIFIER_COUNT = 2;

async function findLiteralMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Match[]> {
  const matches = await Promise.all([
    findNameMatches(scope, query),
    findCategoryMatches(scope, query),
    includesKind(scope, 'street') ? findAddressMatches(scope, query) : [],
  ]);
  return matches.flat();
}

async function findQualifiedMatches(
  scope: SearchScope,
  query: ParsedQuery,
  depth = 1,
): Promise<Match[]> {
  for (const { subject, scope: areaScope } of await findQualifiedQueries(
    scope,
    query,
  )) {
    if (isShortQuery(subject)) {
      continue;
    }
    const matches = await findLiteralMatches(areaScope, subject);
    if (
      depth < MAXIMUM_QUALIFIER_COUNT &&
      getBestScore(matches) < CONCLUSIVE_LITERAL_SCORE
    ) {
      matches.push(
        ...(await findQualifiedMatches(areaScope, subject, depth + 1)),
      );
    }
    if (matches.length > 0) {
      return matches.map(match => ({
        ...match,
        score: match.score - QUALIFIER_PENALTY,
      }));
    }
  }
  return [];
}

export async function findMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Match[]> {
  const matches = await findLiteralMatches(scope, query);
  if (
    getBestScore(matches) >= CONCLUSIVE_LITERAL_SCORE ||
    query.words.join('').length <= 2
  ) {
    return matches;
  }
  const looserMatches = await Promise.all([
    findQualifiedMatches(scope, query),
    findTypoMatches(scope, query),
  ]);
  matches.push(...looserMatches.flat());
  if (getBestScore(matches) < CONCLUSIVE_TYPO_SCORE) {
    matches.push(...(await findExtraWordMatches(scope, query)));
  }
  return matches;
}
