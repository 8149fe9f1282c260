import { type Command, Option } from 'commander';
import { SIZE_IDS } from '../../src/world/generation/genParams';
import { createPhotoDraft, mapPhoto } from '../../src/world/photo/mapPhoto';
import {
  DEFAULT_PHOTO_SETTINGS,
  type PhotoMode,
  type PhotoSettings,
} from '../../src/world/photo/photoSettings';
import { runTaskSync } from '../../src/world/task';
import { decodeImageOnNode } from '../decodeImageOnNode';
import { addOutputOptions, type OutputOptions, writeWorldZip } from './zipOutput';

const MODES: readonly PhotoMode[] = ['nearest-biome', 'height-map'];

type PhotoOptions = OutputOptions & Pick<PhotoSettings, 'mode' | 'size'>;

async function runPhotoCommand(imagePath: string, options: PhotoOptions): Promise<void> {
  const picture = await decodeImageOnNode(imagePath).catch((error: unknown) => {
    throw new Error(`cannot read "${imagePath}" as an image: ${(error as Error).message}`);
  });
  const settings = { ...DEFAULT_PHOTO_SETTINGS, mode: options.mode, size: options.size };
  await writeWorldZip(createPhotoDraft(runTaskSync(mapPhoto(picture, settings))), options);
}

export function addPhotoCommand(program: Command): void {
  const command = program
    .command('photo')
    .description('turn a picture into a world')
    .argument('<image>', 'path of the picture')
    .addOption(
      new Option('--mode <id>', 'how colours become tiles').choices(MODES).makeOptionMandatory(),
    )
    .addOption(
      new Option('--size <id>', 'longer side of the world')
        .choices(SIZE_IDS)
        .default(DEFAULT_PHOTO_SETTINGS.size),
    );
  addOutputOptions(command).action(runPhotoCommand);
}
