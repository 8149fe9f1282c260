import { BIOME_IDS } from './biomeRules';
import { COVER } from './coastline';
import { mergeSmallComponents } from './components';
import { blurField, measureDistances } from './fields';
import type { MapFrame } from './mapFrame';
import type { Samples } from './samples';

const NO_BIOME = BIOME_IDS.length;
const MINIMUM_BIOME_SHARE = 0.0003;
/** In cells: how far a river turns the desert green. */
const FLOODPLAIN_WIDTH = 1.5;

/** Returns an index into `BIOME_IDS` for each land cell. */
export function assignBiomes(frame: MapFrame, samples: Samples, cover: Uint8Array): Uint8Array {
  // The wide blur decides the regions, and the narrow one keeps the real detail of their borders.
  const votes = samples.biomeShares.map((shares) => {
    const detail = blurField(frame, shares, 0.8);
    return blurField(frame, shares, 3).map((vote, index) => vote + 0.6 * detail[index]);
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
