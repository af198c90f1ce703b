export * from './features';
export * from './markerColors';
export * from './source';
