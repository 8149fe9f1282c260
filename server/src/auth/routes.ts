import { createHash } from 'node:crypto';
import { describeAccount } from '../creators/account.js';
import type { AppDependencies } from '../dependencies.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { registerDeviceOperation } from './schemas.js';
import { signToken } from './tokens.js';

/** A device ID is long and random, so it needs neither a salt nor a slow hash. */
function hashDeviceId(deviceId: string): string {
  return createHash('sha256').update(deviceId).digest('hex');
}

export function addAuthRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { config, creatorRepository, getCurrentTime } = dependencies;

  router.addRoute(registerDeviceOperation, async ({ body }) => {
    const currentTime = getCurrentTime();
    const creator = await creatorRepository.registerDevice(
      hashDeviceId(body.deviceId),
      currentTime,
    );
    return {
      token: await signToken(creator.id, config.tokenSecret, currentTime),
      me: await describeAccount(dependencies, creator),
    };
  });
}
