import type { ImportEntry } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FactList } from '@/components/FactList';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Sheet } from '@/components/Sheet';
import { ChartPreview } from '@/features/song-form/ChartPreview';
import { LanguageField } from '@/features/song-form/LanguageField';
import { formatBooks } from '../format-books';
import { useCurationMutation, useCurationQuery } from '../useCurationQueries';

interface EntrySheetProps {
  batchId: string;
  entry: ImportEntry;
  onClose: () => void;
}

export function EntrySheet({ batchId, entry, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation(['curation', 'submissions']);
  const query = useCurationQuery(['entry', batchId, entry.index], (api) =>
    api.getEntry(batchId, entry.index),
  );
  const languageChange = useCurationMutation((api, language: string) =>
    api.setLanguage(batchId, { language, entryIndex: entry.index }),
  );
  return (
    <Sheet title={entry.title ?? entry.path} isOpen isTall onClose={onClose}>
      <QueryBoundary query={query}>
        {({ record, language }) =>
          record && (
            <>
              <LanguageField value={language} onChange={languageChange.mutate} />
              <ErrorBanner error={languageChange.error} />
              <FactList
                facts={[
                  [t('submissions:fields.songwriters'), record.songwriters?.join(', ') ?? null],
                  [t('submissions:fields.originalKey'), record.originalKey ?? null],
                  [t('song.books'), formatBooks(record)],
                  [t('submissions:fields.copyright'), record.copyright ?? null],
                ]}
              />
              <ChartPreview body={record.body} language={language ?? ''} />
            </>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
