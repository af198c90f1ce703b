export {
  createLocalityDocument,
  createPlaceDocument,
  createStreetDocument,
} from './documents/searchDocument';
export {
  highlightMatches,
  matchesAllWords,
  type TextSegment,
} from './highlight';
export { formatCoordinates } from './query/coordinates';
export { MAXIMUM_QUERY_LENGTH } from './query/parseQuery';
export {
  formatExpression,
  type ExpressionSyntax,
} from './query/termExpression';
export { getOrderConstants } from './ranking/score';
export { reverseGeocode } from './reverseGeocode';
export {
  DEFAULT_RESULT_LIMIT,
  MAXIMUM_RESULT_LIMIT,
  searchMap,
} from './search';
export * from './types';
export { createSqliteSource } from './offline/sqliteSource';
export {
  ADDRESS_TABLE,
  encodeAddressRow,
  encodeDocumentRow,
  encodeLocalityRow,
  encodeStreetRow,
  LOCALITY_TABLE,
  SEARCH_DOCUMENT_TABLE,
  STREET_TABLE,
} from './offline/tables';
export { normalizeText, splitWords } from './text/normalize';
