export * from './catalog';
export * from './contacts';
export * from './limits';
export * from './weeklyHours';
