import type { ReactElement } from 'react';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { KeyPickerSheet } from '../../song/KeyPickerSheet';
import type { ItemSheetProps } from './sheet-props';
import { useItemSong } from './useItemSong';

export function ItemKeySheet({ setlist, item, onClose }: ItemSheetProps): ReactElement {
  const { updateItem } = useSetlistActions();
  const { originalKey } = useItemSong(item);
  return (
    <KeyPickerSheet
      isOpen
      originalKey={originalKey}
      value={item.keyOverride}
      onChange={(keyOverride) => updateItem(setlist.id, item.id, { keyOverride })}
      onClose={onClose}
    />
  );
}
