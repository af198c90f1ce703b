import { describe, expect, it } from 'vitest';

import {
  getAddressDisplayName,
  getCuisineLabel,
  listAmenities,
  listPlaceContacts,
} from '.';

describe('getAddressDisplayName', () => {
  const createAddress = (nameLocal, names = {}, locality = null) => ({
    street: { nameLocal, names },
    houseNumber: '3',
    postcode: null,
    locality,
  });
  const saryan = createAddress(
    'Սարյանի փողոց',
    { en: 'Saryan Street', ru: 'улица Сарьяна' },
    { nameLocal: 'Երևան', names: { en: 'Yerevan' } },
  );

  it.each([
    [saryan, 'AM', 'en', '3 Saryan Street, Yerevan', 'Սարյանի փողոց 3, Երևան'],
    [saryan, 'AM', 'ru', 'улица Сарьяна, 3, Yerevan', 'Սարյանի փողոց 3, Երևան'],
    [saryan, 'AM', 'hy', 'Սարյանի փողոց 3, Երևան', null],
    [createAddress('ზღვის ქუჩა'), 'GE', 'ru', 'Згвис Куча, 3', 'ზღვის ქუჩა 3'],
    [createAddress('Am Wall'), 'DE', 'en', 'Am Wall 3', null],
    [createAddress('Rue Grimaldi'), 'MC', 'ru', '3 Rue Grimaldi', null],
    [createAddress('הרצל', { en: 'Herzl' }), 'IL', 'en', '3 Herzl', 'הרצל 3'],
    [
      createAddress(
        'הרצל',
        {},
        { nameLocal: 'נתניה', names: { en: 'Netanya' } },
      ),
      'IL',
      'en',
      '\u2068הרצל 3\u2069, Netanya',
      null,
    ],
  ])(
    'formats case %# for its reader',
    (address, countryCode, language, primary, secondary) => {
      expect(getAddressDisplayName(address, countryCode, language)).toEqual({
        primary,
        secondary,
      });
    },
  );

  it('returns null for a house number alone', () => {
    expect(
      getAddressDisplayName(
        { street: null, houseNumber: '3', postcode: null, locality: null },
        'DE',
        'en',
      ),
    ).toBeNull();
  });
});

describe('listPlaceContacts', () => {
  it.each([
    [
      { phone: '+49 (0)421 12-34; 0421/5678 ext. 9' },
      ['tel:+494211234', 'tel:04215678'],
    ],
    [
      { website: 'www.museum.example/visit/' },
      ['https://www.museum.example/visit/'],
    ],
    // eslint-disable-next-line no-script-url
    [{ website: 'javascript:alert(1.5)' }, []],
    [{ website: 'intent://scan.example/#Intent' }, []],
    [{ email: 'info@museum.example;none' }, ['mailto:info@museum.example']],
    [
      {
        facts: {
          'contact:instagram': '@old.mill',
          'contact:whatsapp': '+995 555 01',
        },
      },
      ['https://instagram.com/old.mill', 'https://wa.me/99555501'],
    ],
    [
      { facts: { wikipedia: 'de:Bremer Roland' } },
      ['https://de.wikipedia.org/wiki/Bremer_Roland'],
    ],
  ])('links %j', (place, expectedUrls) => {
    const contacts = listPlaceContacts({
      phone: null,
      website: null,
      email: null,
      facts: {},
      ...place,
    });
    expect(contacts.map(contact => contact.url)).toEqual(expectedUrls);
  });
});

it('lists only the amenities that a place has', () => {
  expect(
    listAmenities({
      facts: { wheelchair: 'limited', takeaway: 'no', internet_access: 'wlan' },
    }),
  ).toEqual(['wheelchairLimited', 'wifi']);
});

it('translates a known cuisine and tidies an unknown one', () => {
  expect([
    getCuisineLabel('Georgian', 'ru'),
    getCuisineLabel('tarte_flambee', 'ru'),
  ]).toEqual(['Грузинская', 'Tarte flambee']);
});
