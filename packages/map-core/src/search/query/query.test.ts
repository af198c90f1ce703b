import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { listAddressReadings, matchHouseNumber } from './houseNumber';
import { parseQuery, splitQueryWords } from './parseQuery';

describe('parseCoordinates', () => {
  it.each([
    ['41.65, 41.63', '41.65000, 41.63000'],
    [' -33.86 151.2 ', '-33.86000, 151.20000'],
    ['41,65 41,63', '41.65000, 41.63000'],
    ['41,65; 41,63', '41.65000, 41.63000'],
    ['geo:40.18,44.51?z=17', '40.18000, 44.51000'],
    ['geo:0,0?q=40.18,44.51(Home)', '40.18000, 44.51000'],
    ['40°10\'48"N 44°30\'36"E', '40.18000, 44.51000'],
    ['33.86° S, 70.5° W', '-33.86000, -70.50000'],
    ['N 40 10.8 E 44 30.6', '40.18000, 44.51000'],
    ['https://maps.example/maps/@40.18,44.51,17z', '40.18000, 44.51000'],
    ['https://maps.example/#map=17/40.18/44.51', '40.18000, 44.51000'],
  ])('reads %s', (text, expected) => {
    expect(formatCoordinates(parseCoordinates(text)!)).toBe(expected);
  });

  it.each([
    '12 14',
    '12,5',
    '95.0, 10.0',
    '10.0, 181.0',
    'Main Street 1.5',
    'geo:0,0?q=cafe',
  ])('rejects %s', text => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('listAddressReadings', () => {
  it.each([
    ['Main Street 12a', ['main street|12a']],
    ['12 Main Street', ['main street|12']],
    ['ул. Ленина, д. 5 к2', ['ул ленина|5 к2']],
    ['Am Wall 12, 28195', ['am wall|12']],
    ['8 Марта 12', ['8 марта|12', 'марта 12|8']],
    ['Main Street', []],
  ])('splits %s', (text, expected) => {
    const readings = listAddressReadings(splitQueryWords(text));
    expect(
      readings.map(
        reading =>
          `${reading.streetWords.join(' ')}|${reading.houseNumberWords.join(' ')}`,
      ),
    ).toEqual(expected);
  });
});

describe('matchHouseNumber', () => {
  it.each([
    ['12а', '12 A', 1],
    ['12/1', '12/1', 1],
    ['14', '12-14', 0.93],
    ['12', '12b', 0.93],
    ['12', '120', 0.8],
    ['12', '112', 0],
  ])('gives %s against %s a quality of %d', (typed, houseNumber, expected) => {
    expect(matchHouseNumber(splitQueryWords(typed), houseNumber)).toBe(
      expected,
    );
  });
});

describe('parseQuery', () => {
  it.each([
    ['Аптека', ['pharmacy']],
    ['pharm', ['pharmacy']],
    ['pharmasy', ['pharmacy']],
    ['gas station', ['fuel']],
    ['hotels', ['hotel']],
    ['пицца', ['pizza']],
    ['Old Mill', []],
  ])('finds the tags of %s', (text, expected) => {
    expect([...parseQuery(splitQueryWords(text), true).tags.keys()]).toEqual(
      expected,
    );
  });
});
