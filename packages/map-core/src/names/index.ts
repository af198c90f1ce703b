export {
  findTranslation,
  getDisplayName,
  formatDisplayName,
  isolateDirection,
  listDisplayableNames,
} from './displayName';
export { extractAlternativeNames, extractNames } from './extraction';
export {
  getLanguageScript,
  listLanguageFallbacks,
  listReadableScripts,
  normalizeLanguageTag,
} from './language';
export {
  createLabelExpressions,
  type LabelExpressions,
} from './labelExpression';
export { splitLocalName } from './localName';
export { getPronounceableName } from './pronounceableName';
export { detectScript, isRightToLeft, type Script } from './script';
export { createTileNameProperties } from './tileProperties';
export {
  transliterateText,
  type TargetScript,
} from './transliteration/transliterate';
export {
  INTERNATIONAL_NAME_KEY,
  type DisplayName,
  type NamedFeature,
  type Names,
} from './types';
export { capitalizeText } from './capitalizeText';
