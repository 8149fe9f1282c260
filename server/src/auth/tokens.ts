import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../http/ApiError.js';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const MAXIMUM_CACHED_TOKEN_COUNT = 10_000;

interface TokenClaims {
  creatorId: string;
  expiresAtMs: number;
}

/** Reads a token with a valid signature, expired or not. Throws `token_invalid` for any other. */
export type TokenVerifier = (token: string) => Promise<TokenClaims>;

export async function signToken(
  creatorId: string,
  secret: string,
  currentTime: Date,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(creatorId)
    .setIssuedAt(currentTime)
    .setExpirationTime(new Date(currentTime.getTime() + TOKEN_LIFETIME_MS))
    .sign(Buffer.from(secret));
}

async function verifyToken(token: string, secret: string): Promise<TokenClaims> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'exp'],
      // No token has expired at this date. The caller checks expiresAtMs for each request.
      currentDate: new Date(0),
    });
    return { creatorId: String(payload.sub), expiresAtMs: Number(payload.exp) * 1000 };
  } catch {
    throw new ApiError('token_invalid', 'We could not sign you in. Please try again.');
  }
}

/** The verifier caches the claims of valid tokens, which depend on neither the time nor the database. */
export function createTokenVerifier(secret: string): TokenVerifier {
  const claimsByToken = new Map<string, TokenClaims>();
  return async (token) => {
    const claims = claimsByToken.get(token) ?? (await verifyToken(token, secret));
    if (claimsByToken.size >= MAXIMUM_CACHED_TOKEN_COUNT) {
      claimsByToken.clear();
    }
    claimsByToken.set(token, claims);
    return claims;
  };
}
