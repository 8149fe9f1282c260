import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, onTestFinished, vi } from 'vitest';
import { createMemoryFileStore } from '../../../dev/server/memory/fileStore.js';
import { createMemoryRepositories } from '../../../dev/server/memory/repositories.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  executeSql,
  runMigrations,
} from '../../scripts/databaseAdministration.js';
import { createApp } from '../../src/app.js';
import { createHttpServer } from '../../src/http/httpServer.js';
import type { Config } from '../../src/config.js';
import { deleteAbandonedFiles } from '../../src/files/cleanup.js';
import { createLogger } from '../../src/logger.js';
import { createModerationCommand } from '../../src/moderation/command.js';
import { openDependencies } from '../../src/openDependencies.js';
import { ApiClient } from './apiClient.js';
import { createMemoryLogger } from './app.js';
import { createTestConfig } from './config.js';
import { generateDatabaseUrl } from './database.js';
import { listenOnLoopback } from './listen.js';

export const START_TIME = '2027-03-10T12:00:00.000Z';

/** Makes a new directory the temporary one of the current test, so that stray uploads show. */
async function isolateTemporaryDirectory(): Promise<string> {
  vi.unstubAllEnvs();
  const directory = await mkdtemp(path.join(tmpdir(), 'terraquill-test-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Serves the API until the current test ends: on `databaseUrl`, or in memory without one. */
async function startApi(databaseUrl: string | undefined, configOverrides: Partial<Config> = {}) {
  const directory = await isolateTemporaryDirectory();
  const { logger, getLog } = createMemoryLogger();
  const config = createTestConfig({
    databaseUrl,
    fileStore: { type: 'disk', directory },
    ...configOverrides,
  });
  const memoryFiles = new Map<string, Buffer>();
  let currentTime = new Date(START_TIME);
  const dependencies = {
    ...(await openDependencies(config, logger)),
    ...(!databaseUrl && {
      ...createMemoryRepositories(),
      fileStore: createMemoryFileStore(memoryFiles),
    }),
    getCurrentTime: () => currentTime,
  };
  onTestFinished(dependencies.close);
  if (databaseUrl) {
    await executeSql(databaseUrl, 'DELETE FROM creators; DELETE FROM unreferenced_files');
  }

  const port = await listenOnLoopback(createHttpServer(createApp(dependencies)));
  const guest = new ApiClient(`http://127.0.0.1:${port}`);

  const register = (deviceId?: string) => guest.register(deviceId);

  return {
    dependencies,
    directory,
    guest,
    getLog,
    register,
    registerMany: (count: number) => Promise.all(Array.from({ length: count }, () => register())),
    setTime(time: string) {
      currentTime = new Date(time);
    },
    /** Runs the cleanup a day later, when every reservation has expired. */
    deleteAbandonedFilesLater: () =>
      deleteAbandonedFiles({
        ...dependencies,
        getCurrentTime: () => new Date(currentTime.getTime() + 86_400_000),
      }),
    /** Lists stored files and leftover uploads alike. */
    async listFiles() {
      const entries = await readdir(directory, { recursive: true, withFileTypes: true });
      const diskNames = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
      return [...diskNames, ...[...memoryFiles.keys()].map((key) => path.basename(key))].sort();
    },
    /** Runs the moderation command and returns its output. */
    async moderate(...commandArguments: string[]) {
      const lines: string[] = [];
      const printLine = (line: string) => lines.push(line);
      const command = createModerationCommand({ ...dependencies, printLine });
      await command.parseAsync(commandArguments, { from: 'user' });
      return lines;
    },
  };
}

export type TestApi = Awaited<ReturnType<typeof startApi>>;
type StartApi = (configOverrides?: Partial<Config>) => Promise<TestApi>;

/** Gives the enclosing suite one migrated database, which `startApi` empties for each test. */
export function setUpPostgresApi(): { startApi: StartApi; databaseUrl: string } {
  const databaseUrl = generateDatabaseUrl();
  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await runMigrations(databaseUrl, 'up', createLogger('silent'));
  });
  afterAll(() => dropDatabase(databaseUrl));
  return { databaseUrl, startApi: (overrides) => startApi(databaseUrl, overrides) };
}

/** Runs the tests of `defineTests` on the PostgreSQL repositories and on the in-memory ones. */
export function describeContract(defineTests: (startApi: StartApi) => void) {
  describe('on PostgreSQL', () => {
    defineTests(setUpPostgresApi().startApi);
  });
  describe('in memory', () => {
    defineTests((overrides) => startApi(undefined, overrides));
  });
}
