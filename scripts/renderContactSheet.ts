import { writeFileSync } from 'node:fs';
import { Command } from 'commander';
import { PNG } from 'pngjs';
import { generateWorld } from '../src/world/generation/generateWorld';
import {
  DEFAULT_GEN_PARAMS,
  genParamsSchema,
  seedSchema,
  SLIDER_IDS,
} from '../src/world/generation/genParams';
import { renderGridImage } from '../src/world/rgbaImage';
import { runTaskSync } from '../src/world/task';
import { createPng } from './nodePngEncoder';

const SETTING_NAMES = ['layout', 'theme', 'size', 'seed', ...SLIDER_IDS] as const;
const DEFAULT_SETTINGS = { ...DEFAULT_GEN_PARAMS, seed: 'river42' };
const GUTTER_PIXELS = 4;

type SettingName = (typeof SETTING_NAMES)[number];
type Options = Partial<Record<SettingName, string>> & { columns: string; pixels: string };
type Settings = Record<string, unknown>;

/** Returns every combination of the listed values; the last setting varies fastest. */
function listCombinations(options: Options): Settings[] {
  return SETTING_NAMES.reduce<Settings[]>(
    (combinations, name) => {
      const isNumeric = typeof DEFAULT_SETTINGS[name] === 'number';
      const values = (options[name] ?? String(DEFAULT_SETTINGS[name])).split(',');
      return combinations.flatMap((settings) =>
        values.map((value) => ({ ...settings, [name]: isNumeric ? Number(value) : value })),
      );
    },
    [DEFAULT_SETTINGS],
  );
}

function renderWorld(settings: Settings, sidePixels: number): PNG {
  const task = generateWorld(seedSchema.parse(settings.seed), genParamsSchema.parse(settings));
  const size = { width: sidePixels, height: sidePixels };
  return createPng(renderGridImage(runTaskSync(task), size));
}

function writeContactSheet(outputPath: string, options: Options): void {
  const combinations = listCombinations(options);
  const sidePixels = Number(options.pixels);
  const pitch = sidePixels + GUTTER_PIXELS;
  const columnCount = Math.min(Number(options.columns), combinations.length);
  const sheet = new PNG({
    width: columnCount * pitch - GUTTER_PIXELS,
    height: Math.ceil(combinations.length / columnCount) * pitch - GUTTER_PIXELS,
  });
  combinations.forEach((settings, index) => {
    const left = (index % columnCount) * pitch;
    const top = Math.floor(index / columnCount) * pitch;
    renderWorld(settings, sidePixels).bitblt(sheet, 0, 0, sidePixels, sidePixels, left, top);
  });
  writeFileSync(outputPath, PNG.sync.write(sheet));
}

const command = new Command()
  .description('Draws one generated world for each combination of the listed settings')
  .argument('<output-path>', 'PNG file to write')
  .option('--columns <count>', 'worlds in a row', '4')
  .option('--pixels <count>', 'side of one world in pixels', '384');
for (const name of SETTING_NAMES) {
  command.option(`--${name} <values>`, `comma-separated list (default: ${DEFAULT_SETTINGS[name]})`);
}
command.action(writeContactSheet).parse();
