import {
  searchMap,
  type SearchRequest,
  type SearchSource,
} from '@okolo/map-core/search';
import type { Database } from '../../src/database/connection';
import { addTypos, listNameCases } from './searchRecall';

export interface WorkloadRequest extends SearchRequest {
  /** The kind of query, for reports. */
  group: string;
}

const CATEGORY_QUERIES = [
  'pharmacy',
  'аптека',
  'petrol',
  'cafe',
  'restaurant',
  'parking',
  'hotel',
  'pizza',
];

/** Returns `countPerGroup` seeded requests of each kind that a user sends while typing. */
export async function createSearchWorkload(
  database: Database,
  countPerGroup: number,
): Promise<WorkloadRequest[]> {
  const allCases = await listNameCases(database);
  const addresses = await database
    .selectFrom('addresses')
    .select(['street', 'houseNumber'])
    .orderBy(builder => builder.fn('md5', ['sourceRef']))
    .limit(countPerGroup)
    .execute();
  const names = allCases.map(({ query }) => query);
  const truncate = (length: number) =>
    names.map(name => [...name].slice(0, length).join(''));
  const queriesByGroup = {
    'one letter': truncate(1),
    'two letters': truncate(2),
    'five letters': truncate(5),
    'whole name': names,
    typo: addTypos(allCases.slice(0, countPerGroup * 2)).map(
      ({ query }) => query,
    ),
    category: names.map(
      (_, index) => CATEGORY_QUERIES[index % CATEGORY_QUERIES.length],
    ),
    address: addresses.map(
      ({ street, houseNumber }) => `${street} ${houseNumber}`,
    ),
  };
  return Object.entries(queriesByGroup).flatMap(([group, queries]) =>
    queries
      .slice(0, Math.min(countPerGroup, allCases.length))
      .map((query, index) => ({
        group,
        query,
        center: allCases[index].center,
        language: 'en',
      })),
  );
}

/** Returns the share of `requests` whose first result is the same in both sources. */
export async function measureAgreement(
  first: SearchSource,
  second: SearchSource,
  requests: SearchRequest[],
): Promise<number> {
  let equalCount = 0;
  for (const request of requests) {
    const [[firstResult], [secondResult]] = [
      await searchMap(first, request),
      await searchMap(second, request),
    ];
    if (
      firstResult?.kind === secondResult?.kind &&
      firstResult?.sourceRef === secondResult?.sourceRef
    ) {
      equalCount++;
    }
  }
  return equalCount / requests.length;
}
