export * from './BusinessRow';
export * from './useBusinessDetails';
