export * from './contacts';
export * from './limits';
