import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { UNREACHABLE_RATE_LIMITS } from '../../../dev/server/rateLimits.js';
import { parseConfig, type Config } from '../../src/config.js';

/** The variables without a default, apart from DATABASE_URL. */
export const REQUIRED_ENVIRONMENT = {
  PUBLIC_URL: 'https://terraquill.test',
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  FILE_STORE: 'disk',
  FILES_DIRECTORY: path.join(tmpdir(), 'terraquill-test-unused'),
};

export function createTestConfig(overrides: Partial<Config>): Config {
  return {
    ...parseConfig({ ...REQUIRED_ENVIRONMENT, DATABASE_URL: 'postgres://127.0.0.1/unused' }),
    hourlyRateLimits: UNREACHABLE_RATE_LIMITS,
    ...overrides,
  };
}
