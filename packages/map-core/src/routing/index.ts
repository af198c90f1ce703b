export * from './cellGrid';
export { decodePolyline, encodePolyline } from './polyline';
export * from './types';
