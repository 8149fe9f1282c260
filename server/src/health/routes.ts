import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { getHealthOperation } from './schemas.js';

export function addHealthRoutes(router: ApiRouter, { healthRepository }: AppDependencies): void {
  router.addRoute(getHealthOperation, async () => {
    try {
      await healthRepository.checkConnection();
    } catch (cause) {
      throw new ApiError(
        'database_unavailable',
        'Online features are unavailable right now. Please try again soon.',
        { cause },
      );
    }
    return { status: 'ok' as const };
  });
}
