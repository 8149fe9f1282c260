import type { Point } from '../geometry';
import type { PlayedWorld } from '../project/playedWorld';
import type { TileGrid } from '../tileGrid';
import type { Kingdom } from './kingdom';

/** The part of a project or a draft that the kingdom rules read. */
export interface KingdomWorld extends Omit<TileGrid, 'heights'> {
  readonly name?: string;
  readonly kingdoms?: readonly Kingdom[];
  readonly playedWorld?: PlayedWorld;
}

export function getCapital(kingdom: Kingdom): Point {
  return { x: kingdom.capitalX, y: kingdom.capitalY };
}

/** Returns `world` as the kingdom `kingdomId` sees it: with only the other kingdoms. */
export function excludeKingdom(world: KingdomWorld, kingdomId: string | undefined): KingdomWorld {
  return { ...world, kingdoms: world.kingdoms?.filter(({ id }) => id !== kingdomId) };
}

/** Counts the kingdoms that the save will hold: those added here and those from the game. */
export function countKingdoms({
  kingdoms,
  playedWorld,
}: Pick<KingdomWorld, 'kingdoms' | 'playedWorld'>): number {
  return (kingdoms?.length ?? 0) + (playedWorld?.kingdoms.length ?? 0);
}
