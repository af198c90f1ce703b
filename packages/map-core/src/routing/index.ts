export * from './cellGrid';
export { decodePolyline, encodePolyline, UNITS_PER_DEGREE } from './polyline';
export { createLocalRouter, ROAD_CELLS_TABLE } from './localRouter';
export { Router, type MemoryLimits } from './Router';
export { collectSummaries } from './summaries';
export * from './types';

// For the importer, which writes cells and landmark tables.
export {
  encodeCell,
  type ByDirection,
  type CellEdge,
  type CellNode,
  type CellTurn,
} from './cell/encodeCell';
export { getLngScale } from './cell/CellGeometry';
export * from './cell/format';
export { groupIndexesByValue, RoadCell } from './cell/RoadCell';
export { splitSections } from './cell/sections';
export {
  buildCellGraph,
  findEntryVertex,
  findExitBorder,
  NO_VERTEX,
  type CellGraph,
} from './graph/cellGraph';
export {
  getCostModel,
  getTurnDegrees,
  type CostModel,
} from './graph/costModel';
export { encodeLandmarkTable } from './graph/landmarkTable';
export { BucketQueue } from './search/BucketQueue';
