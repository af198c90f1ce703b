/**
 * Declines a Russian street name. Only the generic noun (улица, проспект) and the adjectives that
 * agree with it change. A name in the genitive stays as it is: "улица Лизы Чайкиной".
 * A name without a known generic noun is not changed.
 */

export type GrammaticalCase = 'accusative' | 'dative';
type Gender = 'feminine' | 'masculine' | 'neuter';
type EndingRule = [pattern: RegExp, replacement: string];

const GENERIC_NOUNS: Record<
  string,
  [gender: Gender, accusative: string, dative: string]
> = {
  улица: ['feminine', 'улицу', 'улице'],
  набережная: ['feminine', 'набережную', 'набережной'],
  площадь: ['feminine', 'площадь', 'площади'],
  аллея: ['feminine', 'аллею', 'аллее'],
  линия: ['feminine', 'линию', 'линии'],
  дорога: ['feminine', 'дорогу', 'дороге'],
  автодорога: ['feminine', 'автодорогу', 'автодороге'],
  дорожка: ['feminine', 'дорожку', 'дорожке'],
  трасса: ['feminine', 'трассу', 'трассе'],
  тропа: ['feminine', 'тропу', 'тропе'],
  магистраль: ['feminine', 'магистраль', 'магистрали'],
  эстакада: ['feminine', 'эстакаду', 'эстакаде'],
  лестница: ['feminine', 'лестницу', 'лестнице'],
  просека: ['feminine', 'просеку', 'просеке'],
  проспект: ['masculine', 'проспект', 'проспекту'],
  переулок: ['masculine', 'переулок', 'переулку'],
  бульвар: ['masculine', 'бульвар', 'бульвару'],
  проезд: ['masculine', 'проезд', 'проезду'],
  тупик: ['masculine', 'тупик', 'тупику'],
  мост: ['masculine', 'мост', 'мосту'],
  тракт: ['masculine', 'тракт', 'тракту'],
  спуск: ['masculine', 'спуск', 'спуску'],
  подъём: ['masculine', 'подъём', 'подъёму'],
  вал: ['masculine', 'вал', 'валу'],
  тоннель: ['masculine', 'тоннель', 'тоннелю'],
  туннель: ['masculine', 'туннель', 'туннелю'],
  путепровод: ['masculine', 'путепровод', 'путепроводу'],
  шоссе: ['neuter', 'шоссе', 'шоссе'],
  кольцо: ['neuter', 'кольцо', 'кольцу'],
};

const ABBREVIATIONS: [pattern: RegExp, noun: string][] = [
  [/(^| )ул\.\s*/i, 'улица'],
  [/(^| )(просп\.|пр-к?т)\s*/i, 'проспект'],
  [/(^| )пер\.\s*/i, 'переулок'],
  [/(^| )наб\.\s*/i, 'набережная'],
  [/(^| )пл\.\s*/i, 'площадь'],
];

const ADJECTIVE_RULES: Record<GrammaticalCase, Record<Gender, EndingRule[]>> = {
  accusative: {
    feminine: [
      [/ая(?=-|$)/g, 'ую'],
      [/яя$/, 'юю'],
      [/([ь-])я$/, '$1ю'],
    ],
    masculine: [],
    neuter: [],
  },
  dative: {
    feminine: [
      [/([жчшщ])ая$/, '$1ей'],
      [/ая(?=-|$)/g, 'ой'],
      [/яя$/, 'ей'],
      [/ья$/, 'ьей'],
      [/-я$/, '-й'],
    ],
    masculine: [
      [/(рет|ач)ий$/, '$1ьему'],
      [/([нжчшщ])ий$/, '$1ему'],
      [/[ыио]й$/, 'ому'],
      [/-й$/, '-му'],
    ],
    neuter: [
      [/ое$/, 'ому'],
      [/ее$/, 'ему'],
      [/-е$/, '-му'],
    ],
  },
};

/** Possessive adjectives, as in "Бармалеева улица". After the noun, such a word is a genitive surname. */
const POSSESSIVE_RULES: Record<
  GrammaticalCase,
  Record<Gender, EndingRule[]>
> = {
  accusative: {
    feminine: [[/([оеё]в|ицын)а$/, '$1у']],
    masculine: [],
    neuter: [],
  },
  dative: {
    feminine: [[/([оеё]в|ицын)а$/, '$1ой']],
    masculine: [[/([оеё]в|ин)$/, '$1у']],
    neuter: [],
  },
};

/** "Большая" is stressed on its ending, unlike other adjectives whose stem ends in ш. */
const STRESSED_DATIVE_RULE: EndingRule = [/^([Бб]ольш)ая$/, '$1ой'];

function applyFirstRule(word: string, rules: EndingRule[]): string {
  const rule = rules.find(([pattern]) => word.search(pattern) >= 0);
  return rule ? word.replace(rule[0], rule[1]) : word;
}

function findNounIndex(words: string[]): number {
  const indexes = words.flatMap((word, index) =>
    Object.hasOwn(GENERIC_NOUNS, word.toLowerCase()) ? [index] : [],
  );
  // In "Набережная улица" the first word is an adjective. Generic nouns are written in lower case.
  return (
    indexes.find(index => words[index] === words[index].toLowerCase()) ??
    indexes.at(-1) ??
    -1
  );
}

export function declineStreetName(
  name: string,
  grammaticalCase: GrammaticalCase,
): string {
  const words = ABBREVIATIONS.reduce(
    (text, [pattern, noun]) => text.replace(pattern, `$1${noun} `),
    name,
  )
    .trim()
    .split(/\s+/);
  const nounIndex = findNounIndex(words);
  if (nounIndex < 0) {
    return name;
  }
  const [gender, accusative, dative] =
    GENERIC_NOUNS[words[nounIndex].toLowerCase()];
  const adjectiveRules = [
    ...(grammaticalCase === 'dative' ? [STRESSED_DATIVE_RULE] : []),
    ...ADJECTIVE_RULES[grammaticalCase][gender],
  ];
  // "улица Садовая" has adjectives after the noun. "улица 9 Мая" and "улица Абая" have a genitive there.
  const hasTrailingAdjectives =
    gender === 'feminine' &&
    words
      .slice(nounIndex + 1)
      .every(
        word => /([нвк]ая|[лтдрш]ая|яя|\d-я)$/.test(word) && word !== 'Николая',
      );

  return words
    .map((word, index) => {
      if (index === nounIndex) {
        return grammaticalCase === 'accusative' ? accusative : dative;
      }
      if (index < nounIndex) {
        return applyFirstRule(word, [
          ...adjectiveRules,
          ...POSSESSIVE_RULES[grammaticalCase][gender],
        ]);
      }
      return hasTrailingAdjectives
        ? applyFirstRule(word, adjectiveRules)
        : word;
    })
    .join(' ');
}

/** One turns "в переулок" but "на улицу". */
export function takesIntoPreposition(name: string): boolean {
  return /(^| )(переулок|пер\.|тупик|т[оу]ннель)( |$)/i.test(name);
}
