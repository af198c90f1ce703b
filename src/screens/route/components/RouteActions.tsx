import { MAXIMUM_WAYPOINT_COUNT } from '@okolo/map-core/routing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipRow } from '../../../components/common';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import type { WaypointEditor } from '../hooks/usePlannerWaypoints';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { useStartTrip } from '../hooks/useStartTrip';
import { getDownloadName } from '../plannerWaypoints';
import { AvoidSheet } from './AvoidSheet';
import { StepsSheet } from './StepsSheet';

/** Stays mounted while a route loads, so that the Avoid sheet stays open across its changes. */
export function RouteActions({
  editor,
  plan,
}: {
  editor: WaypointEditor;
  plan: RoutePlan;
}): ReactElement {
  const { t } = useTranslation('route');
  const navigation = useAppNavigation();
  const startTrip = useStartTrip();
  const avoidCount = useRoutePreferencesStore(({ avoid }) => avoid.length);
  const [openSheet, setOpenSheet] = useState<'avoid' | 'steps' | null>(null);
  const { waypoints } = editor;
  const selected = plan.routes.at(plan.selectedIndex);

  return (
    <View style={styles.actions}>
      <ChipRow style={styles.chips}>
        {waypoints.length < MAXIMUM_WAYPOINT_COUNT && (
          <Chip icon="add" label={t('waypoint.add')} onPress={editor.addStop} />
        )}
        <Chip
          icon="options-outline"
          label={
            avoidCount > 0
              ? t('avoid.withCount', { total: avoidCount })
              : t('avoid.title')
          }
          onPress={() => setOpenSheet('avoid')}
        />
        {selected && !plan.isOffline && (
          <Chip
            icon="download-outline"
            label={t('planner.download')}
            onPress={() =>
              navigation.navigate('OfflineAreaPicker', {
                route: {
                  points: selected.points,
                  name: getDownloadName(t, waypoints),
                },
              })
            }
          />
        )}
      </ChipRow>
      <View style={styles.buttons}>
        <Button
          label={t('planner.start')}
          icon="navigate"
          isDisabled={!selected}
          onPress={() =>
            selected && startTrip(selected.route, plan.mode, waypoints)
          }
          style={styles.start}
        />
        <Button
          label={t('planner.steps')}
          icon="list"
          variant="secondary"
          isDisabled={!selected}
          onPress={() => setOpenSheet('steps')}
        />
      </View>
      <AvoidSheet
        isVisible={openSheet === 'avoid'}
        onClose={() => setOpenSheet(null)}
      />
      <StepsSheet
        isVisible={openSheet === 'steps'}
        steps={selected?.route.steps ?? []}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: -spacing.sm },
  chips: { marginHorizontal: -spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  start: { flex: 1 },
});
