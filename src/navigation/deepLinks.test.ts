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
])('resolves %s', (url, expected) => {
  expect(resolveDeepLink(url, screens)).toEqual(expected);
});
