import type { GameDirectoryAccess } from '../gameDirectoryAccess';

export const deviceGameDirectoryAccess: GameDirectoryAccess = {};
