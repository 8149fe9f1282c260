import { tmpdir } from 'node:os';
import path from 'node:path';
import { UNREACHABLE_RATE_LIMITS } from '../../../../dev/server/rateLimits';
import { replaceDatabaseName } from '../../../../server/scripts/databaseAdministration.js';
import { loadDevelopmentConfig } from '../../../../server/scripts/developmentConfig.js';
import type { Config } from '../../../../server/src/config.js';
import { PREVIEW_ORIGINS, SERVER_PORT, SERVER_URL } from '../serverAddress';

/** The database and the directory are named after the port, so that parallel runs stay apart. */
export function loadTestConfig(): Config & { fileStore: { type: 'disk' } } {
  const config = loadDevelopmentConfig();
  const name = `terraquill_e2e_${SERVER_PORT}`;
  return {
    ...config,
    databaseUrl: replaceDatabaseName(config.databaseUrl, name),
    fileStore: { type: 'disk', directory: path.join(tmpdir(), name) },
    host: '127.0.0.1',
    port: SERVER_PORT,
    publicUrl: SERVER_URL,
    corsOrigins: PREVIEW_ORIGINS,
    hourlyRateLimits: UNREACHABLE_RATE_LIMITS,
  };
}
