import type { FileReport, ImportEntryDetail, ImportEntryOutcome, ImportStatus } from '@stuti/types';

/** The songs and problems of one batch. */
export const MAX_IMPORT_ENTRY_COUNT = 50_000;
/** The songs that one request imports or undoes, in one transaction. */
export const IMPORT_STEP_SIZE = 200;

export type NewImportEntry = Omit<ImportEntryDetail, 'index' | 'outcome' | 'songId'> & {
  /** The id of a song that comes from an export of a catalog. */
  exportedId?: string;
};

export interface EntryCounts {
  songCount: number;
  problemCount: number;
  unknownRightsCount: number;
}

export function createImportEntries(report: FileReport): NewImportEntry[] {
  const { path, format, isExport } = report;
  const entry = { path, format, language: null, candidates: null, problem: null, record: null };
  return [
    ...[...report.errors, ...report.skips].map((problem) => ({
      ...entry,
      title: problem.title ?? null,
      problem,
    })),
    ...report.ambiguousSongs.map(({ song, candidates }) => ({
      ...entry,
      title: song.title,
      candidates: [...candidates].sort(),
      record: song,
    })),
    ...report.songs.map(({ language, ...record }) => ({
      ...entry,
      title: record.title,
      language,
      record,
      exportedId: isExport ? record.id : undefined,
    })),
  ];
}

export function countEntries(entries: NewImportEntry[]): EntryCounts {
  const records = entries.flatMap(({ record }) => record ?? []);
  return {
    songCount: records.length,
    problemCount: entries.length - records.length,
    unknownRightsCount: records.filter(({ rights = 'unknown' }) => rights === 'unknown').length,
  };
}

/** A finished batch accepts the request too, so that a repeated last step succeeds. */
export const IMPORTABLE_STATUSES: ImportStatus[] = ['preview', 'importing', 'imported'];
export const UNDOABLE_STATUSES: ImportStatus[] = ['importing', 'imported', 'undoing', 'undone'];
export const UNDOABLE_OUTCOMES: ImportEntryOutcome[] = ['added', 'merged', 'updated'];
