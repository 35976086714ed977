import { toExportRecord } from '@stuti/core/catalog/export-record';
import { getSongSummary } from '@stuti/core/catalog/song-results';
import {
  hiddenSongQuerySchema,
  songChangeSchema,
  songEditSchema,
  songRestoreSchema,
} from '@stuti/core/curation/curation-schemas';
import {
  createRestoredSong,
  createRevertedSong,
  isRestoration,
} from '@stuti/core/curation/song-changes';
import { applySongDraft } from '@stuti/core/submissions/song-draft';
import type { EditorSong, RevisionKind, Song, SongChangeRequest } from '@stuti/types';
import type { SongEditingApi } from '@/services/api/curation-api';
import { type MemoryContext } from '../memory-context';
import { createApiError, createNotFoundError } from '../memory-errors';
import { getRequestedPage } from '../memory-page';
import { getRevisionTables, writeMemorySong } from '../memory-song-revisions';
import { findMemorySong } from '../memory-songs';
import { parseInput } from '../memory-validation';
import {
  listMemoryMerges,
  mergeMemorySongs,
  saveMemoryPair,
  undoMemoryMerge,
} from './memory-merges';

export function createMemorySongEditingApi({
  database,
  requireEditor,
}: MemoryContext): SongEditingApi {
  const { revisions, permissionsBySongId } = getRevisionTables(database);

  async function getSong(songId: string): Promise<EditorSong> {
    await requireEditor();
    const song = findMemorySong(database, songId, { includeHidden: true });
    if (!song) throw createNotFoundError('Song');
    const mergedSongs = listMemoryMerges(database, song.id).map(({ duplicate }) =>
      getSongSummary(duplicate),
    );
    return { song, permission: permissionsBySongId.get(song.id) ?? null, mergedSongs };
  }

  async function applyChange(
    songId: string,
    kind: RevisionKind,
    request: SongChangeRequest,
    changeSong: (song: Song, editorId: string) => Song,
  ): Promise<EditorSong> {
    const editorId = (await requireEditor()).id;
    const { baseUpdatedAt } = parseInput(songChangeSchema, request);
    const song = findMemorySong(database, songId, { includeHidden: true });
    if (!song) throw createNotFoundError('Song');
    if (song.updatedAt !== baseUpdatedAt) throw createApiError('stale_song');
    const savedSong = writeMemorySong(database, changeSong(song, editorId), { kind, editorId });
    if (isRestoration(song, savedSong)) mergeMemorySongs(database, [song.id]);
    return getSong(songId);
  }

  function separateDuplicate(keptId: string, duplicateId: string, editorId: string): void {
    undoMemoryMerge(database, duplicateId, editorId);
    saveMemoryPair(database, [keptId, duplicateId], null);
  }

  async function listUnmergedSongs(): Promise<Song[]> {
    await requireEditor();
    return [...database.songs.values()].filter(({ id }) => !database.mergedSongIds.has(id));
  }

  return {
    getSong,

    editSong: (songId, request) =>
      applyChange(songId, 'edit', request, (song) =>
        applySongDraft(song, parseInput(songEditSchema, request).songDraft),
      ),

    hideSong: (songId, request) =>
      applyChange(songId, 'hide', request, (song) => ({ ...song, status: 'hidden' })),

    restoreSong: (songId, request) =>
      applyChange(songId, 'restore', request, (song) => {
        const restoredSong = createRestoredSong(
          song,
          parseInput(songRestoreSchema, request).permission,
        );
        if (!restoredSong) throw createApiError('permission_required');
        return restoredSong;
      }),

    revertSong: (songId, request) =>
      applyChange(songId, 'revert', request, ({ id }, editorId) => {
        const { revisionUpdatedAt } = request;
        const revision = revisions.find(
          ({ song }) => song.id === id && song.updatedAt === revisionUpdatedAt,
        );
        if (!revision) throw createNotFoundError('Revision');
        for (const { kept, duplicate } of listMemoryMerges(database, id).reverse()) {
          if (kept.updatedAt >= revisionUpdatedAt) separateDuplicate(id, duplicate.id, editorId);
        }
        return createRevertedSong(database.songs.get(id)!, revision.song);
      }),

    async separateSong(songId, duplicateId) {
      const { song, mergedSongs } = await getSong(songId);
      if (!mergedSongs.some(({ id }) => id === duplicateId)) throw createNotFoundError('Merge');
      separateDuplicate(song.id, duplicateId, (await requireEditor()).id);
      return getSong(song.id);
    },

    async listRevisions(songId, page) {
      const { id } = (await getSong(songId)).song;
      const items = revisions
        .filter(({ song }) => song.id === id)
        .map(({ kind, editorId, song }, index, songRevisions) => ({
          kind,
          song,
          editorName: database.users.get(editorId ?? '')?.displayName || null,
          previousSong: songRevisions[index - 1]?.song ?? null,
        }));
      return getRequestedPage(items.reverse(), page);
    },

    async listHiddenSongs(query = {}) {
      const { q, page } = parseInput(hiddenSongQuerySchema, query);
      const items = (await listUnmergedSongs())
        .filter(
          ({ status, title }) =>
            status === 'hidden' && title.toLowerCase().includes(q.toLowerCase()),
        )
        .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt))
        .map((song) => ({ ...getSongSummary(song), rights: song.rights }));
      return getRequestedPage(items, page);
    },

    async exportSongs() {
      const songs = (await listUnmergedSongs()).map(toExportRecord);
      return { songs, progress: 1, nextCursor: null };
    },
  };
}
