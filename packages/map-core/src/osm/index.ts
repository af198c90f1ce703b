export * from './elements';
export * from './placeId';
