import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { PrintSetlistButton } from './PrintSetlistButton';
import { SharedSetlistView } from './SharedSetlistView';
import { useSharedSetlist } from './useSharedSetlist';

export function LinkedSetlistScreen(): ReactElement {
  const { t } = useTranslation(['community', 'setlists']);
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useSharedSetlist({ link: token });
  return (
    <Screen
      title={query.data?.name ?? t('setlist.title')}
      hasLargeTitle
      backHref="/setlists"
      actions={query.data && <PrintSetlistButton setlist={query.data} />}
      footer={
        query.data && (
          <Button
            icon="slideshow"
            label={t('setlists:editor.present')}
            disabled={query.data.items.length === 0}
            onPress={() => router.push({ pathname: '/present', params: { link: token } })}
          />
        )
      }
    >
      <SharedSetlistView
        query={query}
        params={{ link: token }}
        missingMessage={t('setlist.revokedMessage')}
      />
    </Screen>
  );
}
