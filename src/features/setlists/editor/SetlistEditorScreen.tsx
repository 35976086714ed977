import type { Setlist } from '@stuti/types';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useHistoryActions } from '@/services/sync/useHistory';
import { useSetlist } from '@/services/sync/useSetlists';
import { useLayout } from '@/theme/useLayout';
import { SyncButton } from '../../sync/SyncButton';
import { SyncNotice } from '../../sync/SyncNotice';
import { AddSongPanel } from './AddSongPanel';
import { DetailsSummary } from './DetailsSummary';
import { EditorFooter } from './EditorFooter';
import { EditorSheet } from './EditorSheet';
import { ItemList } from './ItemList';
import { MissingSetlist } from './MissingSetlist';
import type { SheetName, SheetOpener } from './sheet-props';

function SetlistEditor({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation();
  const { recordSetlist } = useHistoryActions();
  const { isDesktop } = useLayout();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [sheet, setSheet] = useState<{ name: SheetName; itemId?: string } | null>(null);
  const openSheet = useCallback<SheetOpener>((name, itemId) => setSheet({ name, itemId }), []);
  useEffect(() => recordSetlist(setlist.id), [recordSetlist, setlist.id]);

  return (
    <View className="flex-1 flex-row">
      <Screen
        title={setlist.name}
        hasLargeTitle
        backHref="/setlists"
        scrollRef={scrollRef}
        actions={
          <>
            <SyncButton />
            <IconButton
              icon="share"
              label={t('actions.share')}
              onPress={() => openSheet('share')}
            />
            <IconButton
              icon="more-vert"
              label={t('actions.more')}
              onPress={() => openSheet('menu')}
            />
          </>
        }
        footer={
          <EditorFooter
            setlist={setlist}
            onAddSong={isDesktop ? undefined : () => openSheet('picker')}
          />
        }
      >
        <DetailsSummary setlist={setlist} onEdit={() => openSheet('details')} />
        <SyncNotice />
        <ItemList setlistId={setlist.id} scrollRef={scrollRef} onOpenSheet={openSheet} />
        {sheet && (
          <EditorSheet
            {...sheet}
            setlist={setlist}
            onOpenSheet={openSheet}
            onClose={() => setSheet(null)}
          />
        )}
      </Screen>
      {isDesktop && <AddSongPanel setlist={setlist} />}
    </View>
  );
}

export function SetlistEditorScreen(): ReactElement {
  const { t } = useTranslation('setlists');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { setlist } = useSetlist(id);
  if (setlist) return <SetlistEditor key={id} setlist={setlist} />;
  return (
    <Screen title={t('setlist')} backHref="/setlists">
      <MissingSetlist id={id} />
    </Screen>
  );
}
