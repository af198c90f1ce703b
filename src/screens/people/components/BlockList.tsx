import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import {
  useDeleteBlock,
  useReorderBlocks,
  type PageBlock,
  type PageOwner,
} from '../../../api/pages';
import {
  AppText,
  confirmAction,
  EmptyState,
  OptionSheet,
  type SheetOption,
} from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { BlockCard, getBlockTitle } from './BlockCard';

const DRAG_THRESHOLD_POINTS = 4;

interface BlockListProps {
  owner: PageOwner;
  savedBlocks: PageBlock[];
  header: ReactElement | null;
}

export function BlockList({
  owner,
  savedBlocks,
  header,
}: BlockListProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const { mutate: reorderBlocks } = useReorderBlocks(owner);
  const { mutate: deleteBlock } = useDeleteBlock(owner);
  // The list needs the new order in the render that follows a drop, which is before the cache can supply it.
  const [pendingBlocks, setPendingBlocks] = useState<PageBlock[] | null>(null);
  const [menu, setMenu] = useState({ index: 0, isVisible: false });
  // Only vertical movement drags, which leaves the back swipe to the navigator.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([
      -DRAG_THRESHOLD_POINTS,
      DRAG_THRESHOLD_POINTS,
    ]),
  );
  const blocks = pendingBlocks ?? savedBlocks;
  const menuBlock: PageBlock | undefined = blocks[menu.index];

  function moveBlock(fromIndex: number, toIndex: number): void {
    const reorderedBlocks = reorderItems(blocks, fromIndex, toIndex);
    setPendingBlocks(reorderedBlocks);
    reorderBlocks(
      reorderedBlocks.map(block => block.id),
      { onSettled: () => setPendingBlocks(null) },
    );
    AccessibilityInfo.announceForAccessibility(
      t('builder.moved', { position: toIndex + 1, total: blocks.length }),
    );
  }

  function editBlock(block: PageBlock): void {
    navigation.navigate('BlockEditor', { owner, kind: block.kind, block });
  }

  async function confirmDeletion(block: PageBlock): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('builder.deleteTitle', { title: getBlockTitle(block) }),
      message: t('builder.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteBlock(block.id);
    }
  }

  function listMenuOptions(block: PageBlock, index: number): SheetOption[] {
    const options: (SheetOption | false)[] = [
      {
        label: t('common:edit'),
        icon: 'create-outline',
        onSelect: () => editBlock(block),
      },
      index > 0 && {
        label: t('builder.moveUp'),
        icon: 'arrow-up',
        onSelect: () => moveBlock(index, index - 1),
      },
      index < blocks.length - 1 && {
        label: t('builder.moveDown'),
        icon: 'arrow-down',
        onSelect: () => moveBlock(index, index + 1),
      },
      {
        label: t('common:delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => confirmDeletion(block),
      },
    ];
    return options.filter(option => option !== false);
  }

  return (
    <View style={styles.list}>
      <ReorderableList
        data={blocks}
        keyExtractor={block => block.id}
        renderItem={({ item, index }) => (
          <BlockCard
            block={item}
            onEdit={() => editBlock(item)}
            onOpenMenu={() => setMenu({ index, isVisible: true })}
          />
        )}
        onReorder={({ from, to }) => moveBlock(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="grid-outline"
            title={t('builder.empty')}
            message={t('builder.emptyMessage')}
          />
        }
        ListFooterComponent={
          blocks.length > 1 ? (
            <AppText variant="caption" color="onSurfaceVariant" isCentered>
              {t('builder.dragHint')}
            </AppText>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {menuBlock && (
        <OptionSheet
          isVisible={menu.isVisible}
          title={getBlockTitle(menuBlock)}
          options={listMenuOptions(menuBlock, menu.index)}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
