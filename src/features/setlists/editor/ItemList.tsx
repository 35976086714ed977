import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { EmptyState } from '@/components/EmptyState';
import { ROW_GAP } from '@/components/list-layout';
import { playHaptic } from '@/services/device/haptics';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { useSyncState } from '@/services/sync/useSyncEngine';
import { ItemCard } from './ItemCard';
import type { SheetOpener } from './sheet-props';

interface ItemListProps {
  setlistId: string;
  /** Scrolls when an item is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onOpenSheet: SheetOpener;
}

type ItemRowProps = Omit<ItemListProps, 'scrollRef'> & { itemId: string };

function ItemRow({ setlistId, itemId, onOpenSheet }: ItemRowProps): ReactElement | undefined {
  const item = useSyncState(({ data }) =>
    data.setlists.get(setlistId)?.items.find(({ id }) => id === itemId),
  );
  return item && <ItemCard setlistId={setlistId} item={item} onOpenSheet={onOpenSheet} />;
}

/** The grid is costly to render, so it holds only ids, and typing a note renders only that row. */
export const ItemList = memo(function ItemList({
  setlistId,
  scrollRef,
  onOpenSheet,
}: ItemListProps): ReactElement {
  const { t } = useTranslation('setlists');
  const { moveItem } = useSetlistActions();
  const itemIds = useSyncState(
    ({ data }) => data.setlists.get(setlistId)?.items.map(({ id }) => id) ?? [],
  );
  const renderItem = useCallback(
    ({ item: itemId }: { item: string }) => (
      <ItemRow setlistId={setlistId} itemId={itemId} onOpenSheet={onOpenSheet} />
    ),
    [setlistId, onOpenSheet],
  );

  function finishDrag({ key, fromIndex, toIndex }: SortableGridDragEndParams<string>): void {
    if (toIndex !== fromIndex) moveItem(setlistId, key, toIndex);
  }

  if (itemIds.length === 0) {
    return (
      <EmptyState
        icon="library-music"
        title={t('editor.empty')}
        message={t('editor.emptyDetail')}
      />
    );
  }
  return (
    <Sortable.Grid
      data={itemIds}
      renderItem={renderItem}
      columns={1}
      rowGap={ROW_GAP}
      customHandle
      dragActivationDelay={0}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onOrderChange={() => playHaptic('selection')}
      onDragEnd={finishDrag}
    />
  );
});
