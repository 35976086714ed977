import type { CommunitySetlist } from '@stuti/types';
import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SongTitle } from '@/features/search/SongTitle';
import { SetlistTags } from './SetlistTags';

interface CommunityCardProps {
  setlist: CommunitySetlist;
  className?: string;
}

export function CommunityCard({ setlist, className }: CommunityCardProps): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  return (
    <Card
      onPress={() => router.push(`/community/${setlist.id}`)}
      className={clsx('gap-3', className)}
    >
      <View>
        <Text variant="subtitle" numberOfLines={2}>
          {setlist.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {setlist.ownerName || t('unnamedOwner')}
        </Text>
      </View>
      <View className="grow">
        <View className="gap-1 border-l-2 border-accent pl-3">
          {setlist.firstSongs.map((song, index) => (
            <SongTitle key={index} song={song} variant="small" face="serif" numberOfLines={1} />
          ))}
        </View>
      </View>
      <SetlistTags setlist={setlist} itemCount={setlist.itemCount} />
    </Card>
  );
}
