import { getSavedPlaceId } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSavedPlaceActions,
  useSavedPlaces,
  type SaveTarget,
} from '../../api/savedPlaces';
import { IconButton, showToast, type IconButtonProps } from '../common';

interface SaveButtonProps {
  target: SaveTarget;
  variant?: IconButtonProps['variant'];
}

/** Toggles a place or a point among the favorites. */
export function SaveButton({
  target,
  variant = 'square',
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation('place');
  const { savePlace, removeSavedPlace } = useSavedPlaceActions();
  const id = getSavedPlaceId({ ...target, kind: 'favorite' });
  const savedPlace = useSavedPlaces().data?.find(
    candidate => candidate.id === id,
  );

  function saveTarget(): void {
    savePlace('favorite', target);
    showToast(t('saved.added'));
  }

  return savedPlace ? (
    <IconButton
      icon="bookmark"
      color="primary"
      variant={variant}
      label={t('saved.remove')}
      onPress={() => removeSavedPlace(savedPlace)}
    />
  ) : (
    <IconButton
      icon="bookmark-outline"
      variant={variant}
      label={t('saved.add')}
      onPress={saveTarget}
    />
  );
}
