import type {
  FileReport,
  ImportEntryDetail,
  ImportEntryOutcome,
  ImportStatus,
  Song,
  SongRecord,
} from '@stuti/types';

/** The songs and problems of one batch. */
export const MAX_IMPORT_ENTRY_COUNT = 50_000;
/** The songs that one request imports or undoes, in one transaction. */
export const IMPORT_STEP_SIZE = 200;

export type NewImportEntry = Omit<
  ImportEntryDetail,
  'index' | 'outcome' | 'conflict' | 'songId'
> & {
  /** See `getExportedId`. */
  exportedId?: string;
};

export interface EntryCounts {
  songCount: number;
  problemCount: number;
  unknownRightsCount: number;
}

function hasUnknownRights({ rights = 'unknown' }: Pick<SongRecord, 'rights'>): boolean {
  return rights === 'unknown';
}

/**
 * The id of a song that a catalog published and exported, and so has compared with its other
 * songs. A hidden song was never compared, and is exported with unknown rights.
 */
export function getExportedId(
  { isExport }: FileReport,
  record: Pick<SongRecord, 'id' | 'rights'>,
): string | undefined {
  return isExport && !hasUnknownRights(record) ? record.id : undefined;
}

export function createImportEntries(report: FileReport): NewImportEntry[] {
  const { path, format } = report;
  const entry = { path, format, language: null, candidates: null, problem: null, record: null };
  return [
    ...[...report.errors, ...report.skips].map((problem) => ({
      ...entry,
      title: problem.title ?? null,
      hasUnknownRights: false,
      problem,
    })),
    ...report.ambiguousSongs.map(({ song, candidates }) => ({
      ...entry,
      title: song.title,
      candidates: [...candidates].sort(),
      hasUnknownRights: hasUnknownRights(song),
      record: song,
    })),
    ...report.songs.map(({ language, ...record }) => ({
      ...entry,
      title: record.title,
      language,
      hasUnknownRights: hasUnknownRights(record),
      record,
      exportedId: getExportedId(report, record),
    })),
  ];
}

export function countEntries(entries: NewImportEntry[]): EntryCounts {
  const records = entries.flatMap(({ record }) => record ?? []);
  return {
    songCount: records.length,
    problemCount: entries.length - records.length,
    unknownRightsCount: records.filter(hasUnknownRights).length,
  };
}

/** `song` is the song that the entry's id opens after the import. */
export function getEntryOutcome(writeOutcome: ImportEntryOutcome, song: Song): ImportEntryOutcome {
  if (song.status === 'published') return writeOutcome;
  return hasUnknownRights(song) ? 'needs_permission' : 'hidden_by_editor';
}

/** A finished batch accepts the request too, so that a repeated last step succeeds. */
export const IMPORTABLE_STATUSES: ImportStatus[] = ['preview', 'importing', 'imported'];
export const UNDOABLE_STATUSES: ImportStatus[] = ['importing', 'imported', 'undoing', 'undone'];
