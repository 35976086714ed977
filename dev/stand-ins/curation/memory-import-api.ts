import {
  batchCreationSchema,
  batchImportSchema,
  entryQuerySchema,
  languageAnswerSchema,
} from '@stuti/core/curation/curation-schemas';
import {
  countEntries,
  createImportEntries,
  IMPORTABLE_STATUSES,
  UNDOABLE_STATUSES,
  type EntryCounts,
} from '@stuti/core/curation/import-entries';
import {
  HIDDEN_OUTCOMES,
  type ImportBatch,
  type ImportBatchDetail,
  type ImportEntryFilter,
  type ImportStatus,
  type LanguageQuestion,
} from '@stuti/types';
import type { ImportApi } from '@/services/api/curation-api';
import { type MemoryContext } from '../memory-context';
import { createApiError, createNotFoundError } from '../memory-errors';
import { createMemoryId } from '../memory-id';
import { getRequestedPage } from '../memory-page';
import { parseInput } from '../memory-validation';
import { importMemoryEntries, undoMemoryEntries, type MemoryEntry } from './memory-import-steps';
import { readMemoryFile } from './read-memory-file';

type MemoryBatch = ImportBatch & EntryCounts & { entries: MemoryEntry[] };

const ENTRY_FILTERS: Record<ImportEntryFilter, (entry: MemoryEntry) => boolean> = {
  all: () => true,
  problems: ({ problem }) => problem !== null,
  ambiguous: ({ candidates }) => candidates !== null,
  hidden: (entry) => HIDDEN_OUTCOMES.some((outcome) => outcome === entry.outcome),
  conflict: ({ outcome }) => outcome === 'conflict',
  merged: ({ outcome }) => outcome === 'merged',
  retained: ({ outcome }) => outcome === 'retained',
};

function createBatchTable(): Map<string, MemoryBatch> {
  return new Map();
}

function createLanguageQuestion(group: MemoryEntry[]): LanguageQuestion {
  const languages = group.map(({ language }) => language);
  return {
    candidates: group[0].candidates!,
    songCount: group.length,
    language: new Set(languages).size === 1 ? languages[0] : null,
    unansweredCount: languages.filter((language) => !language).length,
  };
}

function createBatchDetail({ entries, ...batch }: MemoryBatch): ImportBatchDetail {
  const outcomeCounts: ImportBatchDetail['outcomeCounts'] = {};
  for (const { outcome } of entries) {
    if (outcome) outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  const groupKeys = new Set(entries.flatMap(({ candidates }) => candidates?.join() ?? []));
  const languageQuestions = Array.from(groupKeys, (key) =>
    createLanguageQuestion(entries.filter(({ candidates }) => candidates?.join() === key)),
  );
  return { ...batch, outcomeCounts, languageQuestions };
}

export function createMemoryImportApi({ database, requireEditor }: MemoryContext): ImportApi {
  const batches = database.getTables(createBatchTable);

  async function findBatch(
    batchId: string,
    allowedStatuses?: ImportStatus[],
  ): Promise<MemoryBatch> {
    await requireEditor();
    const batch = batches.get(batchId);
    if (!batch) throw createNotFoundError('Import');
    if (allowedStatuses && !allowedStatuses.includes(batch.status))
      throw createApiError('wrong_import_status');
    return batch;
  }

  return {
    getBatch: async (batchId) => createBatchDetail(await findBatch(batchId)),

    async listBatches(page) {
      await requireEditor();
      return getRequestedPage([...batches.values()].reverse().map(createBatchDetail), page);
    },

    async createBatch(name) {
      const batch: MemoryBatch = {
        editorName: (await requireEditor()).displayName || null,
        ...parseInput(batchCreationSchema, { name }),
        ...countEntries([]),
        id: createMemoryId(),
        status: 'preview',
        permission: null,
        createdAt: new Date().toISOString(),
        fileCount: 0,
        entries: [],
      };
      batches.set(batch.id, batch);
      return createBatchDetail(batch);
    },

    async deleteBatch(batchId) {
      batches.delete((await findBatch(batchId, ['preview'])).id);
    },

    async addFiles(batchId, files) {
      const batch = await findBatch(batchId, ['preview']);
      for (const entry of files.map(readMemoryFile).flatMap(createImportEntries)) {
        batch.entries.push({
          ...entry,
          index: batch.entries.length,
          outcome: null,
          conflict: null,
          songId: null,
        });
      }
      batch.fileCount += files.length;
      return createBatchDetail(Object.assign(batch, countEntries(batch.entries)));
    },

    async listEntries(batchId, query = {}) {
      const { entries } = await findBatch(batchId);
      const { filter, page } = parseInput(entryQuerySchema, query);
      const items = entries
        .filter(ENTRY_FILTERS[filter])
        .map(({ record: _record, ...entry }) => entry);
      return getRequestedPage(items, page);
    },

    async getEntry(batchId, index) {
      const entry = (await findBatch(batchId)).entries[index];
      if (!entry) throw createNotFoundError('Entry');
      return { ...entry };
    },

    async setLanguage(batchId, answer) {
      const batch = await findBatch(batchId, ['preview']);
      const { language, candidates, entryIndex } = parseInput(languageAnswerSchema, answer);
      for (const entry of batch.entries) {
        const isNamed = candidates
          ? entry.candidates?.join() === candidates.join()
          : entry.index === entryIndex;
        if (isNamed && entry.record) entry.language = language;
      }
      return createBatchDetail(batch);
    },

    async runImportStep(batchId, permissionText) {
      const batch = await findBatch(batchId, IMPORTABLE_STATUSES);
      const { permission } = parseInput(batchImportSchema, { permission: permissionText });
      if (batch.entries.some(({ record, language }) => record && !language)) {
        throw createApiError('language_required');
      }
      if (batch.status === 'preview') batch.permission = permission || null;
      importMemoryEntries(database, batch.entries, permission);
      batch.status = 'imported';
      return createBatchDetail(batch);
    },

    async runUndoStep(batchId) {
      const batch = await findBatch(batchId, UNDOABLE_STATUSES);
      undoMemoryEntries(database, batch.entries);
      batch.status = 'undone';
      return createBatchDetail(batch);
    },
  };
}
