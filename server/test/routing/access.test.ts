import type { OsmTags } from '@okolo/map-core/osm';
import { TRAVEL_MODES } from '@okolo/map-core/routing';
import { describe, expect } from 'vitest';
import { createMapTester, type AsciiMap, type MapDefinition } from './asciiMap';

const testMap = await createMapTester();

function parseTags(text: string): OsmTags {
  return Object.fromEntries(text.split(' ').map(tag => tag.split('=')));
}

/** The way under test is the only link between two streets that are 400 m apart. */
function createLink(tags: OsmTags, nodeTags?: OsmTags): MapDefinition {
  return {
    grid: 'a-b---x---c-d',
    ways: { ab: {}, bxc: tags, cd: {} },
    nodes: nodeTags && { x: nodeTags },
  };
}

/** By mode: `both`, `forward`, `backward` or `none`. */
async function listPassableDirections(map: AsciiMap) {
  const directions = await Promise.all(
    TRAVEL_MODES.map(async mode => {
      const isForward = (await map.getPath(mode, 'ad')) === 'abxcd';
      const isBackward = (await map.getPath(mode, 'da')) === 'dcxba';
      return isForward
        ? isBackward
          ? 'both'
          : 'forward'
        : isBackward
          ? 'backward'
          : 'none';
    }),
  );
  return directions.join(' ');
}

function testTable(table: string, createMap: (tags: OsmTags) => MapDefinition) {
  for (const row of table.trim().split('\n').slice(1)) {
    const [tags, expected] = row
      .split('|')
      .map(cell => cell.trim().replace(/ +/g, ' '));
    testMap(
      `${tags} allows ${expected}`,
      createMap(parseTags(tags)),
      async map => {
        expect(await listPassableDirections(map)).toBe(expected);
      },
    );
  }
}

describe('the kind of way', () => {
  testTable(
    `
    tags                                      | car     motorbike bicycle foot
    highway=motorway                          | forward forward   none    none
    highway=trunk                             | both    both      both    both
    highway=trunk motorroad=yes               | both    both      none    none
    highway=track                             | both    both      both    both
    highway=cycleway                          | none    none      both    both
    highway=path                              | none    none      both    both
    highway=path sac_scale=alpine_hiking      | none    none      none    none
    highway=footway                           | none    none      both    both
    highway=steps motor_vehicle=yes           | none    none      both    both
    highway=busway                            | none    none      none    none
    highway=construction                      | none    none      none    none
    highway=constructor                       | none    none      none    none
    highway=service service=emergency_access  | none    none      both    both
    highway=track smoothness=impassable       | none    none      none    both
    route=ferry                               | both    both      both    both
    route=ferry foot=yes                      | none    none      both    both
    route=ferry foot=yes motorcar=yes         | both    both      both    both`,
    createLink,
  );
});

describe('the access hierarchy', () => {
  testTable(
    `
    tags                                      | car     motorbike bicycle foot
    access=no                                 | none    none      none    none
    access=no foot=yes                        | none    none      none    both
    access=no motorcycle=yes                  | none    both      none    none
    vehicle=no                                | none    none      none    both
    vehicle=no bicycle=designated             | none    none      both    both
    motor_vehicle=no                          | none    none      both    both
    motor_vehicle=no motorcar=yes             | both    none      both    both
    motorcar=no                               | none    both      both    both
    motorcycle=no                             | both    none      both    both
    motor_vehicle=agricultural;forestry       | none    none      both    both
    motor_vehicle=agricultural;destination    | both    both      both    both
    foot=no                                   | both    both      both    none
    highway=footway access=yes                | none    none      both    both
    highway=footway bicycle=no                | none    none      none    both
    highway=pedestrian motor_vehicle=yes      | both    both      both    both
    highway=motorway oneway=no bicycle=yes    | both    both      both    none`,
    createLink,
  );
});

describe('one-ways', () => {
  testTable(
    `
    tags                                      | car      motorbike bicycle  foot
    oneway=yes                                | forward  forward   forward  both
    oneway=-1                                 | backward backward  backward both
    oneway=reversible                         | none     none      none     both
    junction=roundabout                       | forward  forward   forward  both
    oneway=yes oneway:bicycle=no              | forward  forward   both     both
    oneway=yes oneway:motorcycle=no           | forward  both      forward  both
    oneway=yes cycleway=opposite_lane         | forward  forward   both     both
    oneway=yes cycleway:left:oneway=-1        | forward  forward   both     both
    oneway:bicycle=yes                        | both     both      forward  both
    motor_vehicle:backward=no                 | forward  forward   both     both
    highway=footway oneway:foot=yes           | none     none      both     forward
    highway=steps conveying=backward          | none     none      both     backward`,
    createLink,
  );
});

describe('barriers', () => {
  testTable(
    `
    tags                                      | car     motorbike bicycle foot
    barrier=gate                              | both    both      both    both
    barrier=gate access=no                    | none    none      none    none
    barrier=gate access=no foot=yes           | none    none      none    both
    barrier=bollard                           | none    none      both    both
    barrier=bollard access=yes                | none    none      both    both
    barrier=bollard motorcycle=yes            | none    both      both    both
    barrier=bollard bollard=rising access=yes | both    both      both    both
    barrier=stile                             | none    none      none    both
    barrier=cattle_grid                       | both    both      both    both
    barrier=wall                              | none    none      none    none`,
    tags => createLink({}, tags),
  );
});

describe.each(['destination', 'private'])('access=%s', access => {
  const shortcut = {
    grid: `
      a-b--x--c-d
        |     |
        |     |
        e-----f`,
    ways: { ab: {}, bxc: { access }, cd: {}, befc: {} },
  };

  testMap('is no shortcut', shortcut, async map => {
    expect(await map.getPath('car', 'ad')).toBe('abefcd');
    expect(await map.getPath('foot', 'ad')).toBe('abefcd');
  });

  testMap('serves a waypoint on it', shortcut, async map => {
    expect(await map.getPath('car', 'ax')).toBe('abx');
    expect(await map.getPath('car', 'xd')).toBe('xcd');
  });

  testMap(
    'on a gate is no shortcut',
    {
      ...shortcut,
      ways: { ...shortcut.ways, bxc: {} },
      nodes: { x: { barrier: 'gate', access } },
    },
    async map => {
      expect(await map.getPath('car', 'ad')).toBe('abefcd');
    },
  );
});

testMap(
  'reports a private road on the route',
  createLink({ access: 'private' }),
  async map => {
    expect((await map.getRoute('car', 'ax')).features).toEqual(['private']);
  },
);
