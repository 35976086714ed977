import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { SongReading } from '../useSongReading';
import { Pill } from './Pill';
import type { SheetName } from './reader-types';
import { TransposeControls } from './TransposeControls';
import type { SetlistPosition } from './useSetlistPosition';

interface SongToolbarProps {
  reading: SongReading;
  position: SetlistPosition | null;
  onOpenSheet: (name: SheetName) => void;
}

export function SongToolbar({ reading, position, onOpenSheet }: SongToolbarProps): ReactElement {
  const { t } = useTranslation('song');
  const { song, display } = reading;
  const presenterParams = position
    ? { ...position.source, item: position.item.id }
    : { song: song.id, key: display?.soundingKey };
  const presentAction = {
    icon: 'slideshow',
    label: t('actions.present'),
    onPress: () => router.push({ pathname: '/present', params: presenterParams }),
  } as const;

  return (
    <Pill>
      {display && (
        <>
          <TransposeControls
            currentKey={display.soundingKey}
            semitones={reading.semitones}
            onChange={reading.setSemitones}
            onKeyPress={() => onOpenSheet('key')}
          />
          <View className="mx-0.5 h-6 w-px bg-outline/40" />
        </>
      )}
      <IconButton icon="tune" label={t('stand.title')} onPress={() => onOpenSheet('stand')} />
      {display ? (
        <IconButton variant="filled" {...presentAction} />
      ) : (
        <Button className="shrink" {...presentAction} />
      )}
    </Pill>
  );
}
