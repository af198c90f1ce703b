export * from './address';
export * from './labels';
export * from './localQueries';
export * from './localTable';
export * from './pinPlan';
export * from './placeFilter';
export * from './savedPlace';
export * from './types';
