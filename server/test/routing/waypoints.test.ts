import { describe, expect } from 'vitest';
import { createMapTester } from './asciiMap';

const testMap = await createMapTester();

describe('snapping', () => {
  testMap(
    'starts and ends between nodes',
    { grid: 'a--1----2--b', ways: { ab: {} } },
    async map => {
      expect(await map.getPath('car', '12')).toBe('12');
      expect((await map.getRoute('car', '21')).distanceM).toBeCloseTo(250, -1);
    },
  );

  testMap(
    'gives a route without length between equal points',
    { grid: 'a--1--b', ways: { ab: {} } },
    async map => {
      expect(await map.getRoute('car', '11')).toMatchObject({
        distanceM: 0,
        durationS: 0,
      });
      expect(await map.getSteps('car', '11')).toEqual(['depart', 'arrive']);
    },
  );

  testMap(
    'goes around the block to an earlier point of a one-way',
    {
      grid: `
        a-1-2-b
        d-----c`,
      ways: { ab: { oneway: 'yes' }, bcda: {} },
    },
    async map => {
      expect(await map.getPath('car', '21')).toBe('2bcda1');
    },
  );

  testMap(
    'uses the nearest road of the mode',
    {
      grid: `
        a---2---b
        c---1---d`,
      ways: { ab: {}, ac1d: { highway: 'footway' } },
    },
    async map => {
      expect(await map.getPath('car', 'a1')).toBe('a2');
      expect(await map.getPath('foot', 'a1')).toBe('ac1');
    },
  );

  testMap(
    'prefers a street to a tunnel below the point',
    {
      grid: `
        a-----2---b
        c-----1---d`,
      columnM: 10,
      ways: { cab: {}, cd: { tunnel: 'yes' } },
    },
    async map => {
      expect(await map.getPath('car', 'a1')).toBe('a2');
    },
  );

  const enclave = {
    grid: `
      a-------2-----b
            c-1-d`,
    ways: { ab: {}, cd: {} },
  };

  testMap(
    'leaves out an enclave that the other waypoint cannot reach',
    enclave,
    async map => {
      expect(await map.getPath('car', 'a1')).toBe('a2');
      expect(await map.getPath('car', '1b')).toBe('2b');
      expect(await map.getPath('car', 'a1b')).toBe('a2b');
    },
  );

  testMap('routes within an enclave', enclave, async map => {
    expect(await map.getPath('car', 'cd')).toBe('c1d');
  });
});

testMap(
  'gives a route without length between equal points at a junction',
  {
    grid: `
      a--b--c
         d`,
    ways: { abc: {}, bd: {} },
  },
  async map => {
    expect((await map.getRoute('car', 'bb')).distanceM).toBe(0);
  },
);

describe('a failure', () => {
  const islands = {
    grid: 'a--b          c--d                       1',
    ways: { ab: {}, cd: {} },
  };

  testMap(
    'names the waypoint that is far from any road',
    islands,
    async map => {
      const { body } = await map.requestRoutes('car', 'cd1').expect(422);
      expect(body).toMatchObject({
        code: 'waypoint_far_from_road',
        fields: [{ path: 'waypoints.2' }],
      });
    },
  );

  testMap('names the leg that has no connection', islands, async map => {
    const { body } = await map.requestRoutes('foot', 'abc').expect(422);
    expect(body).toMatchObject({
      code: 'no_route',
      fields: [{ path: 'waypoints.1' }],
    });
  });
});

describe('a heading', () => {
  const block = {
    grid: `
      a-b--1--c
        d-----e`,
    ways: { abc: {}, cedb: {} },
  };

  testMap('makes the route continue ahead', block, async map => {
    expect(await map.getPath('car', '1a')).toBe('1ba');
    expect(await map.getPath('car', '1a', { heading: 90 })).toBe('1cedba');
  });

  testMap(
    'is reversed when the way ahead is far longer',
    { ...block, columnM: 200 },
    async map => {
      expect(await map.getSteps('car', '1a', { heading: 90 })).toEqual([
        'depart uturn',
        'arrive',
      ]);
    },
  );

  testMap(
    'selects the carriageway',
    {
      grid: `
        d---1---c
        a---2---b`,
      columnM: 8,
      ways: { abcda: { oneway: 'yes' } },
    },
    async map => {
      expect(await map.getPath('car', '1b', { heading: 85 })).toBe('2b');
    },
  );
});

describe('stops', () => {
  const street = { grid: 'a--1--2--b', ways: { ab: {} } };

  testMap('divide the route into legs', street, async map => {
    const { legs } = await map.getRoute('car', 'a1b');
    expect(
      legs.map(leg => [
        Math.round(leg.distanceM / 10) * 10,
        leg.firstStepIndex,
      ]),
    ).toEqual([
      [150, 0],
      [300, 2],
    ]);
  });

  testMap('are visited in order', street, async map => {
    expect(await map.getPath('car', 'a21b')).toBe('a1212b');
    expect(await map.getSteps('car', 'a21')).toEqual([
      'depart',
      'stop',
      'depart uturn',
      'arrive',
    ]);
  });
});

describe('alternatives', () => {
  testMap(
    'are distinct routes, named by their own street',
    {
      grid: `
          e---------------------------------------------f
        a-b---------------------------------------------c-d
          |                                             |
          g---------------------------------------------h`,
      ways: {
        abcd: { name: 'Middle' },
        befc: { name: 'North' },
        bghc: { name: 'South' },
      },
    },
    async map => {
      const { routes } = (
        await map.requestRoutes('car', 'ad', { alternativeCount: 2 })
      ).body;
      expect(routes.map(map.formatPath, map)).toEqual([
        'abcd',
        'abefcd',
        'abghcd',
      ]);
      expect(routes[1].via.street.nameLocal).toBe('North');
      expect(routes[2].via.street.nameLocal).toBe('South');
    },
  );

  testMap(
    'leave out a small variation and a long detour',
    {
      grid: `
            e-f
        a-b-x-y---------------------c-d
          |                         |
          |                         |
          |                         |
          |                         |
          g-------------------------h`,
      ways: { abxycd: {}, xefy: {}, bghc: {} },
    },
    async map => {
      expect(
        (await map.requestRoutes('car', 'ad', { alternativeCount: 2 })).body
          .routes,
      ).toHaveLength(1);
    },
  );
});
