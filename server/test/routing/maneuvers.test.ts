import { decodePolyline } from '@okolo/map-core/routing';
import { describe, expect } from 'vitest';
import { createMapTester } from './asciiMap';

const testMap = await createMapTester();

describe('no instruction', () => {
  testMap(
    'is given for a bend or a change of name',
    {
      grid: `
        a---b
            |
            c---d`,
      ways: { abc: { name: 'First' }, cd: { name: 'Second' } },
    },
    async map => {
      expect(await map.getSteps('car', 'ad')).toEqual([
        'depart First',
        'arrive Second',
      ]);
    },
  );

  testMap(
    'is given for a bend beside a driveway or a footway',
    {
      grid: `
            f
            |
        a---b---e
            |
            c`,
      ways: {
        abc: { name: 'Main' },
        be: { highway: 'service', service: 'driveway' },
        bf: { highway: 'footway' },
      },
    },
    async map => {
      expect(await map.getSteps('car', 'ac')).toEqual([
        'depart Main',
        'arrive Main',
      ]);
    },
  );
});

describe('at a crossroads', () => {
  const crossroads = {
    grid: `
          n
          | 1
      w---x---e
          |
          s`,
    ways: { sxn: { name: 'North' }, wxe: { name: 'West' } },
  };

  testMap(
    'turns are named and straight on is silent',
    crossroads,
    async map => {
      expect(await map.getSteps('car', 'sw')).toEqual([
        'depart North',
        'turn left West',
        'arrive West',
      ]);
      expect(await map.getSteps('foot', 'se')).toEqual([
        'depart North',
        'turn right West',
        'arrive West',
      ]);
      expect(await map.getSteps('car', 'sn')).toEqual([
        'depart North',
        'arrive North',
      ]);
    },
  );

  testMap(
    'each step has its point, bearing and length',
    crossroads,
    async map => {
      const { steps, polyline } = await map.getRoute('car', 'se');
      expect(steps.map(step => Math.round(step.distanceM / 10) * 10)).toEqual([
        200, 200, 0,
      ]);
      expect(steps.map(step => step.maneuver.bearing)).toEqual([0, 90, 90]);
      expect(decodePolyline(polyline)[steps[1].geometryIndex].lng).toBeCloseTo(
        map.points.x.lng,
        4,
      );
    },
  );

  testMap(
    'a road that turns away is announced',
    {
      ...crossroads,
      ways: {
        sxe: { name: 'Main', highway: 'secondary' },
        xn: { name: 'Side' },
      },
    },
    async map => {
      expect(await map.getSteps('car', 'se')).toEqual([
        'depart Main',
        'turn right Main',
        'arrive Main',
      ]);
      expect(await map.getSteps('car', 'sn')).toEqual([
        'depart Main',
        'continue Side',
        'arrive Side',
      ]);
    },
  );

  testMap(
    'a T-junction is the end of the road',
    { ...crossroads, ways: { sx: {}, wxe: { name: 'West' } } },
    async map => {
      expect(await map.getSteps('car', 'sw')).toEqual([
        'depart',
        'endOfRoad left West',
        'arrive West',
      ]);
    },
  );

  testMap(
    'lanes show which lead into the turn',
    {
      ...crossroads,
      ways: {
        sx: { oneway: 'yes', 'turn:lanes': 'left||through;right' },
        xn: {},
        wxe: {},
      },
    },
    async map => {
      expect((await map.getRoute('car', 'se')).steps[1].lanes).toEqual([
        { directions: ['left'], activeDirection: null },
        { directions: ['straight'], activeDirection: null },
        { directions: ['straight', 'right'], activeDirection: 'right' },
      ]);
    },
  );
});

testMap(
  'names the side of arrival',
  {
    grid: `
          1
      a-------b`,
    columnM: 10,
    ways: { ab: {} },
  },
  async map => {
    expect(await map.getSteps('car', 'a1')).toEqual(['depart', 'arrive left']);
    expect(await map.getSteps('car', 'b1')).toEqual(['depart', 'arrive right']);
  },
);

testMap(
  'names the branch of a fork',
  {
    grid: `
                  c
      a-----b
                  d`,
    ways: { ab: {}, bc: { name: 'Upper' }, bd: { name: 'Lower' } },
  },
  async map => {
    expect(await map.getSteps('car', 'ac')).toEqual([
      'depart',
      'fork slightLeft Upper',
      'arrive Upper',
    ]);
    expect(await map.getSteps('car', 'ad')).toEqual([
      'depart',
      'fork slightRight Lower',
      'arrive Lower',
    ]);
  },
);

testMap(
  'gives forks in quick succession as one',
  {
    grid: `
      a-----b-----c-------d
                    e     f`,
    columnM: 4,
    ways: { ab: {}, bc: {}, cd: {}, be: {}, cf: {} },
  },
  async map => {
    expect(await map.getSteps('car', 'ad')).toEqual([
      'depart',
      'fork slightLeft',
      'arrive',
    ]);
  },
);

