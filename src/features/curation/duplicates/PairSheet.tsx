import type { DuplicatePair } from '@stuti/types';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { useCurationMutation } from '../useCurationQueries';
import { MergePreview } from './MergePreview';
import { VersionHeadings } from './VersionHeadings';
import { VersionLyrics } from './VersionLyrics';

const VIEW_NAMES = ['compare', 'merged'] as const;

interface PairSheetProps {
  pair: DuplicatePair;
  onClose: () => void;
}

interface PairButtonsProps {
  pairId: string;
  keptSongId: string;
  onClose: () => void;
}

function PairButtons({ pairId, keptSongId, onClose }: PairButtonsProps): ReactElement {
  const { t } = useTranslation('curation');
  const router = useRouter();
  const merge = useCurationMutation(
    (api) => api.mergePair(pairId, keptSongId),
    ({ song }) => {
      onClose();
      const openSong = (): void => router.push(`/editor/song/${song.id}`);
      showSnackbar(t('duplicates.merged'), { label: t('song.open'), onPress: openSong });
    },
  );
  const dismissal = useCurationMutation(
    (api) => api.dismissPair(pairId),
    () => {
      onClose();
      showSnackbar(t('duplicates.dismissed'));
    },
  );

  return (
    <ButtonRow error={merge.error ?? dismissal.error}>
      <Button
        variant="outlined"
        className="grow"
        label={t('duplicates.dismiss')}
        disabled={merge.isPending}
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate()}
      />
      <Button
        icon="call-merge"
        className="grow"
        label={t('duplicates.merge')}
        disabled={dismissal.isPending}
        isLoading={merge.isPending}
        onPress={() => merge.mutate()}
      />
    </ButtonRow>
  );
}

export function PairSheet({ pair: { id, songs }, onClose }: PairSheetProps): ReactElement {
  const { t } = useTranslation('curation');
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('compare');
  const [keptIndex, setKeptIndex] = useState(0);
  const footer = <PairButtons pairId={id} keptSongId={songs[keptIndex].id} onClose={onClose} />;

  return (
    <Sheet isWide title={t('duplicates.question')} isOpen isTall onClose={onClose} footer={footer}>
      <SegmentedControl
        label={t('duplicates.question')}
        options={VIEW_NAMES.map((value) => ({ value, label: t(`duplicates.views.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      {viewName === 'compare' ? (
        <>
          <VersionHeadings songs={songs} />
          <View className="flex-row gap-4 border-t border-border pt-4">
            <VersionLyrics song={songs[0]} otherSong={songs[1]} />
            <VersionLyrics song={songs[1]} otherSong={songs[0]} />
          </View>
        </>
      ) : (
        <MergePreview songs={songs} keptIndex={keptIndex} onChange={setKeptIndex} />
      )}
    </Sheet>
  );
}
