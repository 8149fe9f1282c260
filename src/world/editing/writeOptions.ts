import type { Tile } from '../tiles/tileTypes';
import { getPaintTiles, type Paint } from './paint';

export const MIRROR_MODES = ['off', 'left-right', 'top-bottom', 'both'] as const;
export type MirrorMode = (typeof MIRROR_MODES)[number];

export interface WriteOptions {
  readonly mirror: MirrorMode;
  /** Only cells that have a tile of this paint can change. */
  readonly replaceTarget?: Paint;
  /** Water cells cannot change. */
  readonly isLandOnly: boolean;
  /** Land that is painted into water gets a coast. */
  readonly isCoastEnabled: boolean;
}

export const DEFAULT_WRITE_OPTIONS: WriteOptions = {
  mirror: 'off',
  replaceTarget: undefined,
  isLandOnly: false,
  isCoastEnabled: false,
};

export function getMirrorAxes(mirror: MirrorMode): { isLeftRight: boolean; isTopBottom: boolean } {
  return {
    isLeftRight: mirror === 'left-right' || mirror === 'both',
    isTopBottom: mirror === 'top-bottom' || mirror === 'both',
  };
}

export function isWritable(tile: Tile, { replaceTarget, isLandOnly }: WriteOptions): boolean {
  const isTarget = !replaceTarget || getPaintTiles(replaceTarget).includes(tile);
  return isTarget && !(isLandOnly && tile.group === 'water');
}
