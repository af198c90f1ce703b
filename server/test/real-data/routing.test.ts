import { Router, TRAVEL_MODES, type TravelMode } from '@okolo/map-core/routing';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createCellSources } from '../routing/cellSources';
import { readRoadSource, sampleWaypointPairs } from '../routing/extractRoads';
import { TrafficRuleChecker } from './trafficRuleChecker';

const PAIR_COUNT = 200;
/** A search without landmarks is slow in a large city. benchmarks/offline.ts compares more pairs there. */
const OFFLINE_PAIR_COUNTS = { andorra: 200, helsinki: 50, bremen: 15 };

describe.each(Object.entries(OFFLINE_PAIR_COUNTS))(
  'routes in %s',
  async (name, offlinePairCount) => {
    const source = await readRoadSource(
      path.join(process.env.REAL_DATA_DIRECTORY!, 'osm', `${name}.osm.pbf`),
    );
    const pairs = sampleWaypointPairs(source, PAIR_COUNT, 1);
    const { online, offline } = await createCellSources(source);
    const [onlineRouter, offlineRouter] = [
      new Router(online, { cacheBytes: Infinity, requestBytes: Infinity }),
      new Router(offline),
    ];
    const checker = new TrafficRuleChecker(source);

    it.each(TRAVEL_MODES)(
      'by %s are the same offline as online',
      async mode => {
        for (const waypoints of pairs.slice(0, offlinePairCount)) {
          expect(
            await offlineRouter.computeRoutes({ mode, waypoints }),
          ).toEqual(await onlineRouter.computeRoutes({ mode, waypoints }));
        }
      },
    );

    async function listViolations(mode: TravelMode, pairCount: number) {
      const violations = new Set<string>();
      for (const [index, waypoints] of pairs.slice(0, pairCount).entries()) {
        const { routes } = await onlineRouter.computeRoutes({
          mode,
          waypoints,
          alternativeCount: index % 20 === 0 ? 2 : 0,
        });
        routes
          .flatMap(route => checker.listViolations(route, mode))
          .forEach(violation => violations.add(violation));
      }
      return [...violations];
    }

    it.each(['car', 'motorbike', 'bicycle'] as const)(
      'by %s break no one-way or restriction',
      async mode => {
        expect(await listViolations(mode, PAIR_COUNT)).toEqual([]);
      },
    );

    it('on foot ignore the rules for vehicles, which shows that the checker finds violations', async () => {
      expect(await listViolations('foot', 20)).toContainEqual(
        expect.stringMatching(/^way/),
      );
    });
  },
);
