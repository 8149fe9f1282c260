import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../http/ApiError.js';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given the bytes of the secret, jose would import them as a key for every request. */
function getKey(secret: string): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keysBySecret.get(secret) ??
    webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  keysBySecret.set(secret, key);
  return key;
}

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
    .sign(await getKey(secret));
}

/** Reads a token with a valid signature, expired or not. Throws `token_invalid` for any other. */
export async function verifyToken(
  token: string,
  secret: string,
  currentTime: Date,
): Promise<{ creatorId: string; isExpired: boolean }> {
  try {
    const { payload } = await jwtVerify(token, await getKey(secret), {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'exp'],
      currentDate: currentTime,
    });
    return { creatorId: String(payload.sub), isExpired: false };
  } catch (error) {
    // jose checks the expiry after the signature.
    if (error instanceof errors.JWTExpired) {
      return { creatorId: String(error.payload.sub), isExpired: true };
    }
    throw new ApiError('token_invalid', 'We could not sign you in. Please try again.');
  }
}
