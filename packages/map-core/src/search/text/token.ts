import { isStreetTypeWord } from './abbreviations';
import { isUnspacedWord } from './normalize';
import { createPhoneticKey } from './phoneticKey';

export interface Token {
  /** A normalised word. */
  text: string;
  phoneticKey: string;
  isUnspaced: boolean;
  isNumber: boolean;
  isStreetType: boolean;
}

const MAXIMUM_CACHED_TOKEN_COUNT = 20_000;

// Successive keystrokes rank mostly the same candidates, and Hermes runs regular expressions slowly.
const tokensByWord = new Map<string, Token>();

export function getToken(word: string): Token {
  let token = tokensByWord.get(word);
  if (!token) {
    if (tokensByWord.size >= MAXIMUM_CACHED_TOKEN_COUNT) {
      tokensByWord.clear();
    }
    token = {
      text: word,
      phoneticKey: createPhoneticKey(word),
      isUnspaced: isUnspacedWord(word),
      isNumber: word[0] >= '0' && word[0] <= '9',
      isStreetType: isStreetTypeWord(word),
    };
    tokensByWord.set(word, token);
  }
  return token;
}
