import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePerson } from '../../../api/people';
import { useAccount } from '../../../auth/sessionStore';
import {
  AppText,
  Chip,
  ChipRow,
  Icon,
  Touchable,
} from '../../../components/common';
import { PersonAvatar } from '../../../components/social';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, floatingShadow, radius, spacing } from '../../../styles';
import { createLayoutHandler } from '../../../utils/createLayoutHandler';
import { MAP_LAYERS } from '../layers';
import { selectLayer, useMapStore } from '../mapStore';
import { MapNotices } from './MapNotices';

const SEARCH_BAR_HEIGHT = 52;

function SearchBar(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { username, displayName } = useAccount();
  const avatarUrl = usePerson(username).data?.avatarUrl ?? null;
  return (
    <View style={styles.searchBar}>
      <Touchable
        label={t('searchPlaceholder')}
        onPress={() =>
          navigation.navigate('Search', {
            center: useMapStore.getState().viewport?.center,
          })
        }
        style={styles.searchButton}
      >
        <Icon name="search-outline" size={22} />
        <AppText
          variant="bodyLarge"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {t('searchPlaceholder')}
        </AppText>
      </Touchable>
      <Touchable
        label={t('openProfile')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        style={styles.avatarButton}
      >
        <PersonAvatar person={{ displayName, avatarUrl }} size={36} />
      </Touchable>
    </View>
  );
}

function LayerChips(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const layerId = useMapStore(state => state.layerId);
  return (
    <ChipRow style={styles.layers}>
      {MAP_LAYERS.map(({ id, icon, selectedIcon }) => (
        <Chip
          key={id}
          label={t(`layers.${id}`)}
          icon={id === layerId ? selectedIcon : icon}
          isSelected={id === layerId}
          isFloating
          onPress={() => selectLayer(id)}
        />
      ))}
    </ChipRow>
  );
}

export function MapHeader(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View
        style={styles.passThrough}
        onLayout={createLayoutHandler(({ y, height }) =>
          useMapStore.setState({ headerHeight: y + height }),
        )}
      >
        <SearchBar />
        <LayerChips />
      </View>
      <MapNotices />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  searchBar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  searchButton: {
    flex: 1,
    minHeight: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1, fontSize: 16 },
  avatarButton: {
    width: SEARCH_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The row is only as wide as its chips, so that the map beside them can be dragged.
  layers: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
