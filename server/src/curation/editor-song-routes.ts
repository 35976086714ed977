import { pageQuerySchema } from '@stuti/core/api/paging';
import {
  hiddenSongQuerySchema,
  songChangeSchema,
  songEditSchema,
  songRestoreSchema,
  songRevertSchema,
} from '@stuti/core/curation/curation-schemas';
import {
  createRestoredSong,
  createRevertedSong,
  isRestoration,
} from '@stuti/core/curation/song-changes';
import { applySongDraft } from '@stuti/core/submissions/song-draft';
import type { RevisionKind, Song, SongChangeRequest } from '@stuti/types';
import { Router, type RequestHandler } from 'express';
import type { Schema } from 'yup';
import { getCaller } from '../accounts/authentication';
import type { SongWrite } from '../catalog/save-songs';
import type { Database, Queryable } from '../database/pool';
import { createHttpError, createNotFoundError } from '../http/http-error';
import { getIdParameter, parseInput } from '../http/validation';
import { runCatalogTransaction } from './catalog-transaction';
import { mergeRestoredSong } from './duplicates/automatic-merges';
import { separateLaterDuplicates, separateDuplicate } from './duplicates/undo-merge';
import {
  getEditorSong,
  getRevisionSong,
  listHiddenSongs,
  listRevisions,
} from './editor-song-queries';
import { writeSong } from './write-song';

interface SongChange<Input> {
  client: Queryable;
  song: Song;
  input: Input;
  editorId: string;
}

export function createEditorSongRouter(database: Database, requireEditor: RequestHandler): Router {
  function createChangeHandler<Input extends SongChangeRequest>(
    kind: RevisionKind,
    schema: Schema<Input>,
    changeSong: (change: SongChange<Input>) => SongWrite | Promise<SongWrite>,
  ): RequestHandler {
    return async (request, response) => {
      const input = parseInput(schema, request.body);
      const editorId = getCaller(response).userId;
      const editorSong = await runCatalogTransaction(database, async (client) => {
        const { song } = await getEditorSong(client, getIdParameter(request));
        if (song.updatedAt !== input.baseUpdatedAt) throw createHttpError('stale_song');
        const changedSong = await changeSong({ client, song, input, editorId });
        const savedSong = await writeSong(client, changedSong, { kind, editorId });
        if (isRestoration(song, savedSong)) await mergeRestoredSong(client, savedSong);
        return getEditorSong(client, song.id);
      });
      response.json(editorSong);
    };
  }

  const router = Router();

  router.get('/editor/hidden-songs', requireEditor, async (request, response) => {
    response.json(
      await listHiddenSongs(database, parseInput(hiddenSongQuerySchema, request.query)),
    );
  });

  router.get('/editor/songs/:id', requireEditor, async (request, response) => {
    response.json(await getEditorSong(database, getIdParameter(request)));
  });

  router.get('/editor/songs/:id/revisions', requireEditor, async (request, response) => {
    const { page } = parseInput(pageQuerySchema, request.query);
    const { song } = await getEditorSong(database, getIdParameter(request));
    response.json(await listRevisions(database, song.id, page));
  });

  router.patch(
    '/editor/songs/:id',
    requireEditor,
    createChangeHandler('edit', songEditSchema, ({ song, input }) =>
      applySongDraft(song, input.songDraft),
    ),
  );

  router.post(
    '/editor/songs/:id/hide',
    requireEditor,
    createChangeHandler('hide', songChangeSchema, ({ song }) => ({ ...song, status: 'hidden' })),
  );

  router.post(
    '/editor/songs/:id/restore',
    requireEditor,
    createChangeHandler('restore', songRestoreSchema, ({ song, input }) => {
      const restoredSong = createRestoredSong(song, input.permission);
      if (!restoredSong) throw createHttpError('permission_required');
      return restoredSong;
    }),
  );

  router.post(
    '/editor/songs/:id/revert',
    requireEditor,
    createChangeHandler('revert', songRevertSchema, async ({ client, song, input, editorId }) => {
      const revisionSong = await getRevisionSong(client, song.id, input.revisionUpdatedAt);
      await separateLaterDuplicates(client, revisionSong, editorId);
      return createRevertedSong((await getEditorSong(client, song.id)).song, revisionSong);
    }),
  );

  router.delete(
    '/editor/songs/:id/merges/:duplicateId',
    requireEditor,
    async (request, response) => {
      const duplicateId = getIdParameter(request, 'duplicateId');
      const editorSong = await runCatalogTransaction(database, async (client) => {
        const { song, mergedSongs } = await getEditorSong(client, getIdParameter(request));
        if (!mergedSongs.some(({ id }) => id === duplicateId)) throw createNotFoundError('Merge');
        await separateDuplicate(client, song.id, duplicateId, getCaller(response).userId);
        return getEditorSong(client, song.id);
      });
      response.json(editorSong);
    },
  );

  return router;
}
