export type GameDirectoryAccess = object;
