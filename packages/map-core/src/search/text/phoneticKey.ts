/**
 * A phonetic key is a coarse Latin spelling that is equal for most renderings of one name:
 * `Yerevan`, `Ереван` and `Erevan` all give `erevan`. Letters of other alphabets become Latin
 * first, and then spellings of one sound are merged. In a key, `c` is "ch" and `x` is "sh".
 */

function createLetterTable(
  letters: string,
  spellings: string,
): [string, string][] {
  return spellings
    .split(' ')
    .map((spelling, index) => [letters[index], spelling.replace('-', '')]);
}

const LATIN_SPELLINGS = new Map([
  ...createLetterTable(
    'абвгдежзиклмнопрстуфхцчшщъыьэюя',
    'a b v g d e zh z i k l m n o p r s t u f h ts ch sh sh - i - e iu ia',
  ),
  ...createLetterTable(
    'ієґђјљњћџѕқғңүұәөһ',
    'i e g j j l n ch j z k g n u u a o h',
  ),
  ...createLetterTable(
    'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ',
    'a b g d e v z t i k l m n o p zh r s t u p k g k sh ch ts dz ts ch h j h',
  ),
  ...createLetterTable(
    'աբգդեզէըթժիլխծկհձղճմյնշոչպջռսվտրցւփքօֆ',
    'a b g d e z e e t zh i l h ts k h dz g ch m i n sh o ch p j r s v t r ts u p k o f',
  ),
  ...createLetterTable(
    'αβγδεζηθικλμνξοπρστυφχψω',
    'a v g d e z i t i k l m n ks o p r s t u f h ps o',
  ),
]);
const NON_LATIN_LETTER_PATTERN = /[\u03b1-\u0586\u10d0-\u10f0]/g;

/** Longer spellings come first, because the pattern takes the first alternative that matches. */
const SOUNDS: Record<string, string> = {
  shch: 'x',
  tsch: 'c',
  dzh: 'j',
  sch: 'x',
  tch: 'c',
  ch: 'c',
  sh: 'x',
  zh: 'j',
  dj: 'j',
  kh: 'h',
  gh: 'g',
  ph: 'f',
  th: 't',
  ts: 's',
  tz: 's',
  qu: 'kv',
  ce: 'se',
  ci: 'si',
  cy: 'si',
  ou: 'u',
  oo: 'u',
  ee: 'i',
  ae: 'a',
  oe: 'o',
  ue: 'u',
  c: 'k',
  q: 'k',
  w: 'v',
  x: 'ks',
  y: 'i',
  z: 's',
};
const SOUND_PATTERN = new RegExp(Object.keys(SOUNDS).join('|'), 'g');

/** `word` must be normalised. Scripts without a table are returned unchanged. */
export function createPhoneticKey(word: string): string {
  const key = word
    .replace(
      NON_LATIN_LETTER_PATTERN,
      letter => LATIN_SPELLINGS.get(letter) ?? letter,
    )
    .replace(SOUND_PATTERN, spelling => SOUNDS[spelling])
    .replace(/([a-z])\1+/g, '$1')
    .replace(/^ie/, 'e');
  const hasSilentEnding = key.length > 4 && key.endsWith('e');
  return (hasSilentEnding ? key.slice(0, -1) : key) || word;
}
