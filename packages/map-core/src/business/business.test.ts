import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addCalendarDays,
  convertToOpeningHours,
  countNights,
  groupCatalogItems,
} from '.';
import { getOpeningStatus } from '../hours';

it('counts as many nights as days were added', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(365), (offset, nightCount) => {
      const checkIn = addCalendarDays('2027-01-01', offset);
      expect(countNights(checkIn, addCalendarDays(checkIn, nightCount))).toBe(
        nightCount,
      );
    }),
    { seed: 1 },
  );
});

it.each([
  ['2027-01-11T17:00:00Z', false],
  ['2027-01-12T01:00:00Z', true],
  ['2027-01-12T03:00:00Z', false],
  ['2027-01-13T08:00:00Z', true],
  ['2027-01-14T12:00:00Z', false],
])('gives the status of hours that pass midnight at %s', (time, isOpen) => {
  const hours = convertToOpeningHours([
    { opensAtMinute: 1080, closesAtMinute: 120 },
    { opensAtMinute: 540, closesAtMinute: 540 },
    ...Array(5).fill(null),
  ]);
  expect(
    getOpeningStatus(
      { hours, timeZone: 'UTC', lat: 0, lng: 0 },
      Date.parse(time),
    )?.isOpen,
  ).toBe(isOpen);
});

it('groups items by section in any letter case, and the rest by kind', () => {
  const sections = groupCatalogItems([
    { kind: 'menu', section: 'Coffee' },
    { kind: 'good', section: '' },
    { kind: 'good', section: 'coffee' },
  ]);
  expect(sections.map(({ name, items }) => [name, items.length])).toEqual([
    ['Coffee', 2],
    ['', 1],
  ]);
});
