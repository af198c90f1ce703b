export const money = {
  currency: 'Currency',
  searchCurrency: 'Name or code',
  noCurrency: 'No such currency',
  amountProblems: {
    empty: 'Enter an amount',
    invalid: 'Enter a number, like 120.50',
    ambiguous: 'Thousands or decimals? Write it like 1200 or 1.20',
    tooPrecise: 'Use at most 2 decimals',
    notPositive: 'Enter an amount above 0',
    tooLarge: 'This amount is too large',
  },
};
