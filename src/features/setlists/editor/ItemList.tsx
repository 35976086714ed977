import type { Setlist, SetlistItem } from '@stuti/types';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { EmptyState } from '@/components/EmptyState';
import { playHaptic } from '@/services/device/haptics';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { ItemCard } from './ItemCard';
import type { SheetOpener } from './sheet-props';

const ROW_GAP = 8;

interface ItemListProps {
  setlist: Setlist;
  /** Scrolls when an item is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onOpenSheet: SheetOpener;
}

export function ItemList({ setlist, scrollRef, onOpenSheet }: ItemListProps): ReactElement {
  const { t } = useTranslation('setlists');
  const { moveItem } = useSetlistActions();
  const renderItem = useCallback(
    ({ item }: { item: SetlistItem }) => (
      <ItemCard setlistId={setlist.id} item={item} onOpenSheet={onOpenSheet} />
    ),
    [setlist.id, onOpenSheet],
  );

  function finishDrag({ key, fromIndex, toIndex }: SortableGridDragEndParams<SetlistItem>): void {
    if (toIndex !== fromIndex) moveItem(setlist.id, key, toIndex);
  }

  if (setlist.items.length === 0) {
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
      data={setlist.items}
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
}
