import {
  CATEGORY_GROUPS,
  isCategory,
  listCategoriesInGroup,
  type Category,
  type CategoryGroup,
} from '../categories';

export type PlaceFilter = Category | CategoryGroup;

export function isPlaceFilter(value: string): value is PlaceFilter {
  return isCategory(value) || CATEGORY_GROUPS.some(group => group === value);
}

export function listFilterCategories(filter: PlaceFilter): Category[] {
  return isCategory(filter) ? [filter] : listCategoriesInGroup(filter);
}
