import type { EditorSong } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactList } from '@/components/FactList';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useLanguageName } from '@/i18n/useLanguageName';
import { formatBooks } from '../format-books';

export function SongOverview({ editorSong }: { editorSong: EditorSong }): ReactElement {
  const { song, permission } = editorSong;
  const { t } = useTranslation('curation');
  const getLanguageName = useLanguageName();
  return (
    <View className="gap-3">
      <Text role="heading" aria-level={2} variant="headline">
        {song.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {song.status === 'published' ? (
          <Tag icon="check" tone="success" label={t('song.published')} />
        ) : (
          <Tag icon="visibility-off" tone="error" label={t('song.hidden')} />
        )}
        <Tag label={t(`rights.${song.rights}`)} />
        <Tag label={getLanguageName(song.language)} />
      </View>
      <FactList
        facts={[
          [t('song.books'), formatBooks(song)],
          [t('song.source'), song.source],
          [t('permission.label'), song.rights === 'permission' ? permission : null],
        ]}
      />
    </View>
  );
}
