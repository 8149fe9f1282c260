import type { Logger } from 'pino';
import { createPostgresChallengeRepository } from './challenge/postgresRepository.js';
import type { Config } from './config.js';
import { createPostgresCreatorRepository } from './creators/postgresRepository.js';
import { createPool } from './database/pool.js';
import type { AppDependencies } from './dependencies.js';
import { openFileStore } from './files/openFileStore.js';
import { createPostgresUnreferencedFileRepository } from './files/postgresRepository.js';
import { createPostgresHealthRepository } from './health/repository.js';
import { createPostgresModerationRepository } from './moderation/postgresRepository.js';
import { createPostgresWorldRepository } from './worlds/postgresRepository.js';

/** Returns the dependencies that `config` describes. `close` ends the database connections. */
export async function openDependencies(
  config: Config,
  logger: Logger,
): Promise<AppDependencies & { close: () => Promise<void> }> {
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    logger,
    fileStore: await openFileStore(config.fileStore),
    getCurrentTime: () => new Date(),
    healthRepository: createPostgresHealthRepository(pool),
    creatorRepository: createPostgresCreatorRepository(pool),
    worldRepository: createPostgresWorldRepository(pool),
    moderationRepository: createPostgresModerationRepository(pool),
    challengeRepository: createPostgresChallengeRepository(pool),
    unreferencedFileRepository: createPostgresUnreferencedFileRepository(pool),
    close: () => pool.end(),
  };
}
