import type { OsmTags } from '../osm';
import { CATEGORIES, CATEGORY_IDS, type Category } from './categories';
import type { CategoryGroup } from './defineCategory';

/** Values that state the absence of a feature. */
const NEGATIVE_VALUES = new Set(['no', 'none', 'vacant', 'disused', 'closed']);

/** By tag key and value: an index into CATEGORY_IDS. */
const categoryIndexes = new Map<string, Map<string, number>>();
CATEGORY_IDS.forEach((category, index) => {
  for (const tag of CATEGORIES[category].tags) {
    const [key, value] = tag.split('=');
    const indexesByValue =
      categoryIndexes.get(key) ?? new Map<string, number>();
    categoryIndexes.set(key, indexesByValue.set(value, index));
  }
});

export function findCategory(tags: OsmTags): Category | null {
  let exactIndex = Infinity;
  let wildcardIndex = Infinity;
  for (const key in tags) {
    const indexesByValue = categoryIndexes.get(key);
    if (!indexesByValue) {
      continue;
    }
    const value = (tags[key] ?? '').split(';')[0].trim();
    if (!NEGATIVE_VALUES.has(value)) {
      exactIndex = Math.min(exactIndex, indexesByValue.get(value) ?? Infinity);
      wildcardIndex = Math.min(
        wildcardIndex,
        indexesByValue.get('*') ?? Infinity,
      );
    }
  }
  return CATEGORY_IDS[exactIndex] ?? CATEGORY_IDS[wildcardIndex] ?? null;
}

export function isCategory(value: string): value is Category {
  return Object.prototype.hasOwnProperty.call(CATEGORIES, value);
}

export function listCategoriesInGroup(group: CategoryGroup): Category[] {
  return CATEGORY_IDS.filter(category => CATEGORIES[category].group === group);
}
