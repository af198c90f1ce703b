import {
  computeDistanceM,
  offsetPoint,
  type LatLng,
} from '@okolo/map-core/geo';
import { getDisplayName, type Names } from '@okolo/map-core/names';
import { searchMap, type SearchSource } from '@okolo/map-core/search';
import fc from 'fast-check';
import type { Database } from '../../src/database/connection';

/** A search that should find the place `sourceRef`. */
export interface RecallCase {
  query: string;
  center: LatLng;
  language: string;
  sourceRef: string;
  /** True when five places of the same name are nearer, so that no ranking by distance can list this one. */
  isAmbiguous: boolean;
}

const LANGUAGES = ['en', 'ru'];
const VIEWPORT_DISTANCE_M = 300;
const TOP_RESULT_COUNT = 5;
const MINIMUM_TYPO_LETTER_COUNT = 6;
const SEED = 1;

function createRandomIntegers(count: number): number[] {
  return fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: count });
}

/** Returns one case for each displayed name of each named place, in a seeded random order. */
export async function listNameCases(database: Database): Promise<RecallCase[]> {
  const places = await database
    .selectFrom('places')
    .select(['sourceRef', 'nameLocal', 'names', 'countryCode', 'lat', 'lng'])
    .where('nameLocal', 'is not', null)
    .orderBy(builder => builder.fn('md5', ['sourceRef']))
    .$narrowType<{ names: Names }>()
    .execute();
  const bearings = createRandomIntegers(places.length);
  const placesByName = new Map<string | null, LatLng[]>();
  for (const place of places) {
    placesByName.set(place.nameLocal, [
      ...(placesByName.get(place.nameLocal) ?? []),
      place,
    ]);
  }
  return places.flatMap((place, index) => {
    const center = offsetPoint(
      place,
      VIEWPORT_DISTANCE_M * Math.sin(bearings[index]),
      VIEWPORT_DISTANCE_M * Math.cos(bearings[index]),
    );
    const nearerNamesakes = placesByName
      .get(place.nameLocal)!
      .filter(
        other =>
          computeDistanceM(center, other) < computeDistanceM(center, place),
      );
    const languagesByName = new Map<string, string>();
    for (const language of LANGUAGES) {
      const { primary, secondary } = getDisplayName(place, language)!;
      languagesByName
        .set(primary, language)
        .set(secondary ?? primary, language);
    }
    return [...languagesByName].map(([query, language]) => ({
      query,
      center,
      language,
      sourceRef: place.sourceRef,
      isAmbiguous: nearerNamesakes.length >= TOP_RESULT_COUNT,
    }));
  });
}

/** Deletes, inserts, replaces or swaps one letter of each name that has six or more. */
export function addTypos(cases: RecallCase[]): RecallCase[] {
  const randomIntegers = createRandomIntegers(cases.length * 3);
  return cases.flatMap(recallCase => {
    const characters = [...recallCase.query];
    const letterIndexes = characters.flatMap((character, index) =>
      /\p{L}/u.test(character) ? [index] : [],
    );
    if (letterIndexes.length < MINIMUM_TYPO_LETTER_COUNT) {
      return [];
    }
    const pick = <Item>(items: Item[]): Item =>
      items[randomIntegers.pop()! % items.length];
    const index = pick(letterIndexes);
    const [letter, next = ''] = characters.slice(index);
    const otherLetter = characters[pick(letterIndexes)];
    characters.splice(
      index,
      2,
      pick([
        next,
        otherLetter + letter + next,
        otherLetter + next,
        next + letter,
      ]),
    );
    return [{ ...recallCase, query: characters.join('') }];
  });
}

/** Returns the cases whose place is not among the first five results. */
export async function findMisses(
  source: SearchSource,
  cases: RecallCase[],
): Promise<RecallCase[]> {
  const misses: RecallCase[] = [];
  for (const recallCase of cases) {
    const results = await searchMap(source, {
      ...recallCase,
      limit: TOP_RESULT_COUNT,
    });
    if (
      !results.some(
        ({ kind, sourceRef }) =>
          kind === 'place' && sourceRef === recallCase.sourceRef,
      )
    ) {
      misses.push(recallCase);
    }
  }
  return misses;
}
