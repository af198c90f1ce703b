import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import {
  AppText,
  Icon,
  IconButton,
  Touchable,
} from '../../../components/common';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../../styles';
import type { WaypointEditor } from '../hooks/usePlannerWaypoints';
import {
  getWaypointKind,
  getWaypointLabel,
  getWaypointName,
  type PlannerWaypoint,
} from '../plannerWaypoints';

interface WaypointRowProps {
  waypoint: PlannerWaypoint;
  index: number;
  editor: WaypointEditor;
}

function WaypointMarker({
  waypoint,
  index,
  editor,
}: WaypointRowProps): ReactElement {
  const styles = useStyles();
  switch (getWaypointKind(index, editor.waypoints.length)) {
    case 'origin':
      return (
        <Icon
          name={waypoint.isMyLocation ? 'radio-button-on' : 'radio-button-off'}
          color="routeLine"
        />
      );
    case 'destination':
      return <Icon name="location" color="primary" />;
    case 'stop':
      return (
        <View style={styles.stopMarker}>
          <AppText
            variant="label"
            color="onInverseSurface"
            maxFontSizeMultiplier={1.2}
          >
            {index}
          </AppText>
        </View>
      );
  }
}

export function WaypointRow(props: WaypointRowProps): ReactElement {
  const { waypoint, index, editor } = props;
  const { t } = useTranslation('route');
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const waypointCount = editor.waypoints.length;
  const chosenName = getWaypointName(t, waypoint);
  const name =
    chosenName ??
    t(index === 0 ? 'waypoint.chooseOrigin' : 'waypoint.chooseDestination');
  const isLast = index === waypointCount - 1;
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('waypoint.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('waypoint.moveDown') }]),
  ];

  function moveByAction({ nativeEvent }: AccessibilityActionEvent): void {
    editor.moveWaypoint(
      index,
      nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1,
    );
  }

  return (
    <View style={[styles.row, !isLast && styles.divider]}>
      <Touchable
        label={`${getWaypointLabel(t, index, waypointCount)}: ${name}`}
        onPress={() => editor.chooseWaypoint(index)}
        style={styles.field}
      >
        <WaypointMarker {...props} />
        <AppText
          variant={isLast && chosenName ? 'bodyStrong' : 'body'}
          color={chosenName ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
      </Touchable>
      {waypointCount > 2 && (
        <>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('waypoint.remove', { name })}
            onPress={() => editor.removeWaypoint(index)}
          />
          <Touchable
            label={t('waypoint.reorder', { name })}
            onPressIn={startDrag}
            accessibilityActions={moveActions}
            onAccessibilityAction={moveByAction}
            style={styles.handle}
          >
            <Icon name="reorder-two" size={24} color="onSurfaceVariant" />
          </Touchable>
        </>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  field: {
    flex: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
  stopMarker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.inverseSurface,
  },
  handle: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
