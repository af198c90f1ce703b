import { TRAVEL_MODES } from '@okolo/map-core/routing';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { importOsm } from '../../src/osm/importOsm';
import {
  createTripRoutes,
  NOISE_MODELS,
  simulateTrips,
} from '../support/guidanceWorkload';
import { startTestServer } from '../support/testServer';

const { context } = await startTestServer();

beforeAll(async () => {
  await importOsm(context, {
    source: path.join(process.env.REAL_DATA_DIRECTORY!, 'osm/monaco.osm.pbf'),
  });
});

test.each(TRAVEL_MODES)(
  '200 trips by %s with 10 m of noise arrive with every prompt',
  async mode => {
    const routes = await createTripRoutes(context, mode, 200);

    const counts = simulateTrips(routes, mode, NOISE_MODELS.independent);

    expect(counts).toMatchObject({
      arrivalCount: 200,
      missedPromptCount: 0,
      repeatedPromptCount: 0,
    });
    expect(counts.reroutedTripCount).toBeLessThanOrEqual(2);
  },
);
