import type { ReactElement } from 'react';
import { useGoBack } from '@/components/useGoBack';
import { ShareSetlistSheet } from '../../community/ShareSetlistSheet';
import { DeleteSetlistDialog } from '../DeleteSetlistDialog';
import { AddSongSheet } from './AddSongSheet';
import { DetailsSheet } from './DetailsSheet';
import { ItemKeySheet } from './ItemKeySheet';
import { ItemSheet } from './ItemSheet';
import { MenuSheet } from './MenuSheet';
import { SetlistPrintSheet } from '../SetlistPrintSheet';
import type { EditorSheetProps, SheetName, SheetOpener } from './sheet-props';

interface OpenSheetProps extends EditorSheetProps {
  name: SheetName;
  itemId?: string;
  onOpenSheet: SheetOpener;
}

/** The one sheet that is open. An item's sheet disappears when another device removes the item. */
export function EditorSheet({
  name,
  itemId,
  onOpenSheet,
  ...props
}: OpenSheetProps): ReactElement | undefined {
  const goBack = useGoBack('/setlists');
  const item = props.setlist.items.find(({ id }) => id === itemId);
  switch (name) {
    case 'details':
      return <DetailsSheet {...props} />;
    case 'picker':
      return <AddSongSheet {...props} />;
    case 'menu':
      return <MenuSheet {...props} onOpenSheet={onOpenSheet} />;
    case 'share':
      return <ShareSetlistSheet {...props} isOpen />;
    case 'print':
      return <SetlistPrintSheet {...props} />;
    case 'delete':
      return <DeleteSetlistDialog {...props} onDeleted={goBack} />;
    case 'item':
      return item && <ItemSheet {...props} item={item} />;
    case 'key':
      return item && <ItemKeySheet {...props} item={item} />;
  }
}