testMap(
  'gives two turns across a median as one U-turn',
  {
    grid: `
      f-------e---d
      a-------b---c`,
    columnM: 10,
    ways: {
      abc: { oneway: 'yes', name: 'Avenue' },
      def: { oneway: 'yes', name: 'Avenue' },
      be: {},
    },
  },
  async map => {
    expect(await map.getSteps('car', 'af')).toEqual([
      'depart Avenue',
      'turn uturn Avenue',
      'arrive Avenue',
    ]);
  },
);

describe('on a roundabout', () => {
  const roundabout = {
    grid: `
              n
              |
            g-c-h
      w-----d   b-----e
            i-a-f
              |
              s`,
    columnM: 10,
    ways: {
      afbhcgdia: { junction: 'roundabout' },
      sa: {},
      be: { name: 'East' },
      cn: { name: 'North' },
      dw: { name: 'West' },
    },
  };

  testMap('exits are numbered', roundabout, async map => {
    expect(await map.getSteps('car', 'se')).toEqual([
      'depart',
      'roundabout 1 East',
      'exitRoundabout 1 East',
      'arrive East',
    ]);
    expect((await map.getRoute('car', 'sw')).steps[1].maneuver).toMatchObject({
      roundaboutExit: 3,
      direction: 'left',
    });
  });

  testMap(
    'an entry-only road is not counted',
    { ...roundabout, ways: { ...roundabout.ways, be: { oneway: '-1' } } },
    async map => {
      expect((await map.getSteps('car', 'sw'))[1]).toBe('roundabout 2 West');
    },
  );

  testMap('a route may start or end on the ring', roundabout, async map => {
    expect(await map.getSteps('car', 'fn')).toEqual([
      'depart',
      'exitRoundabout right North',
      'arrive North',
    ]);
    expect(await map.getSteps('car', 'sh')).toEqual([
      'depart',
      'roundabout',
      'arrive',
    ]);
  });
});

describe('on a motorway', () => {
  const link = { highway: 'motorway_link', oneway: 'yes' };
  const interchange = {
    grid: `
      a-----b-----------------c-----d
                    e
                    |
                    f`,
    ways: {
      abcd: { highway: 'motorway', ref: 'S1;E60', maxspeed: '110' },
      be: {
        ...link,
        destination: 'ქუთაისი;ფოთი',
        'destination:lang:en': 'Kutaisi;Poti',
      },
      ec: link,
      ef: {},
    },
    nodes: { b: { highway: 'motorway_junction', ref: '12' } },
  };

  testMap('passing an exit is silent', interchange, async map => {
    expect(await map.getSteps('car', 'ad')).toEqual(['depart', 'arrive']);
  });

  testMap('an exit has its number and destinations', interchange, async map => {
    expect((await map.getRoute('car', 'af')).steps[1]).toMatchObject({
      maneuver: { type: 'offRamp', direction: 'slightRight' },
      exitNumber: '12',
      destinations: [
        { nameLocal: 'ქუთაისი', names: { en: 'Kutaisi' }, countryCode: 'GE' },
        { nameLocal: 'ფოთი', names: { en: 'Poti' }, countryCode: 'GE' },
      ],
    });
  });

  testMap(
    'a ramp ends in a merge',
    {
      ...interchange,
      ways: { ...interchange.ways, be: { highway: 'tertiary' } },
    },
    async map => {
      const route = await map.getRoute('car', 'fd');
      expect(await map.getSteps('car', 'fd')).toEqual([
        'depart',
        'onRamp right',
        'merge slightLeft',
        'arrive',
      ]);
      expect(route.steps[2].ref).toBe('S1');
      expect(route.via).toEqual({ street: null, ref: 'S1' });
    },
  );
});

testMap(
  'names a sidewalk after the street beside it',
  {
    grid: `
      a-----------b
      c-----------d
      |
      |
      |
      f`,
    columnM: 6,
    ways: {
      ab: { name: 'Main' },
      fc: { highway: 'footway', footway: 'sidewalk' },
      cd: { highway: 'footway', footway: 'sidewalk' },
    },
  },
  async map => {
    expect(await map.getSteps('foot', 'cd')).toEqual([
      'depart Main',
      'arrive Main',
    ]);
    expect(await map.getSteps('foot', 'cf')).toEqual(['depart', 'arrive']);
  },
);

testMap(
  'announces a ferry',
  {
    grid: 'a--b------c--d',
    ways: { ab: {}, bc: { route: 'ferry', name: 'Crossing' }, cd: {} },
  },
  async map => {
    expect(await map.getSteps('car', 'ad')).toEqual([
      'depart',
      'boardFerry Crossing',
      'leaveFerry',
      'arrive',
    ]);
  },
);

testMap(
  'reports speed limits and tunnels along the geometry',
  {
    grid: 'a-----b--c--d--e',
    ways: {
      ab: {},
      bc: { maxspeed: '50' },
      cd: { maxspeed: '50', tunnel: 'yes' },
      de: { maxspeed: '30' },
    },
  },
  async map => {
    const route = await map.getRoute('car', 'be');
    expect(route.speedLimits).toEqual([
      { startIndex: 0, endIndex: 2, speedLimitKmh: 50 },
      { startIndex: 2, endIndex: 3, speedLimitKmh: 30 },
    ]);
    expect(route.tunnels).toEqual([{ startIndex: 1, endIndex: 2 }]);
  },
);
