import {
  codeRequestSchema,
  profileSchema,
  refreshRequestSchema,
  sessionRequestSchema,
} from '@stuti/core/accounts/account-schemas';
import type { User } from '@stuti/types';
import { Router, type Response } from 'express';
import type { ServerDependencies } from '../dependencies';
import { createHttpError } from '../http/http-error';
import { parseInput } from '../http/validation';
import { exportAccount } from './account-export';
import { createAuthentication, getCaller } from './authentication';
import { createSessionService } from './sessions';
import { createCodeService } from './sign-in-codes';
import { deleteUser, findOrCreateUser, findUser, updateProfile } from './user-queries';

export function createAccountRouter(dependencies: ServerDependencies): Router {
  const { database, settings } = dependencies;
  const { requireMember } = createAuthentication(dependencies);
  const codes = createCodeService(dependencies);
  const sessions = createSessionService(database, settings.tokenSecret);
  const router = Router();

  async function getCurrentUser(response: Response): Promise<User> {
    const user = await findUser(database, getCaller(response).userId);
    if (!user) throw createHttpError('unauthorized');
    return user;
  }

  router.post('/auth/code', async (request, response) => {
    const { email, language } = parseInput(codeRequestSchema, request.body);
    await codes.sendCode(email, language, request.ip ?? '');
    response.sendStatus(204);
  });

  router.post('/auth/session', async (request, response) => {
    const { email, code, initialProfile } = parseInput(sessionRequestSchema, request.body);
    await codes.redeemCode(email, code, request.ip ?? '');
    const user = await findOrCreateUser(database, email, initialProfile);
    response.json(await sessions.startSession(user));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    response.json(await sessions.refreshSession(refreshToken));
  });

  router.post('/auth/revoke', async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    await sessions.revokeSession(refreshToken);
    response.sendStatus(204);
  });

  router.get('/me', requireMember, async (_request, response) => {
    response.json(await getCurrentUser(response));
  });

  router.patch('/me', requireMember, async (request, response) => {
    const changes = parseInput(profileSchema, request.body);
    const user = await updateProfile(database, getCaller(response).userId, changes);
    if (!user) throw createHttpError('unauthorized');
    response.json(user);
  });

  router.get('/me/export', requireMember, async (_request, response) => {
    response.json(await exportAccount(database, await getCurrentUser(response)));
  });

  router.delete('/me', requireMember, async (_request, response) => {
    const user = await getCurrentUser(response);
    await codes.deleteEmailRecords(user.email);
    await deleteUser(database, user.id);
    response.sendStatus(204);
  });

  return router;
}
