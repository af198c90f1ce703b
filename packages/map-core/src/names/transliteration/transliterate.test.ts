import fc from 'fast-check';
import { expect, it } from 'vitest';

import { detectScript, transliterateText } from '..';

it.each([
  ['რუსთაველის გამზირი', 'Rustavelis Gamziri', 'Руставелис Гамзири'],
  ['ანგისას II ჩიხი', 'Angisas II Chikhi', 'Ангисас II Чихи'],
  ['ერეკლე 1-ლი', 'Erekle 1-li', 'Эрекле 1-ли'],
  ['Երևան', 'Yerevan', 'Ереван'],
  ['Աբովյան փողոց', 'Abovyan poghots', 'Абовян похоц'],
  ['Գյումրի', 'Gyumri', 'Гюмри'],
  ['Ոսկեվազ', 'Voskevaz', 'Воскеваз'],
  ['ԹԻՎ 63', 'TIV 63', 'ТИВ 63'],
  ['Θεσσαλονίκη', 'Thessaloniki', 'Тессалоники'],
  ['Ναύπλιο', 'Nafplio', 'Нафплио'],
  ['Λουτράκι', 'Loutraki', 'Лутраки'],
  ['Εύβοια', 'Evvoia', 'Эввия'],
  ['서울', 'Seoul', 'Соуль'],
  ['부산', 'Busan', 'Пусан'],
  ['종로', 'Jongno', 'Чонно'],
  ['신라', 'Silla', 'Силла'],
  ['독립문', 'Dongnimmun', 'Тонниммун'],
  ['설악', 'Seorak', 'Сорак'],
  ['대구', 'Daegu', 'Тэгу'],
])('writes %s as %s and %s', (text, latin, cyrillic) => {
  expect([
    transliterateText(text, 'Latn'),
    transliterateText(text, 'Cyrl'),
  ]).toEqual([latin, cyrillic]);
});

it.each([
  ['Нижний Новгород', 'RU', 'Nizhny Novgorod'],
  ['Екатеринбург', 'RU', 'Yekaterinburg'],
  ['Кривий Ріг', 'UA', 'Kryvyi Rih'],
  ['Знам’янка', 'UA', 'Znamianka'],
  ['Київ', null, 'Kyiv'],
  ['Гродна', 'BY', 'Hrodna'],
  ['Велико Търново', 'BG', 'Veliko Tarnovo'],
  ['София', 'BG', 'Sofia'],
  ['Чачак', 'RS', 'Čačak'],
  ['Скопје', 'MK', 'Skopje'],
  ['Улаанбаатар', 'MN', 'Ulaanbaatar'],
  ['Қарағанды', 'KZ', 'Qaraghandy'],
])('romanises %s in %s as %s', (text, countryCode, expected) => {
  expect(transliterateText(text, 'Latn', countryCode)).toBe(expected);
});

it.each(['Café', '서울 驛', 'ร้าน Кафе', 'ь'])('returns null for %s', text => {
  expect(transliterateText(text, 'Latn')).toBeNull();
});

it('romanises every modern letter of the supported scripts', () => {
  const ranges = [
    [0x10d0, 0x10f0],
    [0x0561, 0x0587],
    [0x03ac, 0x03ce],
    [0x0430, 0x0449],
    [0xac00, 0xd7a3],
  ];
  const letter = fc.oneof(
    ...ranges.map(([min, max]) =>
      fc.integer({ min, max }).map(code => String.fromCharCode(code)),
    ),
  );
  fc.assert(
    fc.property(fc.string({ unit: letter, minLength: 1 }), text => {
      expect(transliterateText(text, 'Latn')).toMatch(/^[A-Za-z]+$/);
      expect(detectScript(transliterateText(text, 'Cyrl') ?? text)).toBe(
        'Cyrl',
      );
      expect(transliterateText(text, 'Cyrl') ?? text).not.toMatch(/[a-z]/i);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
