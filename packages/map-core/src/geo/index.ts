export * from './bbox';
export * from './distance';
export * from './tile';
