import type { SongResult } from '@stuti/types';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useKeyLabel } from '@/features/song/useKeyLabel';
import { joinDetails } from '@/i18n/join-details';
import { useLanguageName } from '@/i18n/useLanguageName';
import { SongText } from './SongText';
import { SongTitle } from './SongTitle';

const CONTENT_CLASS_NAME = 'min-h-16 flex-1 flex-row items-center gap-3 rounded-card px-4 py-3';

interface SongRowProps {
  song: SongResult;
  /** The hymn book whose number to show, for a song that is in several. */
  bookName?: string;
  onPress?: () => void;
  /** Rendered beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

function KeyBadge({ songKey }: { songKey: string }): ReactElement {
  const { t } = useTranslation('song');
  const getKeyLabel = useKeyLabel();
  const keyName = getKeyLabel(songKey);
  return (
    <View role="img" aria-label={t('key.named', { key: keyName })} className="min-w-6 items-center">
      <Text variant="label" color="chord">
        {keyName}
      </Text>
    </View>
  );
}

// Memoized, because each keystroke in the search box renders every visible row again.
const SongRowContent = memo(function SongRowContent({
  song,
  bookName,
}: SongRowProps): ReactElement {
  const getLanguageName = useLanguageName();
  const book =
    song.matchedBook ?? song.books.find(({ name }) => name === bookName) ?? song.books.at(0);
  const credit = song.artists.join(', ') || song.songwriters.join(', ');
  const bookDetail = song.matchedBook || !credit ? book?.name : undefined;
  const details = [getLanguageName(song.language), bookDetail, credit];

  return (
    <>
      <View className="min-h-10 min-w-10 items-center justify-center rounded-chip bg-tonal px-1">
        {book?.number ? (
          <Text variant="small" face="serifBold" color="on-tonal">
            {book.number}
          </Text>
        ) : (
          <Icon name="music-note" size={20} color="on-tonal" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <SongTitle song={song} ranges={song.titleRanges} />
        {song.snippet && (
          <SongText {...song.snippet} language={song.language} variant="small" face="serif" />
        )}
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(details)}
        </Text>
      </View>
      {song.originalKey && <KeyBadge songKey={song.originalKey} />}
    </>
  );
});

/** Has no background, so it fits in a card, a group of rows or a swipe row. */
export function SongRow({ song, bookName, onPress, trailing }: SongRowProps): ReactElement {
  const content = <SongRowContent song={song} bookName={bookName} />;
  return (
    <View testID="song-row" className="grow flex-row">
      {onPress ? (
        <Touchable onPress={() => onPress()} className={CONTENT_CLASS_NAME}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  );
}
