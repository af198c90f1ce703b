export interface Money {
  /** A decimal string such as `120.50`. */
  amount: string;
  /** An ISO 4217 code. */
  currency: string;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** `€120.50` or `120,50 €`. A whole amount has no decimals. */
export function formatMoney(
  { amount, currency }: Money,
  language: string,
): string {
  // An amount has at most 14 significant digits, which a double prints without loss.
  const value = Number(amount);
  const digitCount = Number.isInteger(value) ? 0 : 2;
  const key = `${language} ${currency} ${digitCount}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat.format(value);
}

/** `€500–700` or `500–700 €`. The prices are in one currency, and equal ones are shown once. */
export function formatMoneyRange(prices: Money[], language: string): string {
  const [first, last = first] = prices.map(price =>
    formatMoney(price, language),
  );
  return first === last
    ? first
    : `${first.replace(/\D+$/, '')}–${last.replace(/^\D+/, '')}`;
}

/** The text that an editor starts with for a stored amount. */
export function formatAmountInput(amount: string, language: string): string {
  const text = amount.replace(/\.00$/, '');
  return language === 'ru' ? text.replace('.', ',') : text;
}
