import { createRandom } from '../../src/world/random';
import { BIOME_IDS } from './biomeRules';
import { COVER } from './coastline';
import { mergeSmallComponents } from './connectedComponents';
import { blurField, createField, measureDistances, type Field } from './fields';
import type { MapFrame } from './mapFrame';
import type { Samples } from './samples';

const NO_BIOME = BIOME_IDS.length;
const BORDER_ROUGHNESS = 12;
const MINIMUM_BIOME_SHARE = 0.0003;
/** In cells: how far a river turns the desert green. */
const FLOODPLAIN_WIDTH = 1.5;

/** Seeded noise around 1 that roughens the straight borders of climate zones. */
function createBorderNoise(frame: MapFrame, biomeId: string): Field {
  const random = createRandom(biomeId, 'border');
  const whiteNoise = createField(frame, () => random() - 0.5);
  return blurField(frame, whiteNoise, 2).map((noise) => Math.exp(BORDER_ROUGHNESS * noise));
}

/** Returns an index into `BIOME_IDS` for each land cell. */
export function assignBiomes(frame: MapFrame, samples: Samples, cover: Uint8Array): Uint8Array {
  // The wide blur decides the regions, and the narrow one keeps the real detail of their borders.
  const votes = samples.biomeShares.map((shares, biome) => {
    const noise = createBorderNoise(frame, BIOME_IDS[biome]);
    const detail = blurField(frame, shares, 0.8);
    return blurField(frame, shares, 3).map(
      (vote, index) => vote * noise[index] + 0.5 * detail[index],
    );
  });
  const biomes = cover.map((value, index) => {
    const cellVotes = votes.map((field) => field[index]);
    return value === COVER.water ? NO_BIOME : cellVotes.indexOf(Math.max(...cellVotes));
  });
  mergeSmallComponents(
    frame,
    biomes,
    (biome) => (biome === NO_BIOME ? 0 : Math.max(24, MINIMUM_BIOME_SHARE * cover.length)),
    (_, otherBiome) => otherBiome !== NO_BIOME,
  );
  const riverDistances = measureDistances(frame, (index) => cover[index] === COVER.river);
  return biomes.map((biome, index) =>
    BIOME_IDS[biome] === 'desert' && riverDistances[index] < FLOODPLAIN_WIDTH
      ? BIOME_IDS.indexOf('grass')
      : biome,
  );
}
