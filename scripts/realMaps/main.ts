import { mkdirSync, writeFileSync } from 'node:fs';
import { Command } from 'commander';
import { SIZE_IDS, type SizeId } from '../../src/world/generation/genParams';
import { REGION_IDS, type RegionId } from '../../src/world/realMaps/regions';
import { renderGridImage } from '../../src/world/rgbaImage';
import { encodePngOnNode } from '../nodePngEncoder';
import { readEarthData } from './earthData';
import { encodeStoredGrid } from './gridEncoding';
import { createMapFrame } from './mapFrame';
import { sampleEarth } from './samples';
import { buildTerrain } from './terrain';

const IMAGE_DIRECTORY = 'assets/real-maps';
const GRID_DIRECTORY = `${IMAGE_DIRECTORY}/grids`;
const LOADERS_PATH = 'src/world/realMaps/gridLoaders.generated.ts';

function getGridPath(regionId: RegionId, size: SizeId): string {
  return `${GRID_DIRECTORY}/${regionId}-${size}.json`;
}

/** Bundlers need a literal path in each `require`, and evaluate its module at the first call. */
function formatLoadersModule(): string {
  const entryLines = REGION_IDS.flatMap((regionId) => [
    `  '${regionId}': {`,
    ...SIZE_IDS.map(
      (size) => `    ${size}: () => require('../../../${getGridPath(regionId, size)}'),`,
    ),
    '  },',
  ]);
  return `// Written by \`npm run generate:real-maps\`.
import type { SizeId } from '../generation/genParams';
import type { RegionId } from './regions';
import type { StoredGrid } from './storedGrid';

export const GRID_LOADERS: Record<RegionId, Record<SizeId, () => StoredGrid>> = {
${entryLines.join('\n')}
};
`;
}

function writeRealMaps(sourceDirectory: string): void {
  const earth = readEarthData(sourceDirectory);
  mkdirSync(GRID_DIRECTORY, { recursive: true });
  for (const regionId of REGION_IDS) {
    for (const size of SIZE_IDS) {
      const frame = createMapFrame(regionId, size);
      const grid = buildTerrain(frame, sampleEarth(frame, earth), earth.rivers);
      writeFileSync(getGridPath(regionId, size), `${JSON.stringify(encodeStoredGrid(grid))}\n`);
      if (size === 'large') {
        writeFileSync(`${IMAGE_DIRECTORY}/${regionId}.png`, encodePngOnNode(renderGridImage(grid)));
      }
      console.log(getGridPath(regionId, size));
    }
  }
  writeFileSync(LOADERS_PATH, formatLoadersModule());
}

new Command('generate:real-maps')
  .description('Builds the grids and previews of the real maps.')
  .argument('<source-directory>', 'directory of the files that docs/real-maps.md lists')
  .action(writeRealMaps)
  .parse();
