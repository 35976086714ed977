import type { SetlistGroup } from '@stuti/core/setlists/setlist-groups';
import type { Setlist } from '@stuti/types';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useSession } from '@/services/session/useSession';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { useMemberAction } from '../account/useMemberAction';
import { SyncButton } from '../sync/SyncButton';
import { SyncNotice } from '../sync/SyncNotice';
import { UserDataList } from '../sync/UserDataList';
import { DeleteSetlistDialog } from './DeleteSetlistDialog';
import { GroupHeading } from './GroupHeading';
import { NewSetlistSheet } from './NewSetlistSheet';
import { SavedLinkList } from './SavedLinkList';
import { SetlistCard } from './SetlistCard';
import { useSetlistGroups } from './useSetlistGroups';

/** A row without `setlist` is the heading of its group. */
interface Row {
  groupName: SetlistGroup['name'];
  setlist?: Setlist;
}

function createRows({ name: groupName, setlists }: SetlistGroup): Row[] {
  return [{ groupName }, ...setlists.map((setlist) => ({ groupName, setlist }))];
}

function ListHeader(): ReactElement {
  const { t } = useTranslation('setlists');
  return (
    <>
      <SyncNotice />
      <View className="rounded-card border border-border">
        <ListRow
          icon="groups"
          title={t('community')}
          subtitle={t('communityDetail')}
          onPress={() => router.push('/community')}
        />
      </View>
      <SavedLinkList />
    </>
  );
}

export function SetlistsScreen(): ReactElement {
  const { t } = useTranslation('setlists');
  const { user } = useSession();
  const { createSetlist } = useSetlistActions();
  const rows = useSetlistGroups().flatMap(createRows);
  const [isCreating, setIsCreating] = useState(false);
  const [setlistToDelete, setSetlistToDelete] = useState<Setlist | null>(null);
  const startCreating = useMemberAction(() => setIsCreating(true));

  function renderRow({ groupName, setlist }: Row): ReactElement {
    return setlist ? (
      <SetlistCard
        setlist={setlist}
        isUpcoming={groupName === 'upcoming'}
        onDelete={setSetlistToDelete}
      />
    ) : (
      <GroupHeading title={t(`groups.${groupName}`)} />
    );
  }

  return (
    <Screen
      title={t('title')}
      hasLargeTitle
      hasBackButton={false}
      isScrollable={false}
      width="columns"
      actions={<SyncButton />}
      floating={<FloatingButton icon="add" label={t('new')} onPress={startCreating} />}
    >
      <UserDataList
        rows={rows}
        renderRow={renderRow}
        getRowKey={({ groupName, setlist }) => setlist?.id ?? groupName}
        isHeading={({ setlist }) => !setlist}
        header={<ListHeader />}
        empty={
          <EmptyState
            icon="queue-music"
            title={t('empty')}
            message={t(user ? 'emptyDetail' : 'guestDetail')}
          />
        }
      />
      <NewSetlistSheet
        isOpen={isCreating}
        submitLabel={t('create')}
        onSubmit={(input) => router.push(`/setlist/${createSetlist(input)}`)}
        onClose={() => setIsCreating(false)}
      />
      {setlistToDelete && (
        <DeleteSetlistDialog setlist={setlistToDelete} onClose={() => setSetlistToDelete(null)} />
      )}
    </Screen>
  );
}
