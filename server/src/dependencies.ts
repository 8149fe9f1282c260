import type { Logger } from 'pino';
import type { ChallengeRepository } from './challenge/repository.js';
import type { Config } from './config.js';
import type { CreatorRepository } from './creators/repository.js';
import type { FileStore } from './files/fileStore.js';
import type { UnreferencedFileRepository } from './files/repository.js';
import type { HealthRepository } from './health/repository.js';
import type { ModerationRepository } from './moderation/repository.js';
import type { WorldRepository } from './worlds/repository.js';

export interface Repositories {
  healthRepository: HealthRepository;
  creatorRepository: CreatorRepository;
  worldRepository: WorldRepository;
  moderationRepository: ModerationRepository;
  challengeRepository: ChallengeRepository;
  unreferencedFileRepository: UnreferencedFileRepository;
}

export interface AppDependencies extends Repositories {
  config: Pick<
    Config,
    'publicUrl' | 'tokenSecret' | 'corsOrigins' | 'trustedProxies' | 'hourlyRateLimits'
  >;
  logger: Logger;
  fileStore: FileStore;
  getCurrentTime: () => Date;
}
