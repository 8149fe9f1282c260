import { Pool } from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 2000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, this event terminates the process. The pool discards the client itself.
  pool.on('error', (error) => {
    logger.warn({ err: error }, 'Idle database connection failed');
  });
  return pool;
}
