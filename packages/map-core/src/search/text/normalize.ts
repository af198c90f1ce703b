/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: a word can start anywhere within a run. */
const UNSPACED_RANGES =
  '\\u0e01-\\u0e3a\\u0e40-\\u0e4e\\u0e80-\\u0eff\\u1000-\\u103f\\u1780-\\u17d3\\u3005\\u3041-\\u3096\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`);
const UNSPACED_RUN_PATTERN = new RegExp(`[${UNSPACED_RANGES}]+`, 'g');
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

/** Combining accents, Hebrew points, Arabic vowel signs, Thai tone marks and variation selectors. */
const DIACRITIC_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7]|[\u064b-\u065f\u0670]|[\u0e47-\u0e4c]|[\ufe00-\ufe0f]/g;
/** Apostrophes, trademark signs, tatweel and invisible characters, which do not end a word. */
const IGNORED_PATTERN =
  /['`´‘’ʹʻʼʾʿ′׳״՚՛՜՞™®\u0640\u00ad\u200e\u200f]|\u200c|\u200d/g;

/** Letters that Unicode decomposition does not reduce, and positional letter forms. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;
/** Arabic, Persian and Thai digits. The low four bits of each code point are its value. */
const NATIVE_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;

/** Removes differences of case, diacritics and letter form. The result is never displayed. */
export function normalizeText(text: string): string {
  return text
    .replace(IGNORED_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter])
    .replace(NATIVE_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace(KATAKANA_PATTERN, letter =>
      String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Splits text into normalised words. A run of an unspaced script is one word. */
export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(UNSPACED_RUN_PATTERN, ' $& ')
      .match(WORD_PATTERN) ?? []
  );
}

export function isUnspacedWord(word: string): boolean {
  return UNSPACED_PATTERN.test(word);
}
