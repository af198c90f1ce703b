import type { PlaceDetail } from '@okolo/map-core/places';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Touchable } from '../../../components/common';
import { getCategoryMarker, ThemedMap } from '../../../components/map';
import {
  NameText,
  SaveButton,
  useDisplayName,
} from '../../../components/place';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, radius, spacing } from '../../../styles';
import { useShowOnMap } from '../../map/useShowOnMap';
import { useSharePlace } from '../hooks/useSharePlace';

const MAP_HEIGHT = 190;
const MAP_ZOOM = 15.5;
const BAR_HEIGHT = 56;
/** The scroll offset at which the sheet reaches the bar. */
const COLLAPSE_OFFSET = MAP_HEIGHT - BAR_HEIGHT;

/** A map of the place under a scrolling sheet, with a bar that turns solid as the map leaves. */
export function PlaceLayout({
  place,
  children,
}: {
  place: PlaceDetail;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const sharePlace = useSharePlace(place);
  const name = useDisplayName(place);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const { id, lat, lng, category } = place;
  const pins = useMemo(
    () => [{ id, location: { lat, lng }, ...getCategoryMarker(category) }],
    [id, lat, lng, category],
  );
  const buttonVariant = isCollapsed ? 'plain' : 'floating';

  return (
    <View style={styles.screen}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event =>
          setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <Touchable
          label={t('showOnMap')}
          onPress={() =>
            showOnMap({ kind: 'place', placeId: id, location: { lat, lng } })
          }
          style={{ height: insets.top + MAP_HEIGHT + radius.sheet }}
        >
          <ThemedMap
            isInteractive={false}
            initialCamera={{ center: { lat, lng }, zoom: MAP_ZOOM }}
            padding={{ top: insets.top, bottom: radius.sheet }}
            pins={pins}
            selectedPinId={id}
          />
        </Touchable>
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </View>
      </ScrollView>
      <View
        style={[
          styles.bar,
          isCollapsed && styles.solidBar,
          { height: insets.top + BAR_HEIGHT, paddingTop: insets.top },
        ]}
      >
        <IconButton
          icon="chevron-back"
          variant={buttonVariant}
          label={t('common:back')}
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          {isCollapsed && (
            <NameText variant="heading" numberOfLines={1}>
              {name.primary}
            </NameText>
          )}
        </View>
        <SaveButton
          variant={buttonVariant}
          target={{ ...place, placeId: id }}
        />
        <IconButton
          icon="share-outline"
          variant={buttonVariant}
          label={t('common:share')}
          onPress={sharePlace}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  sheet: {
    marginTop: -radius.sheet,
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  solidBar: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  title: { flex: 1 },
}));
