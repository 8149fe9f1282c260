import { DatabaseError, type Pool, type PoolClient } from 'pg';
import { AccountDeletedError } from '../auth/AccountDeletedError.js';

const SQLSTATE_DEADLOCK = '40P01';
const MAXIMUM_ATTEMPT_COUNT = 3;

type TransactionBody<Result> = (client: PoolClient) => Promise<Result>;

async function attemptTransaction<Result>(
  pool: Pool,
  body: TransactionBody<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // A lost connection rejects the queries too. Without a listener it would terminate the process.
  const ignoreError = (): undefined => undefined;
  client.on('error', ignoreError);
  try {
    await client.query('BEGIN');
    const result = await body(client);
    await client.query('COMMIT');
    client.off('error', ignoreError).release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when it can no longer carry a ROLLBACK.
    client.release(true);
    throw error;
  }
}

/** Runs `body` in a transaction, again if PostgreSQL aborts it to resolve a deadlock. */
export async function runTransaction<Result>(
  pool: Pool,
  body: TransactionBody<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(pool, body);
    } catch (error) {
      const isDeadlock = error instanceof DatabaseError && error.code === SQLSTATE_DEADLOCK;
      if (!isDeadlock || attemptCount === MAXIMUM_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/**
 * Runs `body` in a transaction that holds the creator's row lock, so that one creator's writes and
 * the deletion of the account never interleave.
 */
export function runCreatorTransaction<Result>(
  pool: Pool,
  creatorId: string,
  body: TransactionBody<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      'SELECT FROM creators WHERE id = $1 FOR NO KEY UPDATE',
      [creatorId],
    );
    if (rowCount === 0) {
      throw new AccountDeletedError();
    }
    return body(client);
  });
}
