import { pageQuerySchema } from '@stuti/core/api/paging';
import {
  batchCreationSchema,
  batchImportSchema,
  entryParameterSchema,
  entryQuerySchema,
  languageAnswerSchema,
} from '@stuti/core/curation/curation-schemas';
import { MAX_FILE_BYTES } from '@stuti/formats/limits';
import { raw, Router, type Request, type RequestHandler } from 'express';
import { getCaller } from '../../accounts/authentication';
import { runTransaction, type Database, type Queryable } from '../../database/pool';
import { HttpError } from '../../http/http-error';
import { getIdParameter, parseInput } from '../../http/validation';
import { addFiles } from './add-files';
import { createBatch, deleteBatch, getBatch, listBatches } from './batch-queries';
import { getEntry, listEntries, setEntryLanguage } from './entry-queries';
import { runImportStep } from './import-step';
import { runUndoStep } from './undo-step';

/** The largest file, and the zip headers around it. */
const MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 64 * 1024;

/** The body parser would read an oversized body to its end before it answers. */
const refuseLargeUpload: RequestHandler = (request, _response, next) => {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
    throw new HttpError(413, 'payload_too_large', `The body exceeds ${MAX_UPLOAD_BYTES} bytes.`);
  }
  next();
};

export function createImportRouter(database: Database, requireEditor: RequestHandler): Router {
  /** Changes a batch in one transaction, and answers with its new state. */
  function createBatchHandler(
    changeBatch: (client: Queryable, batchId: string, request: Request) => Promise<void>,
  ): RequestHandler {
    return async (request, response) => {
      const batchId = getIdParameter(request);
      await runTransaction(database, (client) => changeBatch(client, batchId, request));
      response.json(await getBatch(database, batchId));
    };
  }

  const router = Router();

  router.get('/editor/imports', requireEditor, async (request, response) => {
    response.json(await listBatches(database, parseInput(pageQuerySchema, request.query).page));
  });

  router.post('/editor/imports', requireEditor, async (request, response) => {
    const { name } = parseInput(batchCreationSchema, request.body);
    const batchId = await createBatch(database, name, getCaller(response).userId);
    response.status(201).json(await getBatch(database, batchId));
  });

  router.get('/editor/imports/:id', requireEditor, async (request, response) => {
    response.json(await getBatch(database, getIdParameter(request)));
  });

  router.delete('/editor/imports/:id', requireEditor, async (request, response) => {
    await runTransaction(database, (client) => deleteBatch(client, getIdParameter(request)));
    response.status(204).end();
  });

  router.get('/editor/imports/:id/entries', requireEditor, async (request, response) => {
    const query = parseInput(entryQuerySchema, request.query);
    response.json(await listEntries(database, getIdParameter(request), query));
  });

  router.get('/editor/imports/:id/entries/:index', requireEditor, async (request, response) => {
    const { index } = parseInput(entryParameterSchema, request.params);
    response.json(await getEntry(database, getIdParameter(request), index));
  });

  router.post(
    '/editor/imports/:id/files',
    requireEditor,
    refuseLargeUpload,
    raw({ limit: MAX_UPLOAD_BYTES, type: ['application/octet-stream', 'application/zip'] }),
    createBatchHandler((client, batchId, { body }) =>
      addFiles(client, batchId, Buffer.isBuffer(body) ? body : Buffer.alloc(0)),
    ),
  );

  router.put(
    '/editor/imports/:id/language',
    requireEditor,
    createBatchHandler((client, batchId, { body }) =>
      setEntryLanguage(client, batchId, parseInput(languageAnswerSchema, body)),
    ),
  );

  router.post(
    '/editor/imports/:id/import',
    requireEditor,
    createBatchHandler((client, batchId, { body }) =>
      runImportStep(client, batchId, parseInput(batchImportSchema, body).permission),
    ),
  );

  router.post('/editor/imports/:id/undo', requireEditor, createBatchHandler(runUndoStep));

  return router;
}
