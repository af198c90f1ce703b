import { formatWebUrl } from '@okolo/map-core/pages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { PageBlock } from '../../../api/pages';
import {
  AppText,
  Icon,
  IconButton,
  IconTile,
  Touchable,
} from '../../../components/common';
import { BLOCK_ICONS } from '../../../components/page';
import { i18n } from '../../../i18n';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../../styles';

export function getBlockTitle(block: PageBlock): string {
  return block.title || i18n.t(`people:blocks.${block.kind}.name`);
}

function getBlockSummary(block: PageBlock): string {
  switch (block.kind) {
    case 'text':
      return block.text;
    case 'gallery':
      return i18n.t('people:builder.photoCount', { count: block.media.length });
    case 'services':
      return block.services.map(service => service.title).join(', ');
    case 'contacts':
      return block.contacts
        .map(contact => i18n.t(`people:contacts.kinds.${contact.kind}`))
        .join(', ');
    case 'links':
      return block.links
        .map(link => link.title || formatWebUrl(link.url))
        .join(', ');
  }
}

interface BlockCardProps {
  block: PageBlock;
  onEdit(): void;
  onOpenMenu(): void;
}

export function BlockCard({
  block,
  onEdit,
  onOpenMenu,
}: BlockCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const { icon, accent } = BLOCK_ICONS[block.kind];
  const title = getBlockTitle(block);
  return (
    <View style={styles.card}>
      {/* A screen reader cannot drag. It moves the block through the menu. */}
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
            {getBlockSummary(block)}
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
