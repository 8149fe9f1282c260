import type { PlayedWorld } from '../project/playedWorld';
import type { TileGrid } from '../tileGrid';
import type { Kingdom } from './kingdom';

/** The part of a project or a draft that the kingdom rules read. */
export interface KingdomWorld extends Omit<TileGrid, 'heights'> {
  readonly name?: string;
  readonly kingdoms?: readonly Kingdom[];
  readonly playedWorld?: PlayedWorld;
}

/** A cell, or a zone of cells, with row 0 at the top. */
export interface Position {
  readonly x: number;
  readonly y: number;
}

export function getCapital(kingdom: Kingdom): Position {
  return { x: kingdom.capitalX, y: kingdom.capitalY };
}

export function getSquaredDistance(first: Position, second: Position): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return deltaX * deltaX + deltaY * deltaY;
}

/** Returns `world` as the kingdom `kingdomId` sees it: with only the other kingdoms. */
export function excludeKingdom(world: KingdomWorld, kingdomId: string | undefined): KingdomWorld {
  return { ...world, kingdoms: world.kingdoms?.filter(({ id }) => id !== kingdomId) };
}
