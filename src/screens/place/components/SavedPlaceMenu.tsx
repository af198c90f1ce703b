import {
  MAXIMUM_SAVED_LABEL_LENGTH,
  type SavedPlace,
} from '@okolo/map-core/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedPlaceActions } from '../../../api/savedPlaces';
import {
  Button,
  OptionSheet,
  Sheet,
  TextField,
  type SheetOption,
} from '../../../components/common';
import { useDisplayName, useSavedPlaceName } from '../../../components/place';
import { useAppNavigation } from '../../../navigation/types';

interface SavedPlaceMenuProps {
  savedPlace: SavedPlace;
  isVisible: boolean;
  onClose(): void;
  onChangeAddress(): void;
}

export function SavedPlaceMenu({
  savedPlace,
  isVisible,
  onClose,
  onChangeAddress,
}: SavedPlaceMenuProps): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useAppNavigation();
  const { savePlace, removeSavedPlace } = useSavedPlaceActions();
  const displayName = useSavedPlaceName()(savedPlace);
  const featureName = useDisplayName(savedPlace);
  /** Null while the rename sheet is closed. */
  const [label, setLabel] = useState<string | null>(null);

  function saveLabel(): void {
    savePlace(savedPlace.kind, savedPlace, label?.trim() || null);
    setLabel(null);
  }

  const { lat, lng } = savedPlace;
  const options: SheetOption[] = [
    {
      icon: 'navigate-outline',
      label: t('common:route'),
      onSelect: () =>
        navigation.navigate('RoutePlanner', {
          destination: { lat, lng, displayName },
        }),
    },
    savedPlace.kind === 'favorite'
      ? {
          icon: 'pencil-outline',
          label: t('saved.rename'),
          onSelect: () => setLabel(savedPlace.label ?? ''),
        }
      : {
          icon: 'location-outline',
          label: t('saved.change'),
          onSelect: onChangeAddress,
        },
    {
      icon: 'trash-outline',
      label: t('saved.remove'),
      isDestructive: true,
      onSelect: () => removeSavedPlace(savedPlace),
    },
  ];

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title={displayName.primary}
        options={options}
        onClose={onClose}
      />
      <Sheet
        isVisible={label !== null}
        title={t('saved.rename')}
        onClose={() => setLabel(null)}
        footer={<Button label={t('common:save')} onPress={saveLabel} />}
      >
        <TextField
          label={t('saved.label')}
          placeholder={featureName.primary}
          value={label ?? ''}
          onChangeText={setLabel}
          onSubmitEditing={saveLabel}
          maxLength={MAXIMUM_SAVED_LABEL_LENGTH}
          returnKeyType="done"
          autoFocus
        />
      </Sheet>
    </>
  );
}
