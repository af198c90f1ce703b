import type { OsmTags } from '@okolo/map-core/osm';
import type { AvoidableFeature, TravelMode } from '@okolo/map-core/routing';
import { describe, expect } from 'vitest';
import { createMapTester, ENGLAND, type MapDefinition } from './asciiMap';

const testMap = await createMapTester();

describe('the speed on one kilometre', () => {
  const rows: [TravelMode, OsmTags, number][] = [
    ['car', { highway: 'motorway' }, 110],
    ['car', { highway: 'primary' }, 68],
    ['car', { highway: 'primary', maxspeed: '50' }, 45],
    ['car', { highway: 'primary', maxspeed: '30 mph' }, 43],
    ['car', { highway: 'primary', maxspeed: 'RU:urban' }, 54],
    ['car', { highway: 'primary', maxspeed: 'none' }, 68],
    [
      'car',
      { highway: 'primary', maxspeed: '80', 'maxspeed:forward': '40' },
      36,
    ],
    ['car', { highway: 'unclassified', maxspeed: '100' }, 45],
    ['car', { highway: 'primary', surface: 'gravel' }, 25],
    ['car', { highway: 'living_street' }, 10],
    ['car', { route: 'ferry', duration: '00:10' }, 6],
    ['bicycle', { highway: 'cycleway' }, 18],
    ['bicycle', { surface: 'sett' }, 13],
    ['bicycle', { highway: 'track', tracktype: 'grade5' }, 6],
    ['bicycle', { highway: 'footway', bicycle: 'yes' }, 13],
    ['bicycle', { highway: 'footway' }, 5],
    ['bicycle', { bicycle: 'dismount' }, 5],
    ['foot', { highway: 'footway' }, 5],
    ['foot', { highway: 'steps' }, 3],
  ];
  for (const [mode, tags, expectedKmh] of rows) {
    testMap(
      `is ${expectedKmh} km/h by ${mode} for ${JSON.stringify(tags)}`,
      { grid: 'a-------------------b', ways: { ab: tags } },
      async map => {
        const { distanceM, durationS } = await map.getRoute(mode, 'ab');
        expect(Math.round((3.6 * distanceM) / durationS)).toBe(expectedKmh);
      },
    );
  }

  testMap(
    'is lower in a town',
    {
      grid: `
        c-------------------d
        a-------------------b
        ${['ef', 'gh', 'ij', 'kl', 'mn', 'op', 'qr', 'st', 'uv', 'wx', 'yz'].map(([start, end]) => `${start}-------------------${end}`).join('\n        ')}`,
      columnM: 25,
      ways: Object.fromEntries(
        [
          'ab',
          'cdc',
          'efe',
          'ghg',
          'iji',
          'klk',
          'mnm',
          'opo',
          'qrq',
          'sts',
          'uvu',
          'wxw',
          'yzy',
        ].map(name => [name, { highway: 'primary' }]),
      ),
    },
    async map => {
      const { distanceM, durationS } = await map.getRoute('car', 'ab');
      expect(Math.round((3.6 * distanceM) / durationS)).toBe(42);
    },
  );
});

describe('the delay at a node', () => {
  const rows: [OsmTags, number, number][] = [
    [{ highway: 'traffic_signals' }, 12, 12],
    [
      { highway: 'traffic_signals', 'traffic_signals:direction': 'forward' },
      12,
      0,
    ],
    [{ highway: 'stop', direction: 'backward' }, 0, 5],
    [{ barrier: 'toll_booth' }, 20, 20],
  ];
  for (const [tags, forwardS, backwardS] of rows) {
    testMap(
      `is ${forwardS} s forward and ${backwardS} s backward for ${JSON.stringify(tags)}`,
      {
        grid: 'a--x--b',
        ways: { axb: { highway: 'primary', maxspeed: '40' } },
        nodes: { x: tags },
      },
      async map => {
        expect((await map.getRoute('car', 'ab')).durationS).toBeCloseTo(
          30 + forwardS,
          0,
        );
        expect((await map.getRoute('car', 'ba')).durationS).toBeCloseTo(
          30 + backwardS,
          0,
        );
      },
    );
  }
});

