/**
 * Runs passes from the most literal reading of a query to the loosest, and stops as soon as one has
 * a match that a looser pass is unlikely to beat:
 *
 * 1. names, categories and addresses, as typed;
 * 2. the same within an area that part of the query names, and names with typos;
 * 3. names with one extra word.
 */
import { isCategoryQuery, type ParsedQuery } from '../query/parseQuery';
import { getBestScore, type Match } from '../ranking/score';
import { findAddressMatches } from './addressPass';
import { findQualifiedQueries } from './areaQualifier';
import {
  findCategoryMatches,
  findExtraWordMatches,
  findNameMatches,
  findTypoMatches,
  includesKind,
  type SearchScope,
} from './namePasses';

const CONCLUSIVE_LITERAL_SCORE = 0.78;
const CONCLUSIVE_TYPO_SCORE = 0.6;
const MINIMUM_LOOSE_QUERY_LENGTH = 3;
/** Doubled for the second-best reading of the area. */
const QUALIFIER_PENALTY = 0.07;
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
  const qualifiedQueries = await findQualifiedQueries(scope, query);
  const matchLists = await Promise.all(
    qualifiedQueries.map(async ({ subject, scope: areaScope }) => {
      const matches = await findLiteralMatches(areaScope, subject);
      const needsQualifier =
        depth < MAXIMUM_QUALIFIER_COUNT &&
        getBestScore(matches) < CONCLUSIVE_LITERAL_SCORE;
      return needsQualifier
        ? [
            ...matches,
            ...(await findQualifiedMatches(areaScope, subject, depth + 1)),
          ]
        : matches;
    }),
  );
  return matchLists.flatMap((matches, index) =>
    matches.map(match => ({
      ...match,
      score: match.score - QUALIFIER_PENALTY * (index + 1),
    })),
  );
}

export async function findMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Match[]> {
  const matches = await findLiteralMatches(scope, query);
  // Where there is no pizzeria, `pizza` must not be read as Pisa.
  if (isCategoryQuery(query)) {
    return matches.filter(
      ({ target, quality }) => target.kind !== 'locality' || quality === 1,
    );
  }
  if (
    getBestScore(matches) >= CONCLUSIVE_LITERAL_SCORE ||
    query.words.join('').length < MINIMUM_LOOSE_QUERY_LENGTH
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
