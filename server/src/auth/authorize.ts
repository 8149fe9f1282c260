import type { Creator } from '../creators/repository.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { Access } from '../http/operation.js';
import { AccountDeletedError } from './AccountDeletedError.js';
import type { TokenVerifier } from './tokens.js';

async function authenticate(
  { creatorRepository, getCurrentTime }: AppDependencies,
  verifyToken: TokenVerifier,
  authorizationHeader: string,
): Promise<Creator> {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const { creatorId, expiresAtMs } = await verifyToken(token);
  const creator = await creatorRepository.findCreator(creatorId);
  // Deletion takes precedence, because the app answers token_expired by registering again.
  if (!creator) {
    throw new AccountDeletedError();
  }
  if (getCurrentTime().getTime() >= expiresAtMs) {
    throw new ApiError('token_expired', 'Your session has ended. Please try again.');
  }
  return creator;
}

/** Returns the caller, if any. Throws unless the request satisfies `access`. */
export async function authorize(
  dependencies: AppDependencies,
  verifyToken: TokenVerifier,
  access: Access,
  authorizationHeader: string | undefined,
): Promise<Creator | undefined> {
  if (access === 'public' || (access === 'viewer' && !authorizationHeader)) {
    return undefined;
  }
  if (!authorizationHeader) {
    throw new ApiError('token_missing', 'You need to be signed in to do that.');
  }

  const caller = await authenticate(dependencies, verifyToken, authorizationHeader);
  if (caller.isBanned && (access === 'member' || access === 'staff')) {
    throw new ApiError(
      'account_banned',
      'This account is banned for breaking the community rules.',
    );
  }
  if (access === 'staff' && !caller.isModerator) {
    throw new ApiError('forbidden', 'Only staff can do that.');
  }
  return caller;
}
