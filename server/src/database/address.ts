import { Client } from 'pg';

/** Returns the `host:port/database` that pg resolves `databaseUrl` to. It holds no credentials. */
export function formatDatabaseAddress(databaseUrl: string): string {
  const { host, port, database = '' } = new Client(databaseUrl);
  return `${host}:${port}/${database}`;
}
