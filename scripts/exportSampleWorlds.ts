import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import { createGeneratedDraft } from '../src/world/generation/generatedDraft';
import { generateWorld } from '../src/world/generation/generateWorld';
import {
  DEFAULT_GEN_PARAMS,
  LAYOUT_IDS,
  SIZE_IDS,
  SLIDER_IDS,
  SLIDER_MAXIMUM,
  THEME_IDS,
} from '../src/world/generation/genParams';
import { createRandom, pickInteger, pickItem } from '../src/world/random';
import { removePadding } from '../src/world/saveFormat/chunks';
import { SLOT_COUNT } from '../src/world/saveFormat/slots';
import { runTaskSync } from '../src/world/task';
import { createRandomSetup } from './sampleWorlds';
import { writeWorldZip } from './world/zipOutput';

const MAXIMUM_CROP_LENGTH = 100;

async function exportSampleWorld(slot: number, outputDirectory: string): Promise<void> {
  const seed = `sample${slot}`;
  const random = createRandom(seed);
  const params = {
    ...DEFAULT_GEN_PARAMS,
    ...Object.fromEntries(SLIDER_IDS.map((id) => [id, pickInteger(random, 0, SLIDER_MAXIMUM)])),
    layout: LAYOUT_IDS[slot % LAYOUT_IDS.length],
    size: SIZE_IDS[slot % SIZE_IDS.length],
    theme: pickItem(random, THEME_IDS),
  };
  const grid = runTaskSync(generateWorld(seed, params));
  // Every second map is cut to a size that is neither square nor a multiple of 64.
  const pickCropLength = (): number => (slot % 2) * pickInteger(random, 1, MAXIMUM_CROP_LENGTH);
  const size = { width: grid.width - pickCropLength(), height: grid.height - pickCropLength() };
  const generatedDraft = createGeneratedDraft(seed, params, removePadding(grid, size));
  const { draft, customMods } = createRandomSetup(generatedDraft, random);
  await writeWorldZip(draft, {
    output: path.join(outputDirectory, `${seed}.zip`),
    slot,
    customMods,
  });
}

void program
  .description('Write one seeded world zip per slot, over a range of maps, kingdoms and mods.')
  .argument('<output-directory>')
  .action(async (outputDirectory: string) => {
    await mkdir(outputDirectory, { recursive: true });
    for (let slot = 1; slot <= SLOT_COUNT; slot++) {
      await exportSampleWorld(slot, outputDirectory);
    }
  })
  .parseAsync();
