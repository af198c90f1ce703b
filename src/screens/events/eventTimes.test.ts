import { addMinutes, getPeriodDates } from './eventTimes';

it.each([
  ['Monday', 11],
  ['Sunday', 17],
])('finds the weekend of 16 January on %s', (_weekday, day) => {
  expect(
    getPeriodDates('weekend', new Date(2027, 0, day, 12).getTime()),
  ).toEqual({ firstDate: '2027-01-16', lastDate: '2027-01-17' });
});

it('counts a week as today and six more days', () => {
  expect(getPeriodDates('week', new Date(2027, 0, 29, 12).getTime())).toEqual({
    firstDate: '2027-01-29',
    lastDate: '2027-02-04',
  });
});

it('adds minutes across midnight', () => {
  expect(addMinutes('2027-03-27T23:30', 180)).toBe('2027-03-28T02:30');
});
