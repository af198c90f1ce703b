import { createSqliteSource } from '@okolo/map-core/search';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createPostgresSource } from '../../src/features/search/postgresSource';
import { importOsm } from '../../src/osm/importOsm';
import { createChunkTestDatabase } from '../support/offlineDatabase';
import { addTypos, findMisses, listNameCases } from '../support/searchRecall';
import {
  createSearchWorkload,
  measureAgreement,
} from '../support/searchWorkload';
import { startTestServer } from '../support/testServer';

// Seeded samples. benchmarks/searchRecall.ts takes larger ones, and includes bremen.
const NAME_CASE_COUNT = 400;
const TYPO_CASE_COUNT = 150;
const REQUEST_COUNT_PER_GROUP = 30;

describe.each([
  'monaco',
  'chiang-mai',
  'yerevan',
  'netanya',
  'andorra',
  'helsinki',
])('search on %s', async extractName => {
  const { context } = await startTestServer();
  await importOsm(context, {
    source: path.join(
      process.env.REAL_DATA_DIRECTORY!,
      'osm',
      `${extractName}.osm.pbf`,
    ),
  });
  const source = createPostgresSource(context.database);
  const allCases = await listNameCases(context.database);

  it('finds 99% of unambiguous displayed names in the first five results', async () => {
    const cases = allCases
      .filter(({ isAmbiguous }) => !isAmbiguous)
      .slice(0, NAME_CASE_COUNT);
    expect(
      (await findMisses(source, cases)).length / cases.length,
    ).toBeLessThanOrEqual(0.01);
  });

  it('finds 90% of displayed names with one typo', async () => {
    const cases = addTypos(allCases).slice(0, TYPO_CASE_COUNT);
    expect(
      (await findMisses(source, cases)).length / cases.length,
    ).toBeLessThanOrEqual(0.1);
  });

  it('gives the same first result offline for 98% of queries', async () => {
    const offlineSource = createSqliteSource(
      await createChunkTestDatabase(context),
    );
    const requests = await createSearchWorkload(
      context.database,
      REQUEST_COUNT_PER_GROUP,
    );
    expect(
      await measureAgreement(source, offlineSource, requests),
    ).toBeGreaterThanOrEqual(0.98);
  });
});
