import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SharedSetlistView } from './SharedSetlistView';
import { useSharedSetlist } from './useSharedSetlist';

export function LinkedSetlistScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useSharedSetlist({ token });
  return (
    <Screen title={query.data?.name ?? t('setlist.title')} hasLargeTitle>
      <SharedSetlistView query={query} missingMessage={t('setlist.revokedMessage')} />
    </Screen>
  );
}
