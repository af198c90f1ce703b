export * from './currencies';
export * from './formatMoney';
export * from './parseAmount';
export * from './estimateAmount';
