import fc from 'fast-check';
import { expect, it } from 'vitest';
import { highlightMatches } from './highlight';

function markMatches(text: string, query: string) {
  return highlightMatches(text, query)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['Питьевой фонтан', 'питьевои фон', '[Питьевой] [фон]тан'],
  ['Café Müller', 'muller cafe', '[Café] [Müller]'],
  ['Große Straße', 'grosse', '[Große] Straße'],
  ['McDonald’s', 'mcdon', '[McDon]ald’s'],
  ['Sheraton Hotel', 'шератон', '[Sheraton] Hotel'],
  ['Old Bakery', 'bakrey', 'Old [Bakery]'],
  ['วัดพระสิงห์', 'พระ', 'วัด[พระ]สิงห์'],
  ['Old Bakery', 'museum', 'Old Bakery'],
])('highlights in %s what %s matches', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

it('never changes the displayed text', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (name, suffix) => {
      const segments = highlightMatches(name + suffix, name);
      expect(segments.map(segment => segment.text).join('')).toBe(
        name + suffix,
      );
    }),
    { seed: 1 },
  );
});
