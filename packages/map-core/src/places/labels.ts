import { isCategory, type Category, type CategoryGroup } from '../categories';
import { getDisplayName, type DisplayName, type NamedFeature } from '../names';
import { CATEGORY_LABELS, GROUP_LABELS, type Label } from './categoryLabels';
import { CUISINE_LABELS } from './cuisineLabels';

// These labels are here, not in the app's translation files, because the server and search need them too.

function selectLabel([english, russian]: Label, language: string): string {
  return /^ru\b/i.test(language.replace('_', '-')) ? russian : english;
}

/** In Russian or otherwise English. A category that a newer server has added reads as `other`. */
export function getCategoryLabel(category: Category, language: string): string {
  return selectLabel(
    CATEGORY_LABELS[isCategory(category) ? category : 'other'],
    language,
  );
}

export function getGroupLabel(group: CategoryGroup, language: string): string {
  return selectLabel(GROUP_LABELS[group], language);
}

/** A value without a translation is shown as the mapper wrote it, with spaces for underscores. */
export function getCuisineLabel(cuisine: string, language: string): string {
  const label = CUISINE_LABELS.get(cuisine.toLowerCase());
  return label
    ? selectLabel(label, language)
    : cuisine.charAt(0).toUpperCase() + cuisine.slice(1).replace(/_/g, ' ');
}

/** `getDisplayName`, with the category in `interfaceLanguage` for an unnamed place. */
export function getPlaceDisplayName(
  place: NamedFeature & { category: Category },
  nameLanguage: string,
  interfaceLanguage: string = nameLanguage,
): DisplayName {
  return (
    getDisplayName(place, nameLanguage) ?? {
      primary: getCategoryLabel(place.category, interfaceLanguage),
      secondary: null,
    }
  );
}
