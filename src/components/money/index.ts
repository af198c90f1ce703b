export * from './amountSchema';
export * from './CurrencyField';
export * from './CurrencySheet';
export * from './PriceField';
export * from './useFormatMoney';
export * from './useFormatEstimate';
