import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { IconButton } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, floatingShadow, radius, spacing } from '../../../styles';
import type { WaypointEditor } from '../hooks/usePlannerWaypoints';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { ModeSelector } from './ModeSelector';
import { WaypointRow } from './WaypointRow';

/** A longer list scrolls, so that some of the map stays visible. */
const MAX_LIST_HEIGHT_RATIO = 0.24;

export function WaypointCard({
  editor,
  plan,
}: {
  editor: WaypointEditor;
  plan: RoutePlan;
}): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <View style={styles.waypoints}>
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          onPress={navigation.goBack}
          style={styles.back}
        />
        <View style={styles.list}>
          <ReorderableList
            data={editor.waypoints}
            extraData={editor}
            keyExtractor={waypoint => waypoint.key}
            renderItem={({ item, index }) => (
              <WaypointRow waypoint={item} index={index} editor={editor} />
            )}
            onReorder={({ from, to }) => editor.moveWaypoint(from, to)}
            alwaysBounceVertical={false}
            style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}
          />
        </View>
        {editor.waypoints.length === 2 && (
          <IconButton
            icon="swap-vertical"
            label={t('waypoint.swap')}
            onPress={() => editor.moveWaypoint(0, 1)}
          />
        )}
      </View>
      <ModeSelector plan={plan} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  waypoints: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  back: { alignSelf: 'flex-start' },
  list: { flex: 1 },
}));
