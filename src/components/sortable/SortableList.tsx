import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { spacing } from '../../styles';
import {
  AppText,
  EmptyState,
  OptionSheet,
  type EmptyStateProps,
  type SheetOption,
} from '../common';
import { SortableCard, type SortableContent } from './SortableCard';

const DRAG_THRESHOLD_POINTS = 4;

interface SortableListProps<Item> {
  savedItems: Item[];
  getContent(item: Item): SortableContent;
  /** Calls `onSettled` once `savedItems` has the order, or the save has failed. */
  saveOrder(ids: string[], options: { onSettled(): void }): void;
  onEdit(item: Item): void;
  onDelete(item: Item): void;
  header: ReactElement | null;
  emptyState: EmptyStateProps;
  dragHint: string;
}

/** Cards that are edited, deleted, and moved by dragging or through their menu. */
export function SortableList<Item extends { id: string }>({
  savedItems,
  getContent,
  saveOrder,
  onEdit,
  onDelete,
  header,
  emptyState,
  dragHint,
}: SortableListProps<Item>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  // The list needs the new order in the render that follows a drop, which is before the cache can supply it.
  const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
  const [menu, setMenu] = useState({ index: 0, isVisible: false });
  // Only vertical movement drags, which leaves the back swipe to the navigator.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([
      -DRAG_THRESHOLD_POINTS,
      DRAG_THRESHOLD_POINTS,
    ]),
  );
  const items = pendingItems ?? savedItems;
  const menuItem: Item | undefined = items[menu.index];

  function moveItem(fromIndex: number, toIndex: number): void {
    const reorderedItems = reorderItems(items, fromIndex, toIndex);
    setPendingItems(reorderedItems);
    saveOrder(
      reorderedItems.map(item => item.id),
      { onSettled: () => setPendingItems(null) },
    );
    AccessibilityInfo.announceForAccessibility(
      t('builder.moved', { position: toIndex + 1, total: items.length }),
    );
  }

  function listMenuOptions(item: Item, index: number): SheetOption[] {
    const options: (SheetOption | false)[] = [
      {
        label: t('common:edit'),
        icon: 'create-outline',
        onSelect: () => onEdit(item),
      },
      index > 0 && {
        label: t('builder.moveUp'),
        icon: 'arrow-up',
        onSelect: () => moveItem(index, index - 1),
      },
      index < items.length - 1 && {
        label: t('builder.moveDown'),
        icon: 'arrow-down',
        onSelect: () => moveItem(index, index + 1),
      },
      {
        label: t('common:delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => onDelete(item),
      },
    ];
    return options.filter(option => option !== false);
  }

  return (
    <View style={styles.list}>
      <ReorderableList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <SortableCard
            {...getContent(item)}
            onEdit={() => onEdit(item)}
            onOpenMenu={() => setMenu({ index, isVisible: true })}
          />
        )}
        onReorder={({ from, to }) => moveItem(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState {...emptyState} />}
        ListFooterComponent={
          items.length > 1 ? (
            <AppText variant="caption" color="onSurfaceVariant" isCentered>
              {dragHint}
            </AppText>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {menuItem && (
        <OptionSheet
          isVisible={menu.isVisible}
          title={getContent(menuItem).title}
          options={listMenuOptions(menuItem, menu.index)}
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
