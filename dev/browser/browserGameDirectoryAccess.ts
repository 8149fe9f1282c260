import type { GameDirectoryAccess } from '../../src/services/gameDirectoryAccess';

export const browserGameDirectoryAccess: GameDirectoryAccess = {};
