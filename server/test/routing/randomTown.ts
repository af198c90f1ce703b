import {
  getTileAt,
  getTileBbox,
  offsetPoint,
  type LatLng,
} from '@okolo/map-core/geo';
import type { OsmRelation, OsmTags, OsmWay } from '@okolo/map-core/osm';
import { ROUTING_CELL_ZOOM } from '@okolo/map-core/routing';
import fc from 'fast-check';
import type { RoadSource } from '../../src/osm/roadNetwork/roadSource';
import { GEORGIA } from './asciiMap';

export const TOWN_SIZE = 9;
const BLOCK_M = 700;
const [WEST, , , NORTH] = getTileBbox(getTileAt(GEORGIA, ROUTING_CELL_ZOOM));

const WAY_TAGS: OsmTags[] = [
  ...[
    'residential',
    'residential',
    'tertiary',
    'primary',
    'service',
    'cycleway',
  ].map(highway => ({ highway })),
  { highway: 'residential', oneway: 'yes' },
  { highway: 'secondary', oneway: '-1', toll: 'yes' },
  { highway: 'residential', access: 'destination' },
  { highway: 'motorway', oneway: 'no', maxspeed: '130' },
  { route: 'ferry', duration: '1' },
];

/** `column` and `row` may be fractions. The town covers nine cells. */
export function getTownPoint(column: number, row: number): LatLng {
  return offsetPoint(
    { lat: NORTH, lng: WEST },
    (column - 1.3) * BLOCK_M,
    (1.3 - row) * BLOCK_M,
  );
}

export function getTownNodePoint(nodeId: number): LatLng {
  return getTownPoint(nodeId % TOWN_SIZE, Math.floor(nodeId / TOWN_SIZE));
}

const NODE_PAIRS = Array.from({ length: TOWN_SIZE ** 2 }, (_, id) => [
  ...(id % TOWN_SIZE < TOWN_SIZE - 1 ? [[id, id + 1]] : []),
  ...(id + TOWN_SIZE < TOWN_SIZE ** 2 ? [[id, id + TOWN_SIZE]] : []),
]).flat();

export function createTownWays(getTags: (index: number) => OsmTags): OsmWay[] {
  return NODE_PAIRS.map((nodeIds, index) => ({
    id: index,
    nodeIds,
    coordinates: Float64Array.from(
      nodeIds.map(getTownNodePoint).flatMap(({ lat, lng }) => [lng, lat]),
    ),
    tags: getTags(index),
  }));
}

/** A walk that never returns to a node, as node ids. */
function createWalk(start: number, choices: number[]) {
  const walk = [start];
  for (const choice of choices) {
    const neighbours = NODE_PAIRS.filter(pair => pair.includes(walk.at(-1)!))
      .flat()
      .filter(id => !walk.includes(id));
    walk.push(...neighbours.slice(choice % neighbours.length).slice(0, 1));
  }
  return walk;
}

function createRestriction(walk: number[], id: number): OsmRelation {
  const wayIds = walk
    .slice(1)
    .map((nodeId, index) =>
      NODE_PAIRS.findIndex(
        pair => pair.includes(nodeId) && pair.includes(walk[index]),
      ),
    );
  const createMember = (wayId: number, role: string) => ({
    type: 'way' as const,
    id: wayId,
    role,
  });
  const via =
    wayIds.length === 2
      ? [{ type: 'node' as const, id: walk[1], role: 'via' }]
      : wayIds.slice(1, -1).map(wayId => createMember(wayId, 'via'));
  return {
    id,
    tags: { type: 'restriction', restriction: 'no_entry' },
    members: [
      createMember(wayIds[0], 'from'),
      ...via,
      createMember(wayIds.at(-1)!, 'to'),
    ],
  };
}

/** A grid of random streets with many overlapping restrictions. */
export const townArbitrary = fc
  .record({
    tags: fc.array(fc.constantFrom(...WAY_TAGS), {
      minLength: NODE_PAIRS.length,
      maxLength: NODE_PAIRS.length,
    }),
    bannedWalks: fc.array(
      fc
        .tuple(
          fc.nat(TOWN_SIZE ** 2 - 1),
          fc.array(fc.nat(11), { minLength: 2, maxLength: 4 }),
        )
        .map(([start, choices]) => createWalk(start, choices)),
      { minLength: 150, maxLength: 150 },
    ),
  })
  .map(({ tags, bannedWalks }) => ({
    bannedWalks,
    source: {
      nodes: [],
      ways: createTownWays(index => tags[index]),
      restrictions: bannedWalks.map(createRestriction),
    } satisfies RoadSource,
  }));
