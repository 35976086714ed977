import type { AuthSession, User } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { createHttpError } from '../http/http-error';
import { deleteSession, insertSession, recordRefresh } from './session-queries';
import { createTokenSigner } from './tokens';
import { findUser, isUserDeleted } from './user-queries';

const FIRST_GENERATION = 1;

interface SessionService {
  startSession(user: User): Promise<AuthSession>;
  refreshSession(refreshToken: string): Promise<AuthSession>;
  revokeSession(refreshToken: string): Promise<void>;
}

export function createSessionService(database: Queryable, tokenSecret: string): SessionService {
  const signer = createTokenSigner(tokenSecret);
  return {
    async startSession(user) {
      const sessionId = await insertSession(database, user.id);
      const claims = { sessionId, userId: user.id, generation: FIRST_GENERATION };
      return { ...(await signer.signTokens(claims)), user };
    },

    async refreshSession(refreshToken) {
      const claims = await signer.verifyRefreshToken(refreshToken);
      if (!claims) throw createHttpError('unauthorized');
      const userId = await recordRefresh(database, claims);
      const user = userId && (await findUser(database, userId));
      if (!user) {
        // A retired token in use means that it was copied, so the session ends for both holders.
        await deleteSession(database, claims.sessionId);
        const isDeleted = await isUserDeleted(database, claims.userId);
        throw createHttpError(isDeleted ? 'account_deleted' : 'unauthorized');
      }
      return {
        ...(await signer.signTokens({ ...claims, generation: claims.generation + 1 })),
        user,
      };
    },

    async revokeSession(refreshToken) {
      const claims = await signer.verifyRefreshToken(refreshToken);
      if (claims) await deleteSession(database, claims.sessionId);
    },
  };
}
