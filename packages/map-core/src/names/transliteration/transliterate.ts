import { capitalizeText } from '../capitalizeText';
import { detectScript, listNonLatinScripts, type Script } from '../script';
import { convertArmenianToCyrillic, convertArmenianToLatin } from './armenian';
import { selectCyrillicConverter } from './cyrillic';
import { convertGeorgianToCyrillic, convertGeorgianToLatin } from './georgian';
import { convertGreekToCyrillic, convertGreekToLatin } from './greek';
import { convertKoreanToCyrillic, convertKoreanToLatin } from './korean';
import type { WordConverter } from './rules';

export type TargetScript = 'Latn' | 'Cyrl';

const CONVERTERS: Partial<Record<Script, Record<TargetScript, WordConverter>>> =
  {
    Geor: { Latn: convertGeorgianToLatin, Cyrl: convertGeorgianToCyrillic },
    Armn: { Latn: convertArmenianToLatin, Cyrl: convertArmenianToCyrillic },
    Grek: { Latn: convertGreekToLatin, Cyrl: convertGreekToCyrillic },
    Hang: { Latn: convertKoreanToLatin, Cyrl: convertKoreanToCyrillic },
  };

/** A run of letters of one of the scripts above, or of Cyrillic with its word-internal apostrophes. */
const WORD =
  /[ა-ჰᲐ-Ჰ]+|[Ա-Ֆա-և]+|[ΆΈ-ώ\u1f00-\u1ffc]+|[가-힣]+|[\u0400-\u052f]+(?:['’ʼ][\u0400-\u052f]+)*/g;
const ARMENIAN_PUNCTUATION = /[՚-՟։]/g;
/** What precedes a grammatical ending, as in `1-ლი` or `3가`. */
const NUMERAL_PREFIX = /\d-?$/;

function copyCase(source: string, converted: string): string {
  if (source === source.toLowerCase()) {
    return converted;
  }
  return source.length > 1 && source === source.toUpperCase()
    ? converted.toUpperCase()
    : capitalizeText(converted);
}

/**
 * Rewrites Georgian, Armenian, Greek, Korean and Cyrillic words in `targetScript`, and keeps Latin
 * ones. Returns null when there is nothing to rewrite, or when `text` also holds a script whose
 * spelling does not determine its reading, such as Thai, Arabic, Hebrew or Han.
 */
export function transliterateText(
  text: string,
  targetScript: TargetScript,
  countryCode?: string | null,
): string | null {
  if (listNonLatinScripts(text).every(script => script === targetScript)) {
    return null;
  }
  const convertCyrillic = selectCyrillicConverter(text, countryCode);
  const result = text
    .normalize('NFC')
    .replace(ARMENIAN_PUNCTUATION, '')
    .replace(WORD, (word: string, offset: number, source: string) => {
      const script = detectScript(word);
      if (script === targetScript) {
        return word;
      }
      const converted = (CONVERTERS[script]?.[targetScript] ?? convertCyrillic)(
        word.toLowerCase(),
      );
      if (script !== 'Geor' && script !== 'Hang') {
        return copyCase(word, converted);
      }
      // These scripts have no letter case.
      return NUMERAL_PREFIX.test(source.slice(0, offset))
        ? converted
        : capitalizeText(converted);
    });
  const isComplete = listNonLatinScripts(result).every(
    script => script === targetScript,
  );
  return isComplete && result.trim() !== '' ? result : null;
}
