import { parsePlannerParams } from './plannerParams';

it('reads the coordinates and the mode of a deep link', () => {
  expect(
    parsePlannerParams({ destination: '41.9,-41.78', mode: 'foot' }),
  ).toEqual({ destination: { lat: 41.9, lng: -41.78 }, mode: 'foot' });
});

it.each(['home', '91,0', '', null, ['1,1', '2,2']].map(value => [value]))(
  'drops the invalid value %j',
  value => {
    expect(
      parsePlannerParams({ origin: value, destination: value, mode: value }),
    ).toEqual({});
  },
);
