import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
  type AccentName,
} from '../../styles';
import {
  AppText,
  Icon,
  IconButton,
  IconTile,
  Touchable,
  type IconName,
} from '../common';

export interface SortableContent {
  icon: IconName;
  accent: AccentName;
  title: string;
  summary: string;
}

interface SortableCardProps extends SortableContent {
  onEdit(): void;
  onOpenMenu(): void;
}

export function SortableCard({
  icon,
  accent,
  title,
  summary,
  onEdit,
  onOpenMenu,
}: SortableCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.card}>
      {/* A screen reader cannot drag. It moves the item through the menu. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={22} color="onSurfaceVariant" />
      </Pressable>
      <Touchable
        label={`${t('edit')}: ${title}`}
        onPress={onEdit}
        onLongPress={startDrag}
        style={styles.content}
      >
        <IconTile name={icon} accent={accent} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {summary}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color="onSurfaceVariant"
        label={`${t('more')}: ${title}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  handle: {
    width: MINIMUM_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  text: { flex: 1 },
}));
