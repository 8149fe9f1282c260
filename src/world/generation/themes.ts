import { getBiome } from '../tiles/tileCatalog';
import type { ThemeId } from './genParams';

export const THEMES: Readonly<Record<ThemeId, { name: string; swatchColor: string }>> = {
  natural: { name: 'Natural', swatchColor: getBiome('grass').low.color },
  fantasy: { name: 'Fantasy', swatchColor: getBiome('celestial').low.color },
  candy: { name: 'Candy', swatchColor: getBiome('candy').low.color },
  frozen: { name: 'Frozen', swatchColor: getBiome('permafrost').high.color },
  desert: { name: 'Desert', swatchColor: getBiome('desert').low.color },
  cursed: { name: 'Cursed', swatchColor: getBiome('corrupted').low.color },
  chaos: { name: 'Chaos', swatchColor: getBiome('lemon').low.color },
};
