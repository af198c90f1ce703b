import { listKnownNames } from './knownNames';
import { filterLanguageOptions, listLanguageOptions } from './languages';
import { findLocalLanguage } from './localLanguage';

test('lists the preferred languages first', () => {
  const options = listLanguageOptions('ru', ['ru', 'ka']);
  expect(options.slice(0, 3).map(option => option.label)).toEqual([
    'Русский',
    'Грузинский',
    'Абхазский',
  ]);
});

test.each(['нем', ' Deut', 'GERMAN'])('finds German by "%s"', query => {
  expect(
    filterLanguageOptions(listLanguageOptions('ru', []), query).map(
      option => option.tag,
    ),
  ).toEqual(['de']);
});

test.each([
  ['IL', { nameLocal: 'سوق', names: {} }, 'ar'],
  ['AM', { nameLocal: 'Coffee House', names: {} }, 'hy'],
  ['CH', { nameLocal: 'Genève', names: { fr: 'Genève', de: 'Genf' } }, 'fr'],
  [null, { nameLocal: 'Platform', names: {} }, null],
])('in %s the language of %j is %s', (countryCode, feature, expected) => {
  expect(findLocalLanguage(countryCode, [null, feature])).toBe(expected);
});

test('lists each known name once, from the local one', () => {
  const place = {
    nameLocal: '東京',
    names: {
      de: 'Tokio',
      en: 'Tokyo',
      fr: 'Tokyo',
      ja: '東京',
      'ja-Latn': 'Tōkyō',
    },
    alternativeNames: ['江戸'],
  };
  expect(listKnownNames(place, 'de', 'en')).toEqual([
    { name: '東京', label: 'Local name' },
    { name: 'Tokio', label: 'German' },
    { name: 'Tokyo', label: 'English' },
    { name: '江戸', label: 'Also known as' },
    { name: 'Tōkyō', label: 'Japanese, Latin letters' },
  ]);
});
