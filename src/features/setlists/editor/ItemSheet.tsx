import { parseOrderText } from '@stuti/core/chart/section-order';
import { formatOrder } from '@stuti/core/setlists/order-text';
import { MAX_ORDER_LENGTH } from '@stuti/core/setlists/setlist-limits';
import { itemFieldSchemas } from '@stuti/core/setlists/setlist-schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { TextField } from '@/components/TextField';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { AutosaveSheet } from './AutosaveSheet';
import { ItemKeySheet } from './ItemKeySheet';
import { OrderField } from './OrderField';
import type { ItemSheetProps } from './sheet-props';
import { createTextSaver, useAutosavedText } from './useAutosavedText';
import { useItemSong } from './useItemSong';

/** Reorders without dragging. */
function PositionRow({ setlist, item }: Omit<ItemSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('setlists');
  const { moveItem } = useSetlistActions();
  const total = setlist.items.length;
  const title = t('item.position', { position: item.position + 1, total });
  const moveBy = (offset: number): void => moveItem(setlist.id, item.id, item.position + offset);
  useAnnouncement(title);

  return (
    <View aria-live="polite">
      <ListRow
        icon="format-list-numbered"
        title={title}
        trailing={
          <>
            <IconButton
              icon="arrow-upward"
              label={t('item.moveUp')}
              disabled={item.position === 0}
              onPress={() => moveBy(-1)}
            />
            <IconButton
              icon="arrow-downward"
              label={t('item.moveDown')}
              disabled={item.position === total - 1}
              onPress={() => moveBy(1)}
            />
          </>
        }
      />
    </View>
  );
}

function RemoveItemButton({ setlist, item, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation(['setlists', 'common']);
  const { addItem, removeItem } = useSetlistActions();

  function removeWithUndo(): void {
    onClose();
    removeItem(setlist.id, item.id);
    showSnackbar(t('item.removed'), {
      label: t('common:actions.undo'),
      onPress: () => addItem(setlist.id, item, item.position),
    });
  }

  return (
    <Button
      variant="text"
      icon="delete-outline"
      isDestructive
      label={t('item.remove')}
      onPress={removeWithUndo}
    />
  );
}

export function ItemSheet({ setlist, item, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation(['setlists', 'common']);
  const { updateItem } = useSetlistActions();
  const { song, title, chart, keyLabel } = useItemSong(item);
  const [isPickingKey, setIsPickingKey] = useState(false);

  function saveOrder(text: string): string | undefined {
    const { order, unknownTokens } = parseOrderText(text, chart);
    if (unknownTokens.length > 0)
      return t('item.unknownSections', { names: unknownTokens.join(', ') });
    if (order.length > MAX_ORDER_LENGTH)
      return t('common:validation.maxItems', { limit: MAX_ORDER_LENGTH });
    updateItem(setlist.id, item.id, { order });
    return undefined;
  }

  const orderField = useAutosavedText(formatOrder(item.order), saveOrder);
  const noteField = useAutosavedText(
    item.note,
    createTextSaver(itemFieldSchemas.note, (note) => updateItem(setlist.id, item.id, { note })),
  );

  return (
    <>
      <AutosaveSheet title={title} fields={[orderField, noteField]} onClose={onClose}>
        <ListGroup>
          <ListRow
            icon="music-note"
            title={t('item.key')}
            value={keyLabel ?? t('common:fields.choose')}
            onPress={() => setIsPickingKey(true)}
          />
          <PositionRow setlist={setlist} item={item} />
        </ListGroup>
        {song && <OrderField field={orderField} chart={chart} songOrder={song.order} />}
        <TextField
          label={t('item.note')}
          placeholder={t('item.notePlaceholder')}
          multiline
          numberOfLines={2}
          {...noteField}
        />
        <RemoveItemButton setlist={setlist} item={item} onClose={onClose} />
      </AutosaveSheet>
      {isPickingKey && (
        <ItemKeySheet setlist={setlist} item={item} onClose={() => setIsPickingKey(false)} />
      )}
    </>
  );
}
