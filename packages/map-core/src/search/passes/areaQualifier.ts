import { createBboxAround } from '../../geo';
import {
  isCategoryQuery,
  parseQuery,
  type ParsedQuery,
} from '../query/parseQuery';
import { createPrefixExpression } from '../query/retrievalExpressions';
import { matchAny } from '../query/termExpression';
import { rankMatches } from '../ranking/score';
import type { Candidate } from '../types';
import {
  findCandidates,
  isShortQuery,
  scoreCandidates,
  type SearchScope,
} from './namePasses';

/** A query split into what is sought and where, as in `pharmacy Yerevan` or `Podgorica, Montenegro`. */
export interface QualifiedQuery {
  subject: ParsedQuery;
  scope: SearchScope;
}

interface Split {
  area: ParsedQuery;
  subject: ParsedQuery;
}

const MAXIMUM_AREA_WORD_COUNT = 4;
const AREA_CANDIDATE_LIMIT = 30;
const MAXIMUM_AREA_COUNT = 2;
const MINIMUM_AREA_QUALITY = 0.83;
/** Prefers `New York` to `York` as the area of `pizza New York`. */
const AREA_WORD_BONUS = 0.05;
const PREPOSITIONS = new Set([
  'in',
  'at',
  'on',
  'near',
  'в',
  'во',
  'на',
  'у',
  'около',
  'г',
  'город',
]);

const DEFAULT_AREA_RADIUS_M = 2500;
const AREA_RADII_M: Record<string, number> = {
  city: 20_000,
  town: 7000,
  island: 30_000,
};

function createSplit(
  areaWords: string[],
  subjectWords: string[],
  isPartial: boolean,
): Split {
  return {
    area: parseQuery(areaWords, isPartial),
    subject: parseQuery(
      subjectWords.filter(word => !PREPOSITIONS.has(word)),
      isPartial,
    ),
  };
}

function listSplits({ words, isPartial }: ParsedQuery): Split[] {
  const splits: Split[] = [];
  for (
    let count = 1;
    count <= Math.min(MAXIMUM_AREA_WORD_COUNT, words.length - 1);
    count++
  ) {
    splits.push(
      createSplit(words.slice(-count), words.slice(0, -count), isPartial),
      createSplit(words.slice(0, count), words.slice(count), isPartial),
    );
  }
  return splits.filter(
    ({ area, subject }) =>
      !isShortQuery(subject) &&
      !isShortQuery(area) &&
      !isCategoryQuery(area) &&
      !area.tokens.every(token => token.isStreetType || token.isNumber),
  );
}

/** A street with a number is an address, and a place is an area only as in `hotel near Central Station`. */
function canQualify({ kind }: Candidate, subject: ParsedQuery): boolean {
  if (kind === 'street') {
    return !subject.tokens.some(token => token.isNumber);
  }
  return kind === 'locality' || isCategoryQuery(subject);
}

function narrowScope(scope: SearchScope, area: Candidate): SearchScope {
  if (area.tags === 'country') {
    return { ...scope, countryCode: area.countryCode ?? undefined };
  }
  const center = { lat: area.lat, lng: area.lng };
  return {
    ...scope,
    center,
    bbox: createBboxAround(
      center,
      AREA_RADII_M[area.tags] ?? DEFAULT_AREA_RADIUS_M,
    ),
  };
}

/** Finds the areas that the first or last words of `query` name. */
export async function findQualifiedQueries(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<QualifiedQuery[]> {
  const splits = listSplits(query);
  if (splits.length === 0) {
    return [];
  }
  const hasPreposition = query.words.some(word => PREPOSITIONS.has(word));
  const areaScope: SearchScope = {
    ...scope,
    kinds: hasPreposition ? undefined : ['locality', 'street'],
    candidateLimit: AREA_CANDIDATE_LIMIT,
  };
  const candidates = await findCandidates(
    areaScope,
    matchAny(splits.map(({ area }) => createPrefixExpression(area))),
  );
  const matches = splits.flatMap(({ area, subject }) =>
    scoreCandidates(areaScope, area, candidates, 'strict')
      .filter(
        ({ quality, target }) =>
          quality >= MINIMUM_AREA_QUALITY && canQualify(target, subject),
      )
      .map(match => ({
        ...match,
        subject,
        score: match.score + AREA_WORD_BONUS * area.words.length,
      })),
  );
  return rankMatches(matches)
    .slice(0, MAXIMUM_AREA_COUNT)
    .map(({ target, subject }) => ({
      subject,
      scope: narrowScope(scope, target),
    }));
}
