import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useSession } from '@/services/session/useSession';
import { useHistoryActions } from '@/services/sync/useHistory';
import { CopySetlistButton } from './CopySetlistButton';
import { PrintSetlistButton } from './PrintSetlistButton';
import { ReportSetlistButton } from './ReportSetlistButton';
import { SharedSetlistView } from './SharedSetlistView';
import { useSharedSetlist } from './useSharedSetlist';

export function CommunitySetlistScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { accountId } = useSession();
  const query = useSharedSetlist({ community: id });
  const setlist = query.data;
  const loadedId = setlist?.id;
  const recordSetlist = useEffectEvent(useHistoryActions().recordSetlist);

  useEffect(() => {
    if (loadedId) recordSetlist(loadedId);
  }, [loadedId]);

  return (
    <Screen
      title={setlist?.name ?? t('setlist.title')}
      hasLargeTitle
      backHref="/community"
      actions={
        setlist && (
          <>
            <PrintSetlistButton setlist={setlist} />
            {setlist.ownerId !== accountId && <ReportSetlistButton setlistId={setlist.id} />}
          </>
        )
      }
      footer={setlist && <CopySetlistButton setlist={setlist} />}
    >
      <SharedSetlistView
        query={query}
        params={{ community: id }}
        missingMessage={t('setlist.missingMessage')}
      />
    </Screen>
  );
}
