import { describe, expect } from 'vitest';
import { createMapTester, type MapDefinition } from './asciiMap';

const testMap = await createMapTester();

describe('with a via node', () => {
  const createCrossroads = (
    to: string,
    tags: Record<string, string>,
  ): MapDefinition => ({
    grid: `
          n-e
          | |
      w---x-f
          |
          s`,
    ways: { sx: {}, xn: {}, xw: {}, xf: {}, nef: {} },
    restrictions: [{ from: 'sx', via: 'x', to, tags }],
  });

  testMap(
    'obeys no_left_turn',
    createCrossroads('xw', { restriction: 'no_left_turn' }),
    async map => {
      expect(await map.getPath('car', 'sw')).toBe('sxnefxw');
      expect(await map.getPath('motorbike', 'sw')).toBe('sxnefxw');
      expect(await map.getPath('bicycle', 'sw')).toBe('sxnefxw');
    },
  );

  testMap(
    'leaves the opposite direction and pedestrians alone',
    createCrossroads('xw', { restriction: 'no_left_turn' }),
    async map => {
      expect(await map.getPath('car', 'ws')).toBe('wxs');
      expect(await map.getPath('foot', 'sw')).toBe('sxw');
    },
  );

  testMap(
    'obeys only_right_turn',
    createCrossroads('xf', { restriction: 'only_right_turn' }),
    async map => {
      expect(await map.getPath('car', 'sw')).toBe('sxfenxw');
      expect(await map.getPath('car', 'sn')).toBe('sxfen');
    },
  );

  testMap(
    'exempts the modes in except',
    createCrossroads('xf', {
      restriction: 'only_right_turn',
      except: 'psv; bicycle',
    }),
    async map => {
      expect(await map.getPath('bicycle', 'sw')).toBe('sxw');
      expect(await map.getPath('car', 'sw')).toBe('sxfenxw');
    },
  );

  testMap(
    'binds only the mode that the key names',
    createCrossroads('xf', { 'restriction:motorcar': 'only_right_turn' }),
    async map => {
      expect(await map.getPath('car', 'sw')).toBe('sxfenxw');
      expect(await map.getPath('motorbike', 'sw')).toBe('sxw');
    },
  );

  testMap(
    'ignores a restriction for lorries',
    createCrossroads('xw', {
      type: 'restriction:hgv',
      restriction: 'no_left_turn',
    }),
    async map => {
      expect(await map.getPath('car', 'sw')).toBe('sxw');
    },
  );

  testMap(
    'ignores a restriction whose members do not meet',
    createCrossroads('nef', { restriction: 'only_right_turn' }),
    async map => {
      expect(await map.getPath('car', 'sw')).toBe('sxw');
    },
  );

  testMap(
    'bans only the named turn when the to way passes through the junction',
    {
      grid: `
        w---x---e
            |   |
            s---f`,
      ways: { sx: {}, wxe: {}, sfe: {} },
      restrictions: [
        {
          from: 'sx',
          via: 'x',
          to: 'wxe',
          tags: { restriction: 'no_right_turn' },
        },
      ],
    },
    async map => {
      expect(await map.getPath('car', 'sw')).toBe('sxw');
      expect(await map.getPath('car', 'se')).toBe('sfe');
    },
  );

  testMap(
    'ends on the nearest reachable road when the nearest needs a banned turn',
    {
      grid: `
        a-----b-----c
              |1
              d`,
      columnM: 20,
      ways: {
        ab: { oneway: 'yes' },
        bc: { oneway: 'yes' },
        bd: { oneway: 'yes' },
      },
      restrictions: [
        {
          from: 'ab',
          via: 'b',
          to: 'bd',
          tags: { restriction: 'no_right_turn' },
        },
      ],
    },
    async map => {
      expect(await map.getPath('car', 'ad')).toBe('ab');
    },
  );
});

describe('with via ways', () => {
  const dualCarriageway = {
    grid: `
          n
          |
      f---e-----d
          m     |
      a---b-----c
          |
          s`,
    ways: {
      ab: { oneway: 'yes' },
      bcde: { oneway: 'yes' },
      ef: { oneway: 'yes' },
      sb: {},
      en: {},
    },
  };
  const noUturn = { from: 'ab', to: 'ef', tags: { restriction: 'no_u_turn' } };
  const withOneVia: MapDefinition = {
    ...dualCarriageway,
    ways: { ...dualCarriageway.ways, bme: {} },
    restrictions: [{ ...noUturn, via: ['bme'] }],
  };

  testMap('obeys no_u_turn', withOneVia, async map => {
    expect(await map.getPath('car', 'af')).toBe('abcdef');
  });

  testMap(
    'allows every part of the banned path on its own',
    withOneVia,
    async map => {
      expect(await map.getPath('car', 'an')).toBe('abmen');
      expect(await map.getPath('car', 'sf')).toBe('sbmef');
      expect(await map.getPath('car', 'am')).toBe('abm');
      expect(await map.getPath('car', 'mf')).toBe('mef');
    },
  );

  testMap(
    'remembers the restriction across a stop on the via way',
    withOneVia,
    async map => {
      expect(await map.getPath('car', 'amf')).not.toBe('abmef');
    },
  );

  testMap(
    'follows several via ways, whichever way they are drawn',
    {
      ...dualCarriageway,
      ways: { ...dualCarriageway.ways, bm: {}, em: {} },
      restrictions: [{ ...noUturn, via: ['bm', 'em'] }],
    },
    async map => {
      expect(await map.getPath('car', 'af')).toBe('abcdef');
    },
  );

  testMap(
    'obeys only_straight_on',
    {
      ...withOneVia,
      restrictions: [
        {
          from: 'sb',
          via: ['bme'],
          to: 'en',
          tags: { restriction: 'only_straight_on' },
        },
      ],
    },
    async map => {
      expect(await map.getPath('car', 'sf')).toBe('sbmenef');
    },
  );

  testMap(
    'obeys a restriction that starts within another',
    {
      grid: `
            x-----y
            |     |
        a-b-c-d---e
              |
              f`,
      ways: { ab: {}, bc: {}, cd: { oneway: 'yes' }, de: {}, df: {}, cxye: {} },
      restrictions: [
        {
          from: 'ab',
          via: ['bc', 'cd'],
          to: 'df',
          tags: { restriction: 'no_right_turn' },
        },
        {
          from: 'bc',
          via: ['cd'],
          to: 'de',
          tags: { restriction: 'no_straight_on' },
        },
      ],
    },
    async map => {
      expect(await map.getPath('car', 'ae')).toBe('abcxye');
      expect(await map.getPath('car', 'af')).toBe('abcxyedf');
      expect(await map.getPath('car', 'bf')).toBe('bcdf');
    },
  );
});
