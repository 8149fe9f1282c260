import type { Config } from '../../server/src/config.js';

const LIMIT = 1_000_000;

/** Limits that neither seeding nor a test run reaches. */
export const UNREACHABLE_RATE_LIMITS: Config['hourlyRateLimits'] = {
  registration: LIMIT,
  upload: LIMIT,
  report: LIMIT,
  codeLookup: LIMIT,
};
