import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

const codesInUse = new Set<string>(
  Object.values(countries).flatMap(country => country.currency),
);

/** ISO 4217 codes of the currencies in circulation, in alphabetical order. */
export const CURRENCY_CODES: string[] = Object.entries(currencies)
  .filter(([code, currency]) => codesInUse.has(code) && !currency.withdrawn)
  .map(([code]) => code)
  .sort();

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.includes(code);
}

/** Hermes lacks Intl.DisplayNames, so the name is taken from a formatted amount of one unit. */
export function getCurrencyName(code: string, language: string): string {
  const name = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace('1', '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
