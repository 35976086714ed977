import { MAX_ITEM_COUNT } from '@stuti/core/setlists/setlist-limits';
import type { Setlist, SongSummary } from '@stuti/types';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { joinDetails } from '@/i18n/join-details';
import { playHaptic } from '@/services/device/haptics';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { NewSetlistSheet } from './NewSetlistSheet';
import { useSetlistGroups } from './useSetlistGroups';
import { useSetlistSummary } from './useSetlistSummary';

interface AddToSetlistSheetProps {
  song: Pick<SongSummary, 'id'>;
  keyOverride?: string | null;
  isOpen: boolean;
  onClose: () => void;
}

interface SetlistOptionProps {
  setlist: Setlist;
  songId: string;
  onSelect: (setlist: Setlist) => void;
}

function SetlistOption({ setlist, songId, onSelect }: SetlistOptionProps): ReactElement {
  const { t } = useTranslation('setlists');
  const isFull = setlist.items.length >= MAX_ITEM_COUNT;
  const hasSong = setlist.items.some((item) => item.songId === songId);
  const details = [
    useSetlistSummary(setlist),
    hasSong && t('add.alreadyAdded'),
    isFull && t('add.full'),
  ];
  return (
    <ListRow
      icon={hasSong ? 'playlist-add-check' : 'queue-music'}
      title={setlist.name}
      subtitle={joinDetails(details)}
      disabled={isFull}
      onPress={() => onSelect(setlist)}
    />
  );
}

/** For members: wrap the button that opens it in `useMemberAction`. */
export function AddToSetlistSheet({
  song,
  keyOverride,
  isOpen,
  onClose,
}: AddToSetlistSheetProps): ReactElement {
  const { t } = useTranslation('setlists');
  const { addItem, createSetlist } = useSetlistActions();
  const setlists = useSetlistGroups().flatMap((group) => group.setlists);
  const [isCreating, setIsCreating] = useState(false);
  const item = { songId: song.id, keyOverride };

  function confirmAddition(setlistId: string, name: string): void {
    onClose();
    playHaptic('success');
    showSnackbar(t('add.added', { name }), {
      label: t('add.open'),
      onPress: () => router.push(`/setlist/${setlistId}`),
    });
  }

  function addToSetlist({ id, name }: Setlist): void {
    addItem(id, item);
    confirmAddition(id, name);
  }

  return (
    <>
      <Sheet
        title={t('add.title')}
        isOpen={isOpen && !isCreating}
        onClose={onClose}
        isScrollable={false}
      >
        <FlatList
          data={setlists}
          contentContainerClassName="px-2 pb-4"
          ListHeaderComponent={
            <ListRow icon="add" title={t('new')} onPress={() => setIsCreating(true)} />
          }
          renderItem={({ item: setlist }) => (
            <SetlistOption setlist={setlist} songId={song.id} onSelect={addToSetlist} />
          )}
        />
      </Sheet>
      <NewSetlistSheet
        isOpen={isOpen && isCreating}
        submitLabel={t('add.createAndAdd')}
        onSubmit={(input) =>
          confirmAddition(createSetlist({ ...input, items: [item] }), input.name)
        }
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
