import type { ClientConfig, Pool, QueryConfig } from 'pg';

export interface HealthRepository {
  /** Rejects if the database is unreachable or does not answer in time. */
  checkConnection(): Promise<void>;
}

// pg accepts query_timeout per query, although @types/pg declares it only per client. On timeout
// the pool discards the connection.
const HEALTH_QUERY: QueryConfig & Pick<ClientConfig, 'query_timeout'> = {
  text: 'SELECT 1',
  query_timeout: 2000,
};

export function createPostgresHealthRepository(pool: Pool): HealthRepository {
  return {
    async checkConnection(): Promise<void> {
      await pool.query(HEALTH_QUERY);
    },
  };
}
