import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBadge } from '../../components/common/OfflineBadge';
import type { ScreenProps } from '../../navigation/types';
import { BottomPanel } from './components/BottomPanel';
import { PlannerMap } from './components/PlannerMap';
import { PlannerPanel } from './components/PlannerPanel';
import { TopOverlay } from './components/TopOverlay';
import { VoiceMissingBanner } from './components/VoiceMissingBanner';
import { WaypointCard } from './components/WaypointCard';
import { useMeasuredHeight } from './hooks/useMeasuredHeight';
import { usePlannerWaypoints } from './hooks/usePlannerWaypoints';
import { useRoutePlan } from './hooks/useRoutePlan';
import { parsePlannerParams, type RoutePlannerParams } from './plannerParams';

function RoutePlanner({
  params,
}: {
  params: RoutePlannerParams;
}): ReactElement {
  const editor = usePlannerWaypoints(params);
  const plan = useRoutePlan(editor.waypoints, params.mode);
  const [topHeight, onTopLayout] = useMeasuredHeight(200);
  const [bottomHeight, onBottomLayout] = useMeasuredHeight(220);

  return (
    <View style={styles.screen}>
      <PlannerMap
        waypoints={editor.waypoints}
        plan={plan}
        topInset={topHeight}
        bottomInset={bottomHeight}
      />
      <TopOverlay onLayout={onTopLayout}>
        <WaypointCard editor={editor} plan={plan} />
        {plan.isOffline && <OfflineBadge />}
        <VoiceMissingBanner />
      </TopOverlay>
      <BottomPanel onLayout={onBottomLayout}>
        <PlannerPanel editor={editor} plan={plan} />
      </BottomPanel>
    </View>
  );
}

export function RoutePlannerScreen({
  route,
}: ScreenProps<'RoutePlanner'>): ReactElement {
  const params = parsePlannerParams(route.params);
  // A link that arrives while the planner is open changes the params, and starts a new plan.
  return <RoutePlanner key={JSON.stringify(params)} params={params} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
