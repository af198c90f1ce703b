// Reads an amount as people type it, in any locale, without converting it to a float. Either the
// point or the comma can be the decimal separator. Thousands can be grouped by spaces, apostrophes
// or the other of the two. A single separator before exactly three digits, as in "1,200", means
// 1200 in some locales and 1.2 in others, so it is refused.

/** Amounts are stored as numeric(14, 2). */
export const MAXIMUM_INTEGER_DIGIT_COUNT = 12;
const MAXIMUM_TEXT_LENGTH = 40;

export type AmountProblem =
  'empty' | 'invalid' | 'ambiguous' | 'tooPrecise' | 'notPositive' | 'tooLarge';

/** `amount` has exactly two decimals. */
export type ParsedAmount =
  | { amount: string; problem?: undefined }
  | { amount?: undefined; problem: AmountProblem };

const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

export function parseAmount(input: string): ParsedAmount {
  const text = input.trim().replace(/[\s'’]+/g, ' ');
  if (!text) {
    return { problem: 'empty' };
  }
  if (text.length > MAXIMUM_TEXT_LENGTH) {
    return { problem: 'tooLarge' };
  }
  if (/^[-−]/.test(text)) {
    return { problem: 'notPositive' };
  }
  if (AMBIGUOUS.test(text)) {
    return { problem: 'ambiguous' };
  }
  const match = [UNGROUPED, ...GROUPED]
    .map(pattern => pattern.exec(text))
    .find(Boolean);
  if (!match || !/\d/.test(text)) {
    return { problem: 'invalid' };
  }
  const integerDigits = match[1].replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = (match[2] ?? '').padEnd(2, '0');
  if (fractionDigits.length > 2) {
    return { problem: 'tooPrecise' };
  }
  if (integerDigits.length > MAXIMUM_INTEGER_DIGIT_COUNT) {
    return { problem: 'tooLarge' };
  }
  const amount = `${integerDigits}.${fractionDigits}`;
  return amount === '0.00' ? { problem: 'notPositive' } : { amount };
}
