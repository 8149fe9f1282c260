import { type Command, Option } from 'commander';
import { z } from 'zod';
import { DEFAULT_GEN_PARAMS, SIZE_IDS, type SizeId } from '../../src/world/generation/genParams';
import { loadRealMap } from '../../src/world/realMaps/loadRealMap';
import { REGION_IDS, type RegionId } from '../../src/world/realMaps/regions';
import { runTaskSync } from '../../src/world/task';
import { createMapFrame, locateCell } from '../realMaps/mapFrame';
import { parseArgument } from './argumentParsers';
import { addOutputOptions, type OutputOptions, writeWorldZip } from './zipOutput';

interface MapOptions {
  region: RegionId;
  size: SizeId;
}

interface LocateOptions extends MapOptions {
  latitude: number;
  longitude: number;
}

function addMapOptions(command: Command): Command {
  return command
    .addOption(
      new Option('--region <id>', 'region of the map').choices(REGION_IDS).makeOptionMandatory(),
    )
    .addOption(
      new Option('--size <id>', 'size of the map')
        .choices(SIZE_IDS)
        .default(DEFAULT_GEN_PARAMS.size),
    );
}

function parseDegrees(text: string, limit: number): number {
  const message = `Expected a decimal number from -${limit} to ${limit}`;
  const schema = z
    .string()
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)$/, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= limit, message);
  return parseArgument(schema, text);
}

async function runRealMapCommand(options: MapOptions & OutputOptions): Promise<void> {
  await writeWorldZip(runTaskSync(loadRealMap(options.region, options.size)), options);
}

function runLocateCommand({ region, size, latitude, longitude }: LocateOptions): void {
  const cell = locateCell(createMapFrame(region, size), [longitude, latitude]);
  if (!cell) {
    throw new RangeError(
      `latitude ${latitude}, longitude ${longitude} is outside region ${region}`,
    );
  }
  console.log(`{"x": ${cell.x}, "y": ${cell.y}}`);
}

export function addRealMapCommands(program: Command): void {
  const realMapCommand = program.command('real-map').description('export a real-world map');
  addOutputOptions(addMapOptions(realMapCommand)).action(runRealMapCommand);

  addMapOptions(program.command('locate'))
    .description('print the cell of a place on a real-world map, with y from the top')
    .requiredOption('--latitude <degrees>', 'degrees north', (text) => parseDegrees(text, 90))
    .requiredOption('--longitude <degrees>', 'degrees east', (text) => parseDegrees(text, 180))
    .action(runLocateCommand);
}
