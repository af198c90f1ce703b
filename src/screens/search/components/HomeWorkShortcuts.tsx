import type { SavedPlace } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSavedPlaceActions, useSavedPlaces } from '../../../api/savedPlaces';
import { AppText, Icon, Touchable } from '../../../components/common';
import { NameText, useGetDisplayName } from '../../../components/place';
import { defineStyles, radius, spacing } from '../../../styles';
import { useLocationPicker } from '../useLocationPicker';
import { SAVED_PLACE_ICONS } from './SavedPlaceRow';

const SHORTCUT_KINDS = ['home', 'work'] as const;

/** A shortcut that is not set yet asks for its location. */
export function HomeWorkShortcuts({
  onSelect,
}: {
  onSelect(savedPlace: SavedPlace): void;
}): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const savedPlaces = useSavedPlaces().data;
  const { savePlace } = useSavedPlaceActions();
  const getDisplayName = useGetDisplayName();
  const pickLocation = useLocationPicker();

  async function addShortcut(
    kind: (typeof SHORTCUT_KINDS)[number],
  ): Promise<void> {
    const location = await pickLocation({ title: t(`saved.pick.${kind}`) });
    if (location) {
      savePlace(kind, location);
    }
  }

  return (
    <View style={styles.row}>
      {SHORTCUT_KINDS.map(kind => {
        const savedPlace = savedPlaces?.find(item => item.kind === kind);
        const detail = savedPlace
          ? getDisplayName(savedPlace).primary
          : t('saved.add');
        return (
          <Touchable
            key={kind}
            label={`${t(`saved.${kind}`)}, ${detail}`}
            onPress={() =>
              savedPlace ? onSelect(savedPlace) : addShortcut(kind)
            }
            style={styles.shortcut}
          >
            <Icon
              name={SAVED_PLACE_ICONS[kind]}
              color={savedPlace ? 'primary' : 'onSurfaceVariant'}
            />
            <View style={styles.text}>
              <AppText variant="bodyStrong" numberOfLines={1}>
                {t(`saved.${kind}`)}
              </AppText>
              <NameText
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
              >
                {detail}
              </NameText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
