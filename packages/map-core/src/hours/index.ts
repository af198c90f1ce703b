export * from './openingStatus';
export type { OpeningPeriod, PlaceHours } from './types';
export { MINUTES_PER_DAY } from './zonedTime';
