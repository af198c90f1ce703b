import { splitWords } from '../text/normalize';
import { getToken, type Token } from '../text/token';

const KEY_SEPARATOR = '|';
const ALTERNATIVE_MARKER = '~';
/** An elided article, as in `L’Étoile`, whose noun must also be a word of its own. */
const ELISION_PATTERN = /\b(?:[dlo]|dell|sant)['’](?=\S{2})/gi;

/** One normalised name of a document. */
export interface NameKey {
  tokens: Token[];
  /** True for an old name, an alias or a brand, which ranks slightly below a displayed name. */
  isAlternative: boolean;
}

function normalizeNames(names: string[]): Set<string> {
  return new Set(names.map(name => splitWords(name).join(' ')).filter(Boolean));
}

/** Writes distinct names in sorted order, for example `cafe central|кафе централь|~old mill`. */
export function encodeNameKeys(
  names: string[],
  alternativeNames: string[],
): string {
  const keys = normalizeNames(names);
  const unelidedNames = names.map(name => name.replace(ELISION_PATTERN, '$& '));
  const alternativeKeys = [
    ...normalizeNames([...alternativeNames, ...unelidedNames]),
  ]
    .filter(key => !keys.has(key))
    .map(key => ALTERNATIVE_MARKER + key);
  return [...keys, ...alternativeKeys].sort().join(KEY_SEPARATOR);
}

export function decodeNameKeys(encoded: string): NameKey[] {
  if (encoded === '') {
    return [];
  }
  return encoded.split(KEY_SEPARATOR).map(key => {
    const isAlternative = key[0] === ALTERNATIVE_MARKER;
    const text = isAlternative ? key.slice(1) : key;
    return { tokens: text.split(' ').map(getToken), isAlternative };
  });
}
