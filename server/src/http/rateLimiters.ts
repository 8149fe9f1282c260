import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from './ApiError.js';

import type { CallerLocals, RateLimitName } from './operation.js';

const WINDOW_MS = 60 * 60 * 1000;

function createRateLimiter(limit: number, message: string, isPerCreator: boolean): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request, response) => {
      const { caller } = response.locals as CallerLocals;
      return isPerCreator && caller ? caller.id : ipKeyGenerator(request.ip ?? '');
    },
    handler: (_request, _response, next) => {
      next(new ApiError('rate_limited', `${message} Please try again later.`));
    },
  });
}

export function createRateLimiters(
  limits: Record<RateLimitName, number>,
): Record<RateLimitName, RequestHandler> {
  return {
    registration: createRateLimiter(limits.registration, 'Too many sign-ins from here.', false),
    codeLookup: createRateLimiter(limits.codeLookup, 'You have tried too many codes.', false),
    upload: createRateLimiter(limits.upload, 'You have sent too many worlds.', true),
    report: createRateLimiter(limits.report, 'You have sent too many reports.', true),
  };
}
