import { Router, TRAVEL_MODES } from '@okolo/map-core/routing';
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
          const expected = await onlineRouter.computeRoutes({
            mode,
            waypoints,
          });
          const actual = await offlineRouter.computeRoutes({ mode, waypoints });
          expect([
            actual.failure,
            actual.routes[0]?.distanceM,
            actual.routes[0]?.durationS,
          ]).toEqual([
            expected.failure,
            expected.routes[0]?.distanceM,
            expected.routes[0]?.durationS,
          ]);
        }
      },
    );

    it.each(['car', 'motorbike', 'bicycle'] as const)(
      'by %s break no one-way or restriction',
      async mode => {
        const violations: string[] = [];
        for (const [index, waypoints] of pairs.entries()) {
          const { routes } = await onlineRouter.computeRoutes({
            mode,
            waypoints,
            alternativeCount: index % 10 === 0 ? 2 : 0,
          });
          violations.push(
            ...routes.flatMap(route => checker.listViolations(route, mode)),
          );
        }
        expect([...new Set(violations)]).toEqual([]);
        expect(checker.restrictedMoveCount).toBeGreaterThan(100);
      },
    );
  },
);
