import { createCopyInput } from '@stuti/core/setlists/setlist-copy';
import { MAX_NAME_LENGTH } from '@stuti/core/setlists/setlist-limits';
import { countCharacters } from '@stuti/core/text/text-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import type { EditorSheetProps, SheetOpener } from './sheet-props';

export function MenuSheet({
  setlist,
  onClose,
  onOpenSheet,
}: EditorSheetProps & { onOpenSheet: SheetOpener }): ReactElement {
  const { t } = useTranslation(['setlists', 'print']);
  const { createSetlist } = useSetlistActions();

  function duplicateSetlist(): void {
    const copyName = t('editor.copyName', { name: setlist.name });
    const name = countCharacters(copyName) <= MAX_NAME_LENGTH ? copyName : setlist.name;
    onClose();
    router.replace(`/setlist/${createSetlist({ ...createCopyInput(setlist), name })}`);
    showSnackbar(t('editor.duplicated'));
  }

  return (
    <Sheet title={setlist.name} isOpen onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="print"
          title={t('print:title')}
          disabled={setlist.items.length === 0}
          onPress={() => onOpenSheet('print')}
        />
        <ListRow icon="content-copy" title={t('editor.duplicate')} onPress={duplicateSetlist} />
        <ListRow
          icon="delete-outline"
          title={t('delete.action')}
          isDestructive
          onPress={() => onOpenSheet('delete')}
        />
      </ListGroup>
    </Sheet>
  );
}
