import { MINIMUM_TYPO_LENGTH } from '../documents/terms';
import type { QueryToken } from '../query/parseQuery';
import {
  isPrefixWithinOneEdit,
  isSubstringWithinOneEdit,
  isWithinEdits,
} from '../text/editDistance';
import type { Token } from '../text/token';

// Qualities are in [0, 1], where 0 is no match.
const SYNONYM_QUALITY = 0.96;
const PHONETIC_FACTOR = 0.92;
const PREFIX_BASE_QUALITY = 0.78;
const PREFIX_LENGTH_BONUS = 0.17;
const INFIX_FACTOR = 0.96;
export const TYPO_QUALITY = 0.66;
const PHONETIC_TYPO_QUALITY = 0.62;
const LOOSE_TYPO_QUALITY = 0.5;

const MINIMUM_TYPO_PREFIX_LENGTH = 5;
const MINIMUM_TWO_TYPO_LENGTH = 7;

export function computePrefixQuality(typed: string, target: string): number {
  return (
    PREFIX_BASE_QUALITY + (PREFIX_LENGTH_BONUS * typed.length) / target.length
  );
}

/** Compares a typed word with a word of a name, without typos. */
export function matchToken(typed: QueryToken, target: Token): number {
  if (typed.text === target.text) {
    return 1;
  }
  if (typed.synonyms.length > 0 && typed.synonyms.includes(target.text)) {
    return SYNONYM_QUALITY;
  }
  if (typed.isUnspaced) {
    const index = target.text.indexOf(typed.text);
    return index < 0
      ? 0
      : computePrefixQuality(typed.text, target.text) *
          (index > 0 ? INFIX_FACTOR : 1);
  }
  if (typed.phoneticKey === target.phoneticKey) {
    return PHONETIC_FACTOR;
  }
  if (!typed.allowsPrefix) {
    return 0;
  }
  if (target.text.startsWith(typed.text)) {
    return computePrefixQuality(typed.text, target.text);
  }
  return target.phoneticKey.startsWith(typed.phoneticKey)
    ? computePrefixQuality(typed.phoneticKey, target.phoneticKey) *
        PHONETIC_FACTOR
    : 0;
}

/** Compares two words that `matchToken` rejects. A wrong digit is a different number, not a typo. */
export function matchTokenWithTypo(
  typed: Token,
  target: Token,
  allowsPrefix: boolean,
): number {
  const { length } = typed.text;
  if (length < MINIMUM_TYPO_LENGTH || typed.isNumber) {
    return 0;
  }
  if (isWithinEdits(typed.text, target.text, 1)) {
    return TYPO_QUALITY;
  }
  if (typed.isUnspaced) {
    return target.isUnspaced &&
      isSubstringWithinOneEdit(typed.text, target.text)
      ? LOOSE_TYPO_QUALITY
      : 0;
  }
  if (isWithinEdits(typed.phoneticKey, target.phoneticKey, 1)) {
    return PHONETIC_TYPO_QUALITY;
  }
  const isLooseMatch =
    (typed.phoneticKey.length >= MINIMUM_TWO_TYPO_LENGTH &&
      isWithinEdits(typed.phoneticKey, target.phoneticKey, 2)) ||
    (allowsPrefix &&
      length >= MINIMUM_TYPO_PREFIX_LENGTH &&
      isPrefixWithinOneEdit(typed.text, target.text));
  return isLooseMatch ? LOOSE_TYPO_QUALITY : 0;
}
