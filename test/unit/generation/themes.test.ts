import { THEME_IDS, type ThemeId } from '../../../src/world/generation/genParams';
import { THEMES } from '../../../src/world/generation/themes';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { getWorld } from './generatedWorlds';
import { countCells, isLand, measureAgreement } from './worldMeasurements';

const SEED = 'river42';

const TYPICAL_BIOMES: [ThemeId, RegExp][] = [
  ['natural', /grass|birch|clover|jungle|savanna/],
  ['fantasy', /enchanted|celestial|crystal|mushroom|flower/],
  ['candy', /candy|lemon/],
  ['frozen', /permafrost|frozen/],
  ['desert', /desert|savanna/],
  ['cursed', /corrupted|infernal|wasteland/],
];

describe('a theme', () => {
  it.each(THEME_IDS)('%s has only biomes and snow, never explosives or goo', (theme) => {
    const biomeTiles = THEMES[theme].biomes.flat().flatMap(({ low, high }) => [low, high]);
    const worldTiles = [...new Set(getWorld(SEED, { theme }).tiles)].map((index) => TILES[index]);
    for (const { kind } of [...biomeTiles, ...worldTiles]) {
      expect(['terrain', 'biome', 'snow']).toContain(kind);
    }
  });

  it.each(TYPICAL_BIOMES)('%s covers most soil with its typical biomes', (theme, pattern) => {
    const world = getWorld(SEED, { theme });
    const soilCellCount = countCells(world, (tile) => tile.key.startsWith('soil'));
    expect(countCells(world, (tile) => pattern.test(tile.key)) / soilCellCount).toBeGreaterThan(
      0.5,
    );
  });

  it('chaos has more kinds of tile than any other', () => {
    const countTileKinds = (theme: ThemeId) => new Set(getWorld(SEED, { theme }).tiles).size;
    const otherCounts = THEME_IDS.filter((theme) => theme !== 'chaos').map(countTileKinds);
    expect(countTileKinds('chaos')).toBeGreaterThan(Math.max(...otherCounts));
  });

  it.each(THEME_IDS)('%s keeps the coasts of the natural theme', (theme) => {
    expect(measureAgreement(getWorld(SEED), getWorld(SEED, { theme }), isLand)).toBeGreaterThan(
      0.98,
    );
  });
});
