import { createFormatters } from './formatters';

function createTestFormatters(options = {}) {
  return createFormatters({
    language: 'en',
    unitSystem: 'metric',
    uses24HourClock: true,
    getNow: () => Date.parse('2027-01-11T12:00:00Z'),
    ...options,
  });
}

it.each([
  [447, '450 m'],
  [996, '1 km'],
  [1940, '1.9 km'],
  [23_400, '23 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(createTestFormatters().formatDistance(distanceM)).toBe(expected);
});

it('uses a decimal comma in Russian', () => {
  expect(createTestFormatters({ language: 'ru' }).formatDistance(1940)).toBe(
    '1,9 км',
  );
});

it('uses miles in the imperial system', () => {
  expect(
    createTestFormatters({ unitSystem: 'imperial' }).formatDistance(4023),
  ).toBe('2.5 mi');
});

it.each([
  [10, '1 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(createTestFormatters().formatDuration(durationS)).toBe(expected);
});

it.each([
  ['2027-01-11T12:00:30Z', 'just now'],
  ['2027-01-11T11:35:00Z', '25 min ago'],
  ['2027-01-09T11:00:00Z', '2 d ago'],
  ['2026-12-20', '20 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(createTestFormatters().formatRelativeTime(date)).toBe(expected);
});
