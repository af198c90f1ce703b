import { expect, test } from 'vitest';
import { CATEGORIES, findCategory, isCategory } from '.';

test.each([
  [{ amenity: 'cafe' }, 'cafe'],
  [{ healthcare: 'pharmacy' }, 'pharmacy'],
  [{ amenity: 'fuel', shop: 'convenience' }, 'fuel'],
  [{ tourism: 'hotel', amenity: 'restaurant' }, 'hotel'],
  [{ tourism: 'attraction', natural: 'beach' }, 'beach'],
  [{ railway: 'station', station: 'subway' }, 'metro_station'],
  [{ amenity: 'bar; restaurant' }, 'bar'],
  [{ shop: 'fireworks' }, 'shop'],
  [{ historic: 'yes', amenity: 'library' }, 'library'],
  [{ shop: 'vacant' }, null],
  [{ highway: 'constructor' }, null],
  [{ building: 'yes' }, null],
])('%j has the category %s', (tags, expectedCategory) => {
  expect(findCategory(tags)).toBe(expectedCategory);
});

test('assigns each tag to one category', () => {
  const tags = Object.values(CATEGORIES).flatMap(category => category.tags);
  expect(tags.filter((tag, index) => tags.indexOf(tag) !== index)).toEqual([]);
});

test('does not take an inherited property for a category', () => {
  expect(isCategory('toString')).toBe(false);
});
