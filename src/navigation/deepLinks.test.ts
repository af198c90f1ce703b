import { resolveDeepLink } from './deepLinks';

const component = () => null;
const screens = {
  Place: { component, path: 'p/:placeId' },
  Person: { component, path: 'people/:username' },
  Settings: { component },
};

it.each([
  ['okolo://p/42', { name: 'Place', params: { placeId: '42' } }],
  ['https://okolo.example/p/42', { name: 'Place', params: { placeId: '42' } }],
  [
    'https://okolo.example/@ana-kite',
    { name: 'Person', params: { username: 'ana-kite' } },
  ],
  ['okolo://Settings', undefined],
  ['okolo://', undefined],
  ['okolo://p/%E0%A4%A', undefined],
  ['okolo://%', undefined],
  [
    'okolo://p/42?ref=%',
    { name: 'Place', params: { placeId: '42', ref: '%' } },
  ],
  [
    'https://okolo.example/p/42#hours',
    { name: 'Place', params: { placeId: '42' } },
  ],
])('resolves %s', (url, expected) => {
  expect(resolveDeepLink(url, screens)).toEqual(expected);
});
