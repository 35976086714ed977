import type { ImportBatchDetail, ImportEntry, ImportEntryFilter } from '@stuti/types';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ROW_GAP } from '@/components/list-layout';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useCurationPages, useCurationQuery } from '../useCurationQueries';
import { BatchFooter } from './BatchFooter';
import { BatchSummary } from './BatchSummary';
import { EntryFilters } from './EntryFilters';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { LanguageQuestionCard } from './LanguageQuestionCard';

function BatchReport({ batch }: { batch: ImportBatchDetail }): ReactElement {
  const { t } = useTranslation('curation');
  const router = useRouter();
  const [filter, setFilter] = useState<ImportEntryFilter>('all');
  const [openEntry, setOpenEntry] = useState<ImportEntry | null>(null);
  const entries = useCurationPages(['entries', batch.id, filter], (api, page) =>
    api.listEntries(batch.id, { filter, page }),
  );
  const isPreview = batch.status === 'preview';

  function getEntryAction(entry: ImportEntry): (() => void) | undefined {
    if (entry.songId) return () => router.push(`/editor/song/${entry.songId}`);
    return isPreview && !entry.problem ? () => setOpenEntry(entry) : undefined;
  }

  const header = (
    <View className="gap-4 pb-2 pt-1">
      <OfflineNotice message={t('offline')} />
      <BatchSummary batch={batch} />
      {isPreview &&
        batch.languageQuestions.map((question) => (
          <LanguageQuestionCard
            key={question.candidates.join()}
            batchId={batch.id}
            question={question}
          />
        ))}
      <EntryFilters batch={batch} value={filter} onChange={setFilter} />
    </View>
  );

  return (
    <>
      <PagedList
        query={entries}
        header={header}
        gap={ROW_GAP}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <EntryRow entry={item} onPress={getEntryAction(item)} />}
        empty={<EmptyState icon="folder-off" title={t('upload.noFiles')} />}
      />
      {openEntry && (
        <EntrySheet batchId={batch.id} entry={openEntry} onClose={() => setOpenEntry(null)} />
      )}
    </>
  );
}

export function BatchScreen(): ReactElement {
  const { t } = useTranslation('library');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCurationQuery(['batch', id], (api) => api.getBatch(id));
  const batch = query.data;
  return (
    <Screen
      title={batch?.name ?? t('links.import')}
      backHref="/editor/import"
      isScrollable={!batch}
      footer={batch && batch.status !== 'undone' && <BatchFooter batch={batch} />}
    >
      {batch ? <BatchReport batch={batch} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
