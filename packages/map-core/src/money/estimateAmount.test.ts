import { expect, it } from 'vitest';
import { estimateAmount } from './estimateAmount';
import { formatMoneyRange } from './formatMoney';

const rates = { EUR: 1, USD: 1.1, GEL: 3 };

it.each([
  ['120.50', 'EUR', 'USD', '133.00'],
  ['185000.00', 'GEL', 'USD', '67800.00'],
  ['5.00', 'GEL', 'EUR', '1.67'],
])('converts %s %s to %s as %s', (amount, currency, target, expected) => {
  expect(estimateAmount({ amount, currency }, target, rates)).toEqual({
    amount: expected,
    currency: target,
  });
});

it.each([
  ['the same currency', '10.00', 'GEL'],
  ['a currency without a rate', '10.00', 'JPY'],
  ['a result below 0.01', '0.01', 'EUR'],
])('returns null for %s', (_, amount, target) => {
  expect(estimateAmount({ amount, currency: 'GEL' }, target, rates)).toBeNull();
});

it.each([
  ['en', '700.00', '€500–700'],
  ['ru', '700.00', '500–700\u00a0€'],
  ['en', '500.00', '€500'],
])('formats a range in %s up to %s as %s', (language, maximum, expected) => {
  const prices = ['500.00', maximum].map(amount => ({
    amount,
    currency: 'EUR',
  }));
  expect(formatMoneyRange(prices, language)).toBe(expected);
});
