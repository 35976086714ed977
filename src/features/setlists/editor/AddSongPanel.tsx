import type { Setlist } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { SearchPanel } from '../../search/SearchPanel';
import { useSearchForm } from '../../search/useSearchForm';
import { useAddSong } from './useAddSong';

/** On a desktop, search stays open beside the setlist. */
export function AddSongPanel({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation('setlists');
  const form = useSearchForm();
  const addSong = useAddSong(setlist);
  return (
    <SafeAreaView
      role="complementary"
      aria-label={t('editor.addSong')}
      edges={['top', 'right', 'bottom']}
      className="w-2/5 max-w-sheet border-l border-border bg-page"
    >
      <Text role="heading" aria-level={2} variant="subtitle" className="p-gutter">
        {t('editor.addSong')}
      </Text>
      <SearchPanel form={form} onPick={addSong} autoFocus={setlist.items.length === 0} />
    </SafeAreaView>
  );
}