describe('a turn across oncoming traffic', () => {
  const junction = {
    grid: `
      l---x---r
          |
          s`,
    ways: { lxr: { maxspeed: '20' }, sx: { maxspeed: '20' } },
  };

  testMap('is the left turn in right-hand traffic', junction, async map => {
    const [left, right] = [
      await map.getRoute('car', 'sl'),
      await map.getRoute('car', 'sr'),
    ];
    expect(left.durationS - right.durationS).toBeCloseTo(4.7, 0);
    expect(left.steps[0].drivingSide).toBe('right');
  });

  testMap(
    'is the right turn in left-hand traffic',
    { ...junction, location: ENGLAND },
    async map => {
      const [left, right] = [
        await map.getRoute('car', 'sl'),
        await map.getRoute('car', 'sr'),
      ];
      expect(right.durationS - left.durationS).toBeCloseTo(4.7, 0);
      expect(left.steps[0].drivingSide).toBe('left');
    },
  );
});

/** The direct way is 1.5 km long, and the detour 1.7 km. */
function createChoice(direct: OsmTags, detour: OsmTags = {}): MapDefinition {
  return {
    grid: `
      a-b-----------------------------c-d
        e-----------------------------f`,
    ways: { ab: {}, bc: direct, cd: {}, befc: detour },
  };
}

describe('preferences', () => {
  const rows: [string, TravelMode, OsmTags, OsmTags, string][] = [
    [
      'a car takes a longer main road',
      'car',
      {},
      { highway: 'primary' },
      'abefcd',
    ],
    [
      'a car avoids a service road',
      'car',
      { highway: 'service' },
      {},
      'abefcd',
    ],
    [
      'a car takes a shorter gravel road',
      'car',
      { surface: 'compacted' },
      {},
      'abcd',
    ],
    [
      'a motorbike avoids a gravel road',
      'motorbike',
      { surface: 'compacted' },
      {},
      'abefcd',
    ],
    [
      'a bicycle prefers a cycleway to a main road',
      'bicycle',
      { highway: 'secondary' },
      { highway: 'cycleway' },
      'abefcd',
    ],
    [
      'a bicycle prefers a quiet street to a main road',
      'bicycle',
      { highway: 'primary' },
      {},
      'abefcd',
    ],
    [
      'a bicycle takes a main road with a cycle track',
      'bicycle',
      { highway: 'primary', cycleway: 'track' },
      {},
      'abcd',
    ],
    [
      'a bicycle avoids a road with a compulsory sidepath',
      'bicycle',
      { bicycle: 'use_sidepath' },
      {},
      'abefcd',
    ],
    ['a bicycle avoids steps', 'bicycle', { highway: 'steps' }, {}, 'abefcd'],
    [
      'a pedestrian avoids a trunk road',
      'foot',
      { highway: 'trunk' },
      {},
      'abefcd',
    ],
    [
      'a pedestrian takes a trunk road with a sidewalk',
      'foot',
      { highway: 'trunk', sidewalk: 'both' },
      {},
      'abcd',
    ],
  ];
  for (const [name, mode, direct, detour, expectedPath] of rows) {
    testMap(name, createChoice(direct, detour), async map => {
      expect(await map.getPath(mode, 'ad')).toBe(expectedPath);
    });
  }
});

describe('avoid', () => {
  const rows: [AvoidableFeature, OsmTags][] = [
    ['toll', { toll: 'yes' }],
    ['motorway', { highway: 'motorway' }],
    ['ferry', { route: 'ferry', duration: '2' }],
    ['unpaved', { surface: 'gravel' }],
  ];
  for (const [feature, tags] of rows) {
    testMap(
      `${feature} takes the detour`,
      createChoice(tags, { highway: 'living_street' }),
      async map => {
        expect((await map.getRoute('car', 'ad')).features).toEqual([feature]);
        expect(await map.getPath('car', 'ad', { avoid: [feature] })).toBe(
          'abefcd',
        );
      },
    );
  }

  testMap(
    'reports a feature that cannot be avoided',
    createChoice({ toll: 'yes' }, { access: 'no' }),
    async map => {
      expect(
        (await map.getRoute('car', 'ad', { avoid: ['toll'] })).features,
      ).toEqual(['toll']);
    },
  );
});
