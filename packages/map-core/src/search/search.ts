import { containsPoint } from '../geo';
import { getOpeningStatus } from '../hours';
import { findMatches } from './passes/findMatches';
import type { SearchScope } from './passes/namePasses';
import { parseCoordinates } from './query/coordinates';
import { parseQuery, splitQueryWords } from './query/parseQuery';
import { getTargetKey, rankMatches, type Match } from './ranking/score';
import { createPointResult, createSearchResult } from './searchResult';
import { findEntityAt } from './reverseGeocode';
import {
  DOCUMENT_KINDS,
  type DocumentKind,
  type SearchEntity,
  type SearchRequest,
  type SearchResult,
  type SearchSource,
} from './types';

export const DEFAULT_RESULT_LIMIT = 20;
export const MAXIMUM_RESULT_LIMIT = 50;
const MINIMUM_CANDIDATE_LIMIT = 40;
/** Larger, because opening hours are evaluated after ranking. */
const OPEN_NOW_CANDIDATE_LIMIT = 120;
/** Matches this far below the best one are noise. */
const MAXIMUM_SCORE_GAP = 0.35;

function selectDocumentKinds({
  kind,
  openAtMs,
}: SearchRequest): DocumentKind[] | undefined {
  if (kind) {
    return [kind === 'address' ? 'street' : kind];
  }
  return openAtMs === undefined ? undefined : ['place'];
}

async function findRankedMatches(
  source: SearchSource,
  request: SearchRequest,
  text: string,
): Promise<Match[]> {
  const {
    center,
    bbox,
    kind,
    openAtMs,
    limit = DEFAULT_RESULT_LIMIT,
  } = request;
  const words = splitQueryWords(text);
  if (words.length === 0) {
    return [];
  }
  const scope: SearchScope = {
    source,
    center,
    bbox,
    kinds: selectDocumentKinds(request),
    candidateLimit:
      openAtMs === undefined
        ? Math.max(limit, MINIMUM_CANDIDATE_LIMIT)
        : OPEN_NOW_CANDIDATE_LIMIT,
  };
  const matches = await findMatches(scope, parseQuery(words, true));
  return rankMatches(
    matches.filter(
      ({ target }) =>
        (!kind || target.kind === kind) &&
        (!bbox || containsPoint(bbox, target)),
    ),
  ).filter(({ score }, _, [best]) => score >= best.score - MAXIMUM_SCORE_GAP);
}

async function loadEntities(
  source: SearchSource,
  matches: Match[],
): Promise<SearchEntity[]> {
  const targets = matches.map(match => match.target);
  const entities = await Promise.all(
    DOCUMENT_KINDS.map(kind => {
      const sourceRefs = targets
        .filter(target => target.kind === kind)
        .map(target => target.sourceRef);
      return sourceRefs.length > 0 ? source.loadEntities(kind, sourceRefs) : [];
    }),
  );
  const entitiesByKey = new Map(
    entities.flat().map(entity => [getTargetKey(entity), entity]),
  );
  return targets.flatMap(target =>
    'names' in target
      ? target
      : (entitiesByKey.get(getTargetKey(target)) ?? []),
  );
}

function isOpenAt(
  { hours, timeZone, lat, lng }: SearchEntity,
  timeMs: number,
): boolean {
  if (!hours || !timeZone) {
    return false;
  }
  return (
    getOpeningStatus({ hours, timeZone, lat, lng }, timeMs)?.isOpen === true
  );
}

/** Returns results best first. */
export async function searchMap(
  source: SearchSource,
  request: SearchRequest,
): Promise<SearchResult[]> {
  const { query, kind, openAtMs, limit = DEFAULT_RESULT_LIMIT } = request;
  const point = parseCoordinates(query);
  if (point) {
    return kind
      ? []
      : [createPointResult(point, await findEntityAt(source, point), request)];
  }
  let matches = await findRankedMatches(source, request, query);
  // What follows a comma may name an area that the source lacks, such as a country while offline.
  if (matches.length === 0 && query.includes(',')) {
    matches = await findRankedMatches(source, request, query.split(',')[0]);
  }
  const entities =
    openAtMs === undefined
      ? await loadEntities(source, matches.slice(0, limit))
      : (await loadEntities(source, matches)).filter(entity =>
          isOpenAt(entity, openAtMs),
        );
  return entities
    .slice(0, limit)
    .map(entity => createSearchResult(entity, request));
}
