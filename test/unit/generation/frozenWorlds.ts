import { createHash } from 'node:crypto';
import type { GenParams } from '../../../src/world/generation/genParams';
import { TILES } from '../../../src/world/tiles/tileCatalog';

type FrozenWorld = [seed: string, settings: Partial<GenParams>, expectedHash: string];

/** The output of generator version 1. Shared seeds depend on it, so no hash may ever change. */
export const FROZEN_WORLDS: FrozenWorld[] = [
  ['river42', { layout: 'continents', size: 'medium' }, '471750728560408b'],
  ['river42', { layout: 'islands', theme: 'fantasy' }, '3ec93f1910decd75'],
  ['river42', { layout: 'archipelago', theme: 'candy' }, '8772f35421b26f4e'],
  ['river42', { layout: 'pangaea', theme: 'frozen' }, '8be7b0548602e60a'],
  ['river42', { layout: 'twin-lands', theme: 'desert' }, '0acc4e48a9880131'],
  ['river42', { layout: 'ring-atoll', theme: 'cursed' }, '27400de2923c86af'],
  ['river42', { layout: 'lake-land', theme: 'chaos', size: 'large' }, '495abe9915d38a4c'],
  ['世界 é', { layout: 'continents', theme: 'chaos', land: 0, climate: 100 }, '7067c56eae19d14a'],
  ['oak7', { layout: 'islands', theme: 'cursed', land: 100, climate: 0 }, '4ba8d5374bf448eb'],
  ['oak7', { layout: 'archipelago', theme: 'desert', rivers: 100, rain: 100 }, 'd47e25ad36c4b499'],
  ['oak7', { layout: 'pangaea', theme: 'natural', rivers: 0, rain: 0 }, 'fb7f1f2aad128c88'],
  ['oak7', { layout: 'twin-lands', theme: 'fantasy', mountains: 0, land: 83 }, '7c94310f4cbd08cf'],
  [
    'oak7',
    { layout: 'ring-atoll', theme: 'frozen', mountains: 100, climate: 90 },
    '1c81c5d93bad00ff',
  ],
  ['oak7', { layout: 'lake-land', theme: 'candy', land: 17, rivers: 29 }, 'f9538ee681a9c8cf'],
  // The layout's rule rejects the first land mask of this seed.
  ['t64', { layout: 'twin-lands' }, 'f7b45e4d19da21d3'],
];

/** Hashes tile keys, since catalog indexes may change between releases. */
export function hashGrid(grid: { tiles: ArrayLike<number>; heights: ArrayLike<number> }): string {
  return createHash('sha256')
    .update(Array.from(grid.tiles, (tileIndex) => TILES[tileIndex].key).join())
    .update(Uint8Array.from(grid.heights))
    .digest('hex')
    .slice(0, 16);
}
