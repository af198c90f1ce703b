import { describe, expect, it } from 'vitest';

import {
  extractAlternativeNames,
  extractNames,
  formatDisplayName,
  getDisplayName,
  getPronounceableName,
} from '.';

function displayTags(tags, language, countryCode = null) {
  const displayName = getDisplayName(
    { ...extractNames(tags), countryCode },
    language,
  );
  return displayName && [displayName.primary, displayName.secondary];
}

describe('getDisplayName', () => {
  it.each([
    [
      'leads with the translation',
      { name: 'บางกอก', 'name:en': 'Bangkok' },
      'en',
      ['Bangkok', 'บางกอก'],
    ],
    [
      'shows equal names once',
      { name: 'Aroma', 'name:en': 'Aroma' },
      'en',
      ['Aroma', null],
    ],
    [
      'ignores case and punctuation in equal names',
      { name: "McDONALD'S", 'name:en': 'McDonald’s' },
      'en',
      ['McDonald’s', null],
    ],
    [
      'transliterates into the script of the reader',
      { name: 'ბათუმი' },
      'ru',
      ['ბათუმი', 'Батуми'],
    ],
    [
      'transliterates into Latin for readers of a third script',
      { name: 'ბათუმი' },
      'th',
      ['ბათუმი', 'Batumi'],
    ],
    [
      'adds nothing for a reader of the local script',
      { name: 'ბათუმი', 'name:en': 'Batumi' },
      'ka',
      ['ბათუმი', null],
    ],
    [
      "uses a mapper's romanisation",
      { name: '大山阿夫利神社', 'name:ja-Latn': 'Oyama Afuri Jinja' },
      'en',
      ['大山阿夫利神社', 'Oyama Afuri Jinja'],
    ],
    [
      'reads the legacy romanisation key',
      { name: '東京', 'name:ja_rm': 'Tōkyō' },
      'en',
      ['東京', 'Tōkyō'],
    ],
    [
      'invents no reading for Han',
      { name: '大山阿夫利神社' },
      'en',
      ['大山阿夫利神社', null],
    ],
    ['invents no reading for Thai', { name: 'บางกอก' }, 'en', ['บางกอก', null]],
    ['invents no reading for Hebrew', { name: 'נתניה' }, 'ru', ['נתניה', null]],
    ['invents no reading for Arabic', { name: 'دبي' }, 'en', ['دبي', null]],
    [
      'prefers English to a transliteration',
      { name: 'Կասկադ', 'name:en': 'Cascade' },
      'ru',
      ['Կասկադ', 'Cascade'],
    ],
    [
      'uses the international name',
      { name: 'Αθήνα', int_name: 'Athens' },
      'de',
      ['Αθήνα', 'Athens'],
    ],
    [
      'does not transliterate Latin',
      { name: 'Rathaus' },
      'ru',
      ['Rathaus', null],
    ],
    [
      'adds no English for a reader of the same script',
      { name: 'Rathaus', 'name:en': 'Town Hall' },
      'fr',
      ['Rathaus', null],
    ],
    [
      'treats kanji as readable in Japanese',
      { name: '東京', 'name:en': 'Tokyo' },
      'ja',
      ['東京', null],
    ],
    [
      'drops a region subtag',
      { name: 'Köln', 'name:pt': 'Colônia' },
      'pt_br',
      ['Colônia', 'Köln'],
    ],
    [
      'infers the Chinese script from the region',
      { name: 'London', 'name:zh': '伦敦', 'name:zh-Hant': '倫敦' },
      'zh-TW',
      ['倫敦', 'London'],
    ],
    [
      'does not fall back into another script',
      { name: 'Wien', 'name:sr': 'Беч' },
      'sr-Latn',
      ['Wien', null],
    ],
    [
      'splits a name in two scripts',
      { name: 'Bird Centre / Թռչունների կենտրոն' },
      'en',
      ['Թռչունների կենտրոն', 'Bird Centre'],
    ],
    [
      'splits a name with no separator',
      { name: '香港 Hong Kong', 'name:en': 'Hong Kong' },
      'en',
      ['Hong Kong', '香港'],
    ],
    [
      'splits a name in two languages of one script',
      {
        name: 'Bruxelles - Brussel',
        'name:fr': 'Bruxelles',
        'name:nl': 'Brussel',
      },
      'nl',
      ['Brussel', 'Bruxelles'],
    ],
    [
      'keeps both local languages beside a third',
      {
        name: 'Bruxelles - Brussel',
        'name:fr': 'Bruxelles',
        'name:nl': 'Brussel',
        'name:en': 'Brussels',
      },
      'en',
      ['Brussels', 'Bruxelles - Brussel'],
    ],
    [
      'keeps a name with a dash whole',
      { name: 'Shell - Airport' },
      'en',
      ['Shell - Airport', null],
    ],
    [
      'keeps a branch code in the name',
      { name: 'อาคาร (B2)' },
      'en',
      ['อาคาร (B2)', null],
    ],
    [
      'uses a translation when name is missing',
      { 'name:en': 'Old Mill' },
      'ru',
      ['Old Mill', null],
    ],
    ['returns null for an unnamed feature', { amenity: 'cafe' }, 'en', null],
    [
      'ignores a language named like an Object method',
      { name: 'Aroma' },
      'constructor',
      ['Aroma', null],
    ],
  ])('%s', (_name, tags, language, expected) => {
    expect(displayTags(tags, language)).toEqual(expected);
  });
});

describe('extractNames', () => {
  it('keeps only suffixes that are languages', () => {
    const tags = {
      name: ' Old  Mill ',
      'name:etymology': 'x',
      'name:en1': 'x',
      'name:old': 'x',
      'name:zh-hant': '磨坊',
      'name:de': ' ',
    };
    expect(extractNames(tags)).toEqual({
      nameLocal: 'Old Mill',
      names: { 'zh-Hant': '磨坊' },
    });
  });

  it('lists alternative names once each', () => {
    const tags = {
      name: 'A',
      alt_name: 'A;B; C',
      'old_name:en:1892-1954': 'D',
      short_name: 'B',
      'source:old_name': 'x',
    };
    expect(extractAlternativeNames(tags)).toEqual(['B', 'C', 'D']);
  });
});

describe('getPronounceableName', () => {
  it.each([
    [{ name: 'הרצל', 'name:en': 'Herzl' }, 'en', 'Herzl'],
    [{ name: 'הרצל', 'name:en': 'Herzl' }, 'ru', 'Herzl'],
    [{ name: 'הרצל' }, 'en', null],
    [{ name: 'הרצל', 'name:en': 'הרצל' }, 'en', null],
    [{ name: 'ბათუმი', 'name:en': 'Batumi' }, 'ru', 'Батуми'],
    [{ name: 'Уральская улица' }, 'en', 'Uralskaya ulitsa'],
    [{ name: 'Am Wall' }, 'ru', 'Am Wall'],
  ])('reads %j in %s as %s', (tags, language, expected) => {
    expect(getPronounceableName(extractNames(tags), language)).toBe(expected);
  });
});

describe('formatDisplayName', () => {
  it('isolates a right-to-left name from the text around it', () => {
    expect(formatDisplayName({ primary: 'Herzl 5', secondary: 'הרצל 5' })).toBe(
      'Herzl 5 (\u2068הרצל 5\u2069)',
    );
  });
});
