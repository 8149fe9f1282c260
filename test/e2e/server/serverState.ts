import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { components } from '../../../src/api/schema.generated';
import { SERVER_URL } from './serverAddress';

/** The commands need the server's packages and ES modules, so they run in their own process. */
async function runServerCommand(fileName: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    path.join(__dirname, 'commands', fileName),
    ...commandArguments,
  ]);
  return stdout;
}

/** Runs one statement in the test server's database and returns its rows. */
export async function executeServerSql<Row>(sql: string, values: unknown[] = []): Promise<Row[]> {
  return JSON.parse(
    await runServerCommand('executeSql.ts', [sql, JSON.stringify(values)]),
  ) as Row[];
}

/** Gives the creator a streak of `dayCount` that was last scored on the server's yesterday. */
export async function arrangeStreak(creatorId: string, dayCount: number): Promise<void> {
  const response = await fetch(`${SERVER_URL}/challenge/today`);
  const { date } = (await response.json()) as components['schemas']['Challenge'];
  await executeServerSql(
    `INSERT INTO challenge_entries (creator_id, date, score)
     SELECT $1, $2::date - days_ago, 500 FROM generate_series(1, $3::integer) AS days_ago`,
    [creatorId, date, dayCount],
  );
}
