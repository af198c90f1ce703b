import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  IconTile,
  Skeleton,
} from '../../../components/common';
import { spacing } from '../../../styles';
import type { WaypointEditor } from '../hooks/usePlannerWaypoints';
import {
  usePlanningProblem,
  type PlanningProblem,
} from '../hooks/usePlanningProblem';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { RouteActions } from './RouteActions';
import { RouteOverview } from './RouteOverview';

function ProblemView({
  icon,
  accent,
  title,
  message,
  action,
}: PlanningProblem): ReactElement {
  return (
    <>
      <View role="alert" style={styles.problem}>
        <IconTile name={icon} accent={accent} size={48} />
        <View style={styles.problemText}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </View>
      </View>
      <Button {...action} />
    </>
  );
}

function LoadingView({ isLocating }: { isLocating: boolean }): ReactElement {
  const { t } = useTranslation('route');
  return (
    <View
      role="progressbar"
      aria-label={t('planner.finding')}
      style={styles.loading}
    >
      <Skeleton width="62%" height={30} />
      {isLocating ? (
        <AppText color="onSurfaceVariant">{t('planner.locating')}</AppText>
      ) : (
        <Skeleton width="45%" height={18} />
      )}
    </View>
  );
}

export function PlannerPanel({
  editor,
  plan,
}: {
  editor: WaypointEditor;
  plan: RoutePlan;
}): ReactElement {
  const problem = usePlanningProblem(editor, plan);
  if (problem) {
    return <ProblemView {...problem} />;
  }
  return (
    <>
      {plan.routes.length > 0 ? (
        <RouteOverview plan={plan} />
      ) : (
        <LoadingView
          isLocating={editor.waypoints.some(({ endpoint }) => !endpoint)}
        />
      )}
      <RouteActions editor={editor} plan={plan} />
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  problemText: { flex: 1, gap: 2 },
  loading: { minHeight: 62, justifyContent: 'center', gap: spacing.sm },
});
