import {
  computeDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '../../geo';
import type { Candidate, SearchEntity } from '../types';
import type { TextMatch } from './matchCandidate';

/** Added to every distance, so that prominence also orders candidates at the very centre. */
const DISTANCE_FLOOR_M = 100;
const DISTANCE_SCALE_M = 500;
/** The quality that a factor of e in distance costs. */
const DISTANCE_WEIGHT = 0.05;

export interface Match extends TextMatch {
  /** A document, or an address, which is not indexed and so arrives complete. */
  target: Candidate | SearchEntity;
  score: number;
}

export interface CandidateMatch extends Match {
  target: Candidate;
}

/**
 * Prominence counts as far as the name has been typed, and typed correctly: `Be` is not yet a request
 * for Berlin, and `pizza` is not one for Pisa.
 */
export function computeScore(
  { quality, coverage, wordQuality = quality }: TextMatch,
  target: LatLng & { prominence: number },
  center: LatLng,
): number {
  const distanceM = Math.hypot(
    computeDistanceM(center, target),
    DISTANCE_FLOOR_M,
  );
  const certainty = coverage * wordQuality ** 3;
  const effectiveDistanceM = distanceM / target.prominence ** certainty;
  return (
    quality -
    DISTANCE_WEIGHT * Math.log(1 + effectiveDistanceM / DISTANCE_SCALE_M)
  );
}

/**
 * Constants for a source's order, which is the square of distance over prominence in plain arithmetic:
 * `(latDelta² + lngDelta² × lngScale + floor) / prominence²`, with deltas in degrees.
 */
export function getOrderConstants(center: LatLng): {
  lngScale: number;
  floor: number;
} {
  return {
    lngScale: Math.cos(center.lat * RADIANS_PER_DEGREE) ** 2,
    floor: (DISTANCE_FLOOR_M / METRES_PER_DEGREE) ** 2,
  };
}

export function getTargetKey({
  kind,
  sourceRef,
}: {
  kind: string;
  sourceRef: string;
}): string {
  return `${kind} ${sourceRef}`;
}

/** Returns the best match of each target, best first. Ties are broken alike for every source. */
export function rankMatches<Ranked extends Match>(matches: Ranked[]): Ranked[] {
  const seenKeys = new Set<string>();
  return [...matches]
    .sort(
      (first, second) =>
        second.score - first.score ||
        (getTargetKey(first.target) < getTargetKey(second.target) ? -1 : 1),
    )
    .filter(({ target }) => {
      const key = getTargetKey(target);
      return !seenKeys.has(key) && seenKeys.add(key);
    });
}

export function getBestScore(matches: Match[]): number {
  return matches.reduce((best, { score }) => Math.max(best, score), -Infinity);
}
