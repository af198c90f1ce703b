import { createBboxAround } from '../../geo';
import {
  getLeadingDigits,
  listAddressReadings,
  matchHouseNumber,
  type AddressReading,
} from '../query/houseNumber';
import { parseQuery, type ParsedQuery } from '../query/parseQuery';
import {
  computeScore,
  rankMatches,
  type CandidateMatch,
  type Match,
} from '../ranking/score';
import type { AddressRow, SearchEntity } from '../types';
import {
  findNameMatches,
  findTypoMatches,
  isShortQuery,
  type SearchScope,
} from './namePasses';

/** How far an address may lie from the middle of its street. */
const STREET_RADIUS_M = 5000;
const STREET_CANDIDATE_LIMIT = 15;
const MAXIMUM_STREET_COUNT = 4;
const MAXIMUM_ADDRESS_COUNT_PER_STREET = 4;
const MAXIMUM_STREET_SCORE_GAP = 0.25;
const PARTIAL_STREET_PENALTY = 0.15;
const MINIMUM_STREET_QUALITY = 0.7;
/** Scales the street itself, which is the best answer when the house number is not mapped. */
const STREET_ONLY_FACTOR = 0.78;
/** Puts an exact address before the places that have the street and the number in their name. */
const ADDRESS_PROMINENCE = 3;

export function listStreetNames({ nameLocal, names }: SearchEntity): string[] {
  return [...new Set([nameLocal ?? '', ...Object.values(names)])];
}

/** The address takes its names and locality from `street`. */
export function createAddressEntity(
  { sourceRef, houseNumber, lat, lng }: AddressRow,
  {
    nameLocal,
    names,
    countryCode,
    locality,
  }: Omit<SearchEntity, 'kind' | 'sourceRef'>,
): SearchEntity {
  return {
    kind: 'address',
    sourceRef,
    houseNumber,
    lat,
    lng,
    nameLocal,
    names,
    countryCode,
    locality,
  };
}

async function findStreetMatches(
  scope: SearchScope,
  words: string[],
): Promise<CandidateMatch[]> {
  const query = parseQuery(words, true);
  if (isShortQuery(query) && !query.tokens.some(token => token.isStreetType)) {
    return [];
  }
  // In some villages houses are numbered within the locality and not along a street.
  const streetScope: SearchScope = {
    ...scope,
    kinds: ['street', 'locality'],
    candidateLimit: STREET_CANDIDATE_LIMIT,
  };
  const isAddressable = ({ target, coverage }: CandidateMatch): boolean =>
    target.kind === 'street' || (coverage === 1 && target.tags !== 'country');
  const matches = (await findNameMatches(streetScope, query)).filter(
    isAddressable,
  );
  if (!matches.some(({ quality }) => quality >= MINIMUM_STREET_QUALITY)) {
    matches.push(
      ...(await findTypoMatches({ ...streetScope, kinds: ['street'] }, query)),
    );
  }
  return rankMatches(matches)
    .filter(
      ({ score }, _, [best]) => score >= best.score - MAXIMUM_STREET_SCORE_GAP,
    )
    .slice(0, MAXIMUM_STREET_COUNT);
}

async function findHouseMatches(
  { source, center }: SearchScope,
  streetMatch: CandidateMatch,
  houseNumberWords: string[],
): Promise<Match[]> {
  const { kind, sourceRef } = streetMatch.target;
  const [street] = await source.loadEntities(kind, [sourceRef]);
  if (!street) {
    return [];
  }
  const rows = await source.findAddresses({
    bbox: createBboxAround(street, STREET_RADIUS_M),
    street: {
      names: listStreetNames(street),
      digits: getLeadingDigits(houseNumberWords),
    },
  });
  // Nearly every street has the typed number, so it must not lift a street whose name matches in part.
  const streetQuality =
    streetMatch.quality *
    (1 - PARTIAL_STREET_PENALTY * (1 - streetMatch.coverage));
  const matches = rows.flatMap(row => {
    const quality =
      streetQuality * matchHouseNumber(houseNumberWords, row.houseNumber);
    const match = { quality, coverage: 1 };
    const score = computeScore(
      match,
      { ...row, prominence: ADDRESS_PROMINENCE },
      center,
    );
    return quality > 0
      ? [{ ...match, score, target: createAddressEntity(row, street) }]
      : [];
  });
  // A building and its entrances often repeat one address.
  return rankMatches(matches)
    .filter(
      ({ target }, index, ranked) =>
        index ===
        ranked.findIndex(
          other => other.target.houseNumber === target.houseNumber,
        ),
    )
    .slice(0, MAXIMUM_ADDRESS_COUNT_PER_STREET);
}

async function findReadingMatches(
  scope: SearchScope,
  { streetWords, houseNumberWords }: AddressReading,
): Promise<Match[]> {
  const streetMatches = await findStreetMatches(scope, streetWords);
  const houseMatches = await Promise.all(
    streetMatches.map(match =>
      findHouseMatches(scope, match, houseNumberWords),
    ),
  );
  const streetOnlyMatches = streetMatches
    .filter(({ target }) => target.kind === 'street')
    .map(match => ({
      ...match,
      score: match.score - match.quality * (1 - STREET_ONLY_FACTOR),
    }));
  return [...houseMatches.flat(), ...streetOnlyMatches];
}

/** Addresses are not indexed: the street is found by name, and then its house numbers are compared. */
export async function findAddressMatches(
  scope: SearchScope,
  query: ParsedQuery,
): Promise<Match[]> {
  const matches = await Promise.all(
    listAddressReadings(query.words).map(reading =>
      findReadingMatches(scope, reading),
    ),
  );
  return matches.flat();
}
