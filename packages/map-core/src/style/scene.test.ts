import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  clusterPins,
  createSceneData,
  findExpansionZoom,
  findPressTarget,
  getCategoryMarker,
  getPinAppearance,
  listInseparablePins,
  listRouteLabels,
} from '.';
import { offsetPoint } from '../geo';

// At zoom 16 on the equator, a point of the screen is 1.19 m.
const at = (eastM, northM = 0) =>
  offsetPoint({ lat: 0, lng: 0 }, eastM, northM);
const createPin = (id, eastM, overrides = {}) => ({
  id,
  location: at(eastM),
  icon: 'maki/cafe',
  color: 'orange',
  ...overrides,
});
const listMemberIds = clusters =>
  clusters.map(({ members }) => members.map(pin => pin.id));

describe('clusterPins', () => {
  const pins = [
    createPin('kiosk', 0, { priority: 1 }),
    createPin('museum', 30, { priority: 9 }),
  ];

  it('draws overlapping pins as the one with the highest priority', () => {
    expect(listMemberIds(clusterPins(pins, 16))).toEqual([['museum', 'kiosk']]);
  });

  it('separates pins once the zoom gives them room', () => {
    expect(listMemberIds(clusterPins(pins, 17))).toEqual([
      ['museum'],
      ['kiosk'],
    ]);
  });

  it('never hides the selected pin', () => {
    expect(listMemberIds(clusterPins(pins, 16, 'kiosk'))).toEqual([
      ['kiosk', 'museum'],
    ]);
  });

  it('gives a long price label more room than an icon', () => {
    const pills = ['a', 'b'].map((id, index) =>
      createPin(id, index * 80, { label: '1,250,000 ₾' }),
    );

    expect(listMemberIds(clusterPins(pills, 16))).toEqual([['a', 'b']]);
  });

  it('keeps every pin exactly once, whatever the input order', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(300), fc.nat(2))), entries => {
        const manyPins = entries.map(([eastM, priority], index) =>
          createPin(`pin-${index}`, eastM, { priority }),
        );

        const memberIds = listMemberIds(clusterPins(manyPins, 16));

        expect(memberIds.flat().sort()).toEqual(
          manyPins.map(pin => pin.id).sort(),
        );
        expect(listMemberIds(clusterPins([...manyPins].reverse(), 16))).toEqual(
          memberIds,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('findExpansionZoom', () => {
  it('returns the first zoom step that splits the pins', () => {
    expect(findExpansionZoom([createPin('a', 0), createPin('b', 30)], 14)).toBe(
      17,
    );
  });

  it('returns null for pins at one location', () => {
    expect(
      findExpansionZoom([createPin('a', 0), createPin('b', 0)], 14),
    ).toBeNull();
  });
});

it('lists only the members that no zoom separates from the pin', () => {
  const [cluster] = clusterPins(
    [createPin('a', 0), createPin('b', 1), createPin('c', 30)],
    15,
  );

  expect(listInseparablePins(cluster).map(pin => pin.id)).toEqual(['a', 'b']);
});

describe('getPinAppearance', () => {
  it('truncates a long name without splitting a surrogate pair', () => {
    const pin = createPin('a', 0, { title: '𠮷'.repeat(40) });

    expect(
      getPinAppearance({ pin, members: [pin], isSelected: false }).title,
    ).toBe(`${'𠮷'.repeat(31)}…`);
  });

  it('adds the number of hidden pins to a price label', () => {
    const pin = createPin('a', 0, { label: '€120' });

    expect(
      getPinAppearance({ pin, members: [pin, pin, pin], isSelected: true }),
    ).toEqual({ shape: 'pill', label: '€120  +2', pillColor: 'coral' });
  });
});

it('draws an unknown category as a plain marker', () => {
  expect(getCategoryMarker('spaceport')).toEqual({
    icon: 'maki/marker',
    color: 'slate',
  });
});

it('labels an alternative where it leaves the main route', () => {
  const main = {
    id: 'main',
    points: [at(0), at(100), at(200), at(300), at(400)],
  };
  const detour = {
    id: 'detour',
    label: '7 min',
    isAlternative: true,
    points: [at(0), at(100, 150), at(200), at(300), at(400)],
  };

  expect(listRouteLabels([main, detour])).toEqual([
    {
      routeId: 'detour',
      location: at(100, 150),
      label: '7 min',
      pillColor: 'white',
    },
  ]);
});

it('leaves a route of one point out of the source', () => {
  expect(
    createSceneData('routes', { routes: [{ id: 'a', points: [at(0)] }] })
      .features,
  ).toEqual([]);
});

describe('findPressTarget', () => {
  const clusters = clusterPins(
    [createPin('far', 0), createPin('near', 100)],
    16,
  );
  const routes = [
    { id: 'main', points: [at(0), at(100)] },
    { id: 'other', points: [at(0), at(100)], isAlternative: true },
  ];
  const routeFeatures = createSceneData('routes', { routes }).features;

  it('prefers the nearest pin to other pins and routes', () => {
    const features = [
      ...routeFeatures,
      ...createSceneData('pins', { clusters }).features,
    ];

    expect(findPressTarget(features, at(90))).toEqual({
      kind: 'pin',
      id: 'near',
    });
  });

  it('prefers an alternative to the route that is already chosen', () => {
    expect(findPressTarget(routeFeatures, at(50))).toEqual({
      kind: 'route',
      id: 'other',
    });
  });
});
