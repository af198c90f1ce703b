import type { Category } from '@okolo/map-core/categories';
import {
  getDisplayName,
  type DisplayName,
  type NamedFeature,
} from '@okolo/map-core/names';
import { getCategoryLabel, type SavedPlace } from '@okolo/map-core/places';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage, useNameLanguage } from '../../config/settings';

export interface LabelledFeature extends NamedFeature {
  category?: Category | null;
}

/** Names a feature in the name language. An unnamed one gets its category in the interface language. */
export function useGetDisplayName(): (feature: LabelledFeature) => DisplayName {
  const { t } = useTranslation('place');
  const nameLanguage = useNameLanguage();
  const language = useLanguage();
  return useCallback(
    feature =>
      getDisplayName(feature, nameLanguage) ?? {
        primary: feature.category
          ? getCategoryLabel(feature.category, language)
          : t('unnamedPoint'),
        secondary: null,
      },
    [nameLanguage, language, t],
  );
}

export function useDisplayName(feature: LabelledFeature): DisplayName {
  return useGetDisplayName()(feature);
}

/** Home, Work or the user's own label leads, with the feature's name beside it. */
export function useSavedPlaceName(): (savedPlace: SavedPlace) => DisplayName {
  const { t } = useTranslation('place');
  const getFeatureName = useGetDisplayName();
  return useCallback(
    savedPlace => {
      const name = getFeatureName(savedPlace);
      const label =
        savedPlace.kind === 'favorite'
          ? savedPlace.label
          : t(`saved.${savedPlace.kind}`);
      return label === null
        ? name
        : { primary: label, secondary: name.primary };
    },
    [getFeatureName, t],
  );
}
