import { randomUUID, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const ALGORITHM = 'HS256';

interface AccessClaims {
  sessionId: string;
}

export interface RefreshClaims extends AccessClaims {
  /** Identifies a deleted account, whose session rows are gone. */
  userId: string;
  /** 1 at sign-in, and one more after each rotation. */
  generation: number;
  tokenId: string;
}

interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

interface TokenSigner {
  signTokens(claims: Omit<RefreshClaims, 'tokenId'>): Promise<TokenPair>;
  verifyAccessToken(token: string): Promise<AccessClaims | null>;
  verifyRefreshToken(token: string): Promise<RefreshClaims | null>;
}

export function createTokenSigner(tokenSecret: string): TokenSigner {
  // Imported once, because jose would import a raw secret again for every request.
  const signingKey = subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  async function verifyToken<Claims>(token: string, audience: string): Promise<Claims | null> {
    try {
      const options = { audience, algorithms: [ALGORITHM] };
      return (await jwtVerify<Claims>(token, await signingKey, options)).payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    async signTokens({ sessionId, userId, generation }) {
      const accessToken = await new SignJWT({ sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience('access')
        .setIssuedAt()
        .setExpirationTime(ACCESS_TOKEN_LIFETIME)
        .sign(await signingKey);
      // A refresh token expires with its session row.
      const refreshClaims = { sessionId, userId, generation, tokenId: randomUUID() };
      const refreshToken = await new SignJWT(refreshClaims)
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience('refresh')
        .sign(await signingKey);
      return { accessToken, refreshToken };
    },
    verifyAccessToken: (token) => verifyToken(token, 'access'),
    verifyRefreshToken: (token) => verifyToken(token, 'refresh'),
  };
}
