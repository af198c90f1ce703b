import { applySavedPlaceChange } from './savedPlaceChanges';

const home = { id: 'home', kind: 'home' };
const work = { id: 'work', kind: 'work' };
const beach = { id: 'beach', kind: 'favorite' };
const cafe = { id: 'cafe', kind: 'favorite' };

test('puts a new favorite after Home and before older favorites', () => {
  expect(
    applySavedPlaceChange([home, beach], { action: 'save', savedPlace: cafe }),
  ).toEqual([home, cafe, beach]);
});

test('puts Work after Home', () => {
  expect(
    applySavedPlaceChange([home, beach], { action: 'save', savedPlace: work }),
  ).toEqual([home, work, beach]);
});

test('keeps the position of a renamed favorite', () => {
  const renamed = { ...beach, label: 'Swim' };
  expect(
    applySavedPlaceChange([cafe, beach], {
      action: 'save',
      savedPlace: renamed,
    }),
  ).toEqual([cafe, renamed]);
});

test('removes a saved place', () => {
  expect(
    applySavedPlaceChange([home, beach], {
      action: 'remove',
      savedPlace: home,
    }),
  ).toEqual([beach]);
});
