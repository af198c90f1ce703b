import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getOpeningStatus, getWeekHours } from '.';

const LONDON = { lat: 51.5, lng: -0.1, timeZone: 'Europe/London' };
const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
// 11 January 2027 is a Monday.
const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

function describeStatus(hours, utcTime, place = LONDON) {
  const status = getOpeningStatus(
    { ...place, hours },
    Date.parse(`${utcTime}Z`),
  );
  if (!status) {
    return null;
  }
  const { isOpen, isAlwaysOpen, nextChange } = status;
  const state = isAlwaysOpen ? 'always open' : isOpen ? 'open' : 'closed';
  const clockTime =
    nextChange &&
    new Date(nextChange.minuteOfDay * 60_000).toISOString().slice(11, 16);
  return nextChange
    ? `${state} until ${WEEKDAYS[nextChange.weekday]} ${clockTime}`
    : state;
}

describe('getOpeningStatus', () => {
  it("uses the place's time zone", () => {
    const newYork = { lat: 40.7, lng: -74, timeZone: 'America/New_York' };
    expect(describeStatus('09:00-18:00', `${MONDAY}T20:00`, newYork)).toBe(
      'open until Mo 18:00',
    );
  });

  it('applies daylight saving time', () => {
    expect(describeStatus('09:00-18:00', '2027-07-05T17:30')).toBe(
      'closed until Tu 09:00',
    );
  });

  it.each([
    [
      'Mo-Sa 08:00-20:00; Su,PH off',
      `${SUNDAY}T12:00`,
      'closed until Mo 08:00',
    ],
    ['10:00-14:00,16:30-20:00', `${MONDAY}T15:00`, 'closed until Mo 16:30'],
    ['10:00-14:00', `${MONDAY}T10:00`, 'open until Mo 14:00'],
    ['10:00-14:00', `${MONDAY}T14:00`, 'closed until Tu 10:00'],
    ['sunrise-sunset', `${MONDAY}T12:00`, 'open until Mo 16:14'],
    ['08:00-(sunset-01:00)', `${MONDAY}T12:00`, 'open until Mo 15:14'],
    ['Fr 18:00-02:00', `${SATURDAY}T01:00`, 'open until Sa 02:00'],
    ['Fr 18:00-02:00; Sa off', `${SATURDAY}T01:00`, 'open until Sa 02:00'],
    ['24/7', `${MONDAY}T00:00`, 'always open'],
    ['Mo-Fr 00:00-24:00', `${MONDAY}T12:00`, 'open until Sa 00:00'],
    [
      'Mo-Fr 09:00-18:00; Mo 12:00-13:00',
      `${MONDAY}T10:00`,
      'closed until Mo 12:00',
    ],
    [
      'Mo-Fr 09:00-11:00, Mo 12:00-13:00',
      `${MONDAY}T10:00`,
      'open until Mo 11:00',
    ],
    [
      '09:00-18:00; 12:00-13:00 off',
      `${MONDAY}T12:30`,
      'closed until Mo 13:00',
    ],
    ['Sa-Mo 09:00-18:00', `${SUNDAY}T10:00`, 'open until Su 18:00'],
    [
      'Apr-Oct: 08:00-20:00; Nov-Mar: 10:00-16:00',
      `${MONDAY}T09:00`,
      'closed until Mo 10:00',
    ],
    ['09:00-18:00; Jan 10-12 off', `${MONDAY}T10:00`, 'closed until We 09:00'],
    ['Mo[2] 09:00-18:00', `${MONDAY}T10:00`, 'open until Mo 18:00'],
    ['Mo[-1] 09:00-18:00', `${MONDAY}T10:00`, 'closed'],
    ['Mo 17:00+', `${MONDAY}T23:00`, 'open'],
    [
      'Mo 09:00-12:00; SH Mo 14:00-16:00',
      `${MONDAY}T10:00`,
      'open until Mo 12:00',
    ],
    [
      'Mo 09:00-12:00 || "by appointment"',
      `${MONDAY}T10:00`,
      'open until Mo 12:00',
    ],
    ['mon - fri 9am – 5.30pm', `${MONDAY}T10:00`, 'open until Mo 17:30'],
    ['off "renovation"', `${MONDAY}T10:00`, 'closed'],
  ])('reads %s at %s as %s', (hours, utcTime, expected) => {
    expect(describeStatus(hours, utcTime)).toBe(expected);
  });

  it.each([
    null,
    '',
    'ask at the bar',
    '"by appointment"',
    'Mo-Fr',
    'Su off',
    'Mo 09:00-12:00 "alternate weeks"',
    'Mo 09:00-12:00; easter off',
  ])('gives no status for %s', hours => {
    expect(describeStatus(hours, `${MONDAY}T10:00`)).toBeNull();
  });

  it('gives no status in an unknown time zone', () => {
    expect(
      describeStatus('24/7', `${MONDAY}T10:00`, {
        ...LONDON,
        timeZone: 'Mars/Olympus',
      }),
    ).toBeNull();
  });

  it('follows the polar day and night', () => {
    const svalbard = { lat: 78.2, lng: 15.6, timeZone: 'Arctic/Longyearbyen' };
    expect(describeStatus('sunrise-sunset', `${MONDAY}T11:00`, svalbard)).toBe(
      'closed',
    );
    expect(describeStatus('sunrise-sunset', '2027-06-21T23:00', svalbard)).toBe(
      'always open',
    );
  });

  it('announces a change only in the future, for any sequence of tokens', () => {
    const token = fc.constantFrom(
      'Mo',
      'Fr',
      'PH',
      '-',
      ',',
      ';',
      ' ',
      '09:00',
      '09:00-18:00',
      '22:00-02:00',
      '+',
      'off',
      'Jan',
      '11',
      'sunset',
      '24/7',
      '"x"',
      '||',
    );
    fc.assert(
      fc.property(
        fc.string({ unit: token }),
        fc.nat(7 * 1440),
        (hours, minute) => {
          const status = getOpeningStatus(
            { ...LONDON, hours },
            Date.parse(MONDAY) + minute * 60_000,
          );
          expect(status?.nextChange?.remainingMinutes ?? 1).toBeGreaterThan(0);
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  });
});

it('lists the week from today, with comments and the holiday flag', () => {
  const week = getWeekHours(
    { ...LONDON, hours: 'Sa 18:00-02:00; PH off; "ring the bell"' },
    Date.parse(SATURDAY),
  );
  expect(week).toMatchObject({
    days: [
      { weekday: 6, periods: [{ startMinute: 1080, endMinute: 1560 }] },
      ...[0, 1, 2, 3, 4, 5].map(weekday => ({ weekday, periods: [] })),
    ],
    comments: ['ring the bell'],
    hasHolidayRules: true,
  });
});
