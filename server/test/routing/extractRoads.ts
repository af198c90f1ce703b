import type { LatLng } from '@okolo/map-core/geo';
import fc from 'fast-check';
import { ElementDispatcher } from '../../src/osm/elementDispatcher';
import { readElementBlocks } from '../../src/osm/pbf/readElementBlocks';
import {
  RoadSourceCollector,
  type RoadSource,
} from '../../src/osm/roadNetwork/roadSource';
import { listLocatedPoints } from '../../src/osm/roadNetwork/wayPoints';

export async function readRoadSource(filePath: string): Promise<RoadSource> {
  const collector = new RoadSourceCollector();
  const dispatcher = new ElementDispatcher([collector]);
  for await (const { elements } of readElementBlocks(filePath)) {
    dispatcher.dispatchElements(elements);
  }
  return collector;
}

/** Seeded pairs of nodes on residential and tertiary ways. */
export function sampleWaypointPairs(
  { ways }: RoadSource,
  count: number,
  seed: number,
): LatLng[][] {
  const points = ways
    .filter(
      ({ tags }) =>
        tags.highway === 'residential' || tags.highway === 'tertiary',
    )
    .flatMap(listLocatedPoints);
  const point = fc.nat(points.length - 1).map(index => points[index]);
  return fc.sample(fc.tuple(point, point), {
    seed,
    numRuns: count,
    unbiased: true,
  });
}
