import { createWordConverter, type WordConverter } from './rules';

// Each language's table follows these, and so overrides them.
const RUSSIAN_LETTERS =
  'а:a б:b в:v г:g д:d е:e ё:yo ж:zh з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f х:kh ц:ts ч:ch ш:sh щ:shch ъ: ы:y ь: э:e ю:yu я:ya';
const OTHER_LETTERS =
  'і:i ї:yi є:ye ґ:g ў:w ђ:đ ј:j љ:lj њ:nj ћ:ć џ:dž ѓ:gj ќ:kj ѕ:dz ә:a ғ:gh қ:q ң:ng ө:ö ұ:u ү:ü һ:h ҳ:h ҷ:j ӣ:i ӯ:u җ:zh ҙ:z ҫ:s ҡ:q';
const COMMON_LETTERS = `${RUSSIAN_LETTERS} ${OTHER_LETTERS}`;

/** BGN/PCGN, simplified as in the English press. */
const convertRussian = createWordConverter(COMMON_LETTERS, [
  [/(^|[аеёиоуыэюяъь])е/g, '$1ye'],
  [/([жчшщ])ё/g, '$1o'],
  [/[иы]й$/, 'y'],
  [/ь(?=[ио])/g, 'y'],
]);

/** The national system of 2010. */
const convertUkrainian = createWordConverter(
  `${COMMON_LETTERS} г:h и:y й:i є:ie ї:i ю:iu я:ia ': ’: ʼ:`,
  [
    [/зг/g, 'zgh'],
    [/^є/, 'ye'],
    [/^ї/, 'yi'],
    [/^й/, 'y'],
    [/^ю/, 'yu'],
    [/^я/, 'ya'],
  ],
);

const convertBelarusian = createWordConverter(
  `${COMMON_LETTERS} г:h ': ’: ʼ:`,
  [[/(^|[аеёіоуыэюяўь'’ʼ])е/g, '$1ye']],
);

/** The Transliteration Act of 2009. */
const convertBulgarian = createWordConverter(
  `${COMMON_LETTERS} х:h щ:sht ъ:a ь:y`,
  [[/ия$/, 'ia']],
);

/** Gaj's alphabet, the language's own Latin script. */
const convertSerbian = createWordConverter(
  `${COMMON_LETTERS} ж:ž х:h ц:c ч:č ш:š`,
);

const convertMacedonian = createWordConverter(`${COMMON_LETTERS} х:h ц:c џ:dj`);
const convertMongolian = createWordConverter(
  `${COMMON_LETTERS} е:ye ж:j й:i ь:i`,
);
const convertKyrgyz = createWordConverter(`${COMMON_LETTERS} ж:j`, [
  [/^е/, 'ye'],
]);

const CONVERTER_BY_COUNTRY = new Map([
  ['RU', convertRussian],
  ['UA', convertUkrainian],
  ['BY', convertBelarusian],
  ['BG', convertBulgarian],
  ['RS', convertSerbian],
  ['ME', convertSerbian],
  ['BA', convertSerbian],
  ['XK', convertSerbian],
  ['MK', convertMacedonian],
  ['MN', convertMongolian],
  ['KG', convertKyrgyz],
]);

/** Letters that identify a language in a country whose own language is not written in Cyrillic. */
const CONVERTER_BY_LETTER: [RegExp, WordConverter][] = [
  [/[їєґ]/i, convertUkrainian],
  [/ў/i, convertBelarusian],
  [/[ѓќѕ]/i, convertMacedonian],
  [/[ђјљњћџ]/i, convertSerbian],
];

export function selectCyrillicConverter(
  text: string,
  countryCode: string | null | undefined,
): WordConverter {
  return (
    CONVERTER_BY_COUNTRY.get(countryCode ?? '') ??
    CONVERTER_BY_LETTER.find(([letters]) => letters.test(text))?.[1] ??
    convertRussian
  );
}
