import { Router } from 'express';
import { ApiError } from '../http/ApiError.js';
import type { HealthRepository } from './repository.js';
import { getHealthOperation } from './schemas.js';

export function createHealthRouter(healthRepository: HealthRepository): Router {
  const router = Router();

  router.get(getHealthOperation.path, async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      await healthRepository.checkConnection();
    } catch (cause) {
      throw new ApiError(
        'database_unavailable',
        'Online features are unavailable right now. Please try again soon.',
        { cause },
      );
    }
    response.json({ status: 'ok' });
  });

  return router;
}
