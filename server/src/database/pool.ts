import { Pool } from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 2000;
/** Shorter than the app's timeout of 10 seconds. */
const QUERY_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // When the network drops a connection silently, the first timeout frees its slot in the pool,
    // and the other two make PostgreSQL release its locks.
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    // Starting a parallel worker or the JIT compiler takes longer than any query of this server.
    // Memoize allocates a hash table for all creators before it joins the few rows of a page.
    options: '-c max_parallel_workers_per_gather=0 -c jit=off -c enable_memoize=off',
  });
  // Without a listener, this event terminates the process. The pool discards the client itself.
  pool.on('error', (error) => {
    logger.warn({ err: error }, 'Idle database connection failed');
  });
  return pool;
}
