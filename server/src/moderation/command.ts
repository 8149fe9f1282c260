import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { formatCreatorName } from '../creators/creatorName.js';
import type { AppDependencies } from '../dependencies.js';
import { idSchema } from '../http/schemas.js';
import { parseShareCode } from '../worlds/shareCode.js';
import { getWorldFileKey, WORLD_FILE_TYPES } from '../worlds/worldFiles.js';

const QUEUE_PAGE_SIZE = 100;

type CommandDependencies = Pick<
  AppDependencies,
  'moderationRepository' | 'creatorRepository' | 'fileStore'
> & { printLine: (line: string) => void };

/** Applies a change to the record with `id`, and returns whether there is such a record. */
type Change = (id: string) => Promise<boolean>;

async function printQueue({ moderationRepository, printLine }: CommandDependencies): Promise<void> {
  const worlds = await moderationRepository.listReportedWorlds(QUEUE_PAGE_SIZE);
  const creators = await moderationRepository.listReportedCreators(QUEUE_PAGE_SIZE);
  for (const { code, isHidden, title, creatorId, reasons } of worlds) {
    const status = isHidden ? 'hidden' : 'visible';
    printLine(
      `world ${code} ${status} ${JSON.stringify(title)} by ${creatorId}: ${reasons.join()}`,
    );
  }
  for (const { id, displayName, reasons } of creators) {
    const name = JSON.stringify(formatCreatorName(id, displayName));
    printLine(`creator ${id} ${name}: ${reasons.join()}`);
  }
  if (worlds.length + creators.length === 0) {
    printLine('The review queue is empty.');
  }
}

async function exportWorld(
  { fileStore, printLine }: CommandDependencies,
  worldId: string,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const fileType of WORLD_FILE_TYPES) {
    const file = await fileStore.openFile(getWorldFileKey(worldId, fileType));
    if (!file) {
      throw new Error(`World ${worldId} has no ${fileType} file`);
    }
    const outputPath = path.join(outputDirectory, `${worldId}.${fileType}`);
    await writeFile(outputPath, file.content);
    printLine(outputPath);
  }
}

export function createModerationCommand(dependencies: CommandDependencies): Command {
  const { moderationRepository: repository, creatorRepository, printLine } = dependencies;
  const program = new Command('moderate').description('review reports and manage the community');

  async function resolveWorldId(idOrCode: string): Promise<string> {
    const code = parseShareCode(idOrCode);
    const id = code ? await repository.findWorldIdByCode(code) : idSchema.safeParse(idOrCode).data;
    if (!id) {
      throw new Error(`No world has the code or id "${idOrCode}"`);
    }
    return id;
  }

  function addWorldCommand(name: string, description: string, change: Change): void {
    const command = program.command(name).description(description);
    command.argument('<world>', 'code or id').action(async (idOrCode: string) => {
      if (!(await change(await resolveWorldId(idOrCode)))) {
        throw new Error(`Cannot ${name} "${idOrCode}": the world is unknown or not listed`);
      }
      printLine(`Done: ${name} ${idOrCode}`);
    });
  }

  function addCreatorCommand(name: string, description: string, change: Change): void {
    const command = program.command(name).description(description);
    command.argument('<creator>', 'id').action(async (text: string) => {
      const id = idSchema.safeParse(text).data;
      if (!id || !(await change(id))) {
        throw new Error(`No creator has the id "${text}"`);
      }
      printLine(`Done: ${name} ${id}`);
    });
  }

  program
    .command('queue')
    .description(`list the ${QUEUE_PAGE_SIZE} most reported worlds and creators that await review`)
    .action(() => printQueue(dependencies));
  program
    .command('export')
    .description("copy a world's zip and thumbnail for review, also if it is hidden")
    .argument('<world>', 'code or id')
    .argument('<directory>', 'output directory')
    .action(async (idOrCode: string, outputDirectory: string) => {
      await exportWorld(dependencies, await resolveWorldId(idOrCode), outputDirectory);
    });

  addWorldCommand('restore', 'show a world and close its reports', (id) =>
    repository.reviewWorld(id, 'visible'),
  );
  addWorldCommand('hide', 'hide a world and close its reports', (id) =>
    repository.reviewWorld(id, 'hidden'),
  );
  addWorldCommand('pick', 'mark a listed world as a staff pick', (id) =>
    repository.setStaffPick(id, true),
  );
  addWorldCommand('unpick', 'remove a staff pick', (id) => repository.setStaffPick(id, false));
  addCreatorCommand('ban', 'ban a creator and close the reports about them', (id) =>
    repository.reviewCreator(id, true),
  );
  addCreatorCommand('clear', 'close the reports about a creator and lift any ban', (id) =>
    repository.reviewCreator(id, false),
  );
  addCreatorCommand('reset-name', "remove a creator's display name", async (id) => {
    await creatorRepository.setDisplayName(id, null);
    return (await creatorRepository.findCreator(id)) !== undefined;
  });
  addCreatorCommand('grant-moderator', 'set the moderator flag', (id) =>
    repository.setModerator(id, true),
  );
  addCreatorCommand('revoke-moderator', 'clear the moderator flag', (id) =>
    repository.setModerator(id, false),
  );
  return program;
}
