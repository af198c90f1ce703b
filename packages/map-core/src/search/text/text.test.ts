import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPrefixWithinOneEdit, isWithinEdits } from './editDistance';
import { splitWords } from './normalize';
import { createPhoneticKey } from './phoneticKey';

describe('splitWords', () => {
  it.each([
    ['Café  de l’Opéra', ['cafe', 'de', 'lopera']],
    ['Ёлки-Палки', ['елки', 'палки']],
    ['GROẞE Straße', ['grosse', 'strasse']],
    ['Łódź, İzmir', ['lodz', 'izmir']],
    ['שָׁלוֹם', ['שלומ']],
    ['วัดพระสิงห์ ๑๒', ['วัดพระสิงห', '12']],
    ['ＡＢＣマート', ['abc', 'まーと']],
    ['?!', []],
  ])('normalises %s', (text, expected) => {
    expect(splitWords(text)).toEqual(expected);
  });

  it('returns no character that has a meaning in a tsquery, an FTS5 query or a name key', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(splitWords(text).join('')).not.toMatch(/[\s'"\\|~#<*&:()]/);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('createPhoneticKey', () => {
  it.each([
    ['Yerevan', 'Ереван'],
    ['Pizza', 'Пицца'],
    ['pharmacy', 'farmasi'],
    ['Müller', 'Mueller'],
    ['Khachapuri', 'ხაჭაპური'],
    ['Abovyan', 'Աբովյան'],
    ['Sheraton', 'Шератон'],
  ])('is equal for %s and %s', (first, second) => {
    const [firstKey, secondKey] = splitWords(`${first} ${second}`).map(
      createPhoneticKey,
    );
    expect(firstKey).toBe(secondKey);
  });

  it('keeps repeated digits', () => {
    expect(createPhoneticKey('1100')).toBe('1100');
  });
});

describe('edit distance', () => {
  it.each(['bakry', 'bakerry', 'bakary', 'bkaery', 'akery', 'bakeryy'])(
    'counts one edit from %s to bakery',
    typed => {
      expect([
        isWithinEdits(typed, 'bakery', 0),
        isWithinEdits(typed, 'bakery', 1),
      ]).toEqual([false, true]);
    },
  );

  it('rejects two edits when one is allowed', () => {
    expect(isWithinEdits('bokary', 'bakery', 1)).toBe(false);
  });

  it('accepts an unfinished word with a typo as a prefix', () => {
    expect(isPrefixWithinOneEdit('hauptbx', 'hauptbahnhof')).toBe(true);
  });

  it('is symmetric', () => {
    const word = fc.string({
      unit: fc.constantFrom('a', 'b', 'c'),
      maxLength: 6,
    });
    fc.assert(
      fc.property(
        word,
        word,
        (first, second) =>
          isWithinEdits(first, second, 2) === isWithinEdits(second, first, 2),
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
