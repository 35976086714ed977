import type { Request, RequestHandler, Response } from 'express';
import type { ServerDependencies } from '../dependencies';
import { createHttpError, createNotFoundError } from '../http/http-error';
import { findSessionCaller, type Caller } from './session-queries';
import { createTokenSigner } from './tokens';

export type { Caller };

export interface Authentication {
  /** Answers 401 to a guest. */
  requireMember: RequestHandler;
  /** Answers 401 to a guest and 404 to a member. */
  requireEditor: RequestHandler;
  /** For public routes: a missing, expired or revoked token makes the caller a guest. */
  identifyCaller: RequestHandler;
  resolveAccessToken(token: string): Promise<Caller | null>;
}

/** Returns null for a guest. */
export function findCaller(response: Response): Caller | null {
  return response.locals.caller ?? null;
}

export function getCaller(response: Response): Caller {
  const caller = findCaller(response);
  if (!caller) throw createHttpError('unauthorized');
  return caller;
}

export function createAuthentication({ database, settings }: ServerDependencies): Authentication {
  const signer = createTokenSigner(settings.tokenSecret);

  // The session and role are read on every request, so revocation takes effect at once.
  async function resolveAccessToken(token: string): Promise<Caller | null> {
    const claims = await signer.verifyAccessToken(token);
    return claims && findSessionCaller(database, claims.sessionId);
  }

  async function loadCaller(request: Request, response: Response): Promise<void> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    response.locals.caller = token ? await resolveAccessToken(token) : null;
  }

  async function loadMember(request: Request, response: Response): Promise<Caller> {
    await loadCaller(request, response);
    return getCaller(response);
  }

  return {
    resolveAccessToken,
    async identifyCaller(request, response, next) {
      await loadCaller(request, response);
      next();
    },
    async requireMember(request, response, next) {
      await loadMember(request, response);
      next();
    },
    async requireEditor(request, response, next) {
      const { role } = await loadMember(request, response);
      if (role !== 'editor') throw createNotFoundError('Route');
      next();
    },
  };
}
