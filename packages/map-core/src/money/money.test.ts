import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatAmountInput,
  formatMoney,
  getCurrencyName,
  isCurrencyCode,
  parseAmount,
} from '.';

it.each([
  ['120,50', '120.50'],
  ['1 200.50', '1200.50'],
  ['1\u00a0200,5', '1200.50'],
  ['1,200.50', '1200.50'],
  ['1.200,50', '1200.50'],
  ["1'200", '1200.00'],
  ['1,200,000', '1200000.00'],
  [' 007 ', '7.00'],
  [',5', '0.50'],
])('parses %j as %s', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

it.each([
  [' ', 'empty'],
  ['1,200', 'ambiguous'],
  ['1.200', 'ambiguous'],
  ['0.125', 'tooPrecise'],
  ['0,00', 'notPositive'],
  ['-5', 'notPositive'],
  ['12 34', 'invalid'],
  ['1e3', 'invalid'],
  ['.', 'invalid'],
  ['1000000000000', 'tooLarge'],
])('refuses %j as %s', (text, problem) => {
  expect(parseAmount(text)).toEqual({ problem });
});

it('parses the editor text of any amount back to that amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e14 - 1 }),
      fc.constantFrom('en', 'ru'),
      (cents, language) => {
        const amount = String(cents).padStart(3, '0').replace(/(..)$/, '.$1');
        expect(parseAmount(formatAmountInput(amount, language))).toEqual({
          amount,
        });
      },
    ),
    { seed: 1 },
  );
});

it.each([
  ['120.50', 'en', '€120.50'],
  ['650.00', 'en', '€650'],
  ['1200.50', 'ru', '1\u00a0200,50\u00a0€'],
  ['999999999999.99', 'en', '€999,999,999,999.99'],
])('formats %s in %s', (amount, language, expected) => {
  expect(formatMoney({ amount, currency: 'EUR' }, language)).toBe(expected);
});

it('accepts only currencies in circulation', () => {
  expect(['GEL', 'DEM', 'XXX'].map(isCurrencyCode)).toEqual([
    true,
    false,
    false,
  ]);
});

it('names a currency in the interface language', () => {
  expect(getCurrencyName('GEL', 'ru')).toBe('Грузинский лари');
});
