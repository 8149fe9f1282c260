import type { Repositories } from '../../../server/src/dependencies.js';
import { createChallengeRepository } from './challengeRepository.js';
import { createCreatorRepository } from './creatorRepository.js';
import { createModerationRepository } from './moderationRepository.js';
import { MemoryTables, type Synchronous } from './tables.js';
import { createUnreferencedFileRepository } from './unreferencedFileRepository.js';
import { createWorldRepository } from './worldRepository.js';

/** Makes each method return a promise of its result, or of its error. */
function promisifyMethods<Repository>(repository: Synchronous<Repository>): Repository {
  const methods = Object.entries<(...input: unknown[]) => unknown>(repository);
  return Object.fromEntries(
    methods.map(([name, method]) => [
      name,
      (...input: unknown[]) => Promise.resolve().then(() => method(...input)),
    ]),
  ) as Repository;
}

export function createMemoryRepositories(): Repositories {
  const tables = new MemoryTables();
  return {
    healthRepository: { checkConnection: () => Promise.resolve() },
    creatorRepository: promisifyMethods(createCreatorRepository(tables)),
    worldRepository: promisifyMethods(createWorldRepository(tables)),
    moderationRepository: promisifyMethods(createModerationRepository(tables)),
    challengeRepository: promisifyMethods(createChallengeRepository(tables)),
    unreferencedFileRepository: promisifyMethods(createUnreferencedFileRepository(tables)),
  };
}
