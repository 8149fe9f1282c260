import type { Logger } from 'pino';
import { createPostgresChallengeRepository } from './challenge/postgresRepository.js';
import type { Config } from './config.js';
import { createPostgresCreatorRepository } from './creators/postgresRepository.js';
import { createPool } from './database/pool.js';
import type { AppDependencies } from './dependencies.js';
import { createDiskFileStore } from './files/diskFileStore.js';
import { createPostgresHealthRepository } from './health/repository.js';
import { createPostgresModerationRepository } from './moderation/postgresRepository.js';
import { createPostgresWorldRepository } from './worlds/postgresRepository.js';

/** Returns the dependencies on PostgreSQL and the disk. `close` ends the database connections. */
export function openDependencies(
  config: Config,
  logger: Logger,
): AppDependencies & { close: () => Promise<void> } {
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    logger,
    fileStore: createDiskFileStore(config.filesDirectory),
    getCurrentTime: () => new Date(),
    healthRepository: createPostgresHealthRepository(pool),
    creatorRepository: createPostgresCreatorRepository(pool),
    worldRepository: createPostgresWorldRepository(pool),
    moderationRepository: createPostgresModerationRepository(pool),
    challengeRepository: createPostgresChallengeRepository(pool),
    close: () => pool.end(),
  };
}
