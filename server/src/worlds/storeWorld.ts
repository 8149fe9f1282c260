import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { AppDependencies } from '../dependencies.js';
import type { CheckedUpload } from '../uploads/checkUpload.js';
import type { InsertOutcome, NewWorld } from './repository.js';
import { createSearchText } from './search.js';
import { generateShareCode } from './shareCode.js';
import { deleteWorldFiles, getWorldFileKey } from './worldFiles.js';

type WorldDetails = Pick<
  NewWorld,
  'creatorId' | 'idempotencyKey' | 'visibility' | 'title' | 'tags' | 'rulesAcceptedAt'
>;

/**
 * Writes the files of `upload` and then passes the new world to `insertWorld`, with another code
 * for as long as the code is taken. Returns whether the world was inserted; if not, or on failure,
 * the files are deleted.
 */
export async function storeWorld(
  dependencies: AppDependencies,
  { zip, summary, thumbnailPng }: CheckedUpload,
  details: WorldDetails,
  insertWorld: (world: NewWorld) => Promise<InsertOutcome>,
): Promise<boolean> {
  const { fileStore, getCurrentTime } = dependencies;
  const { width, height, kingdomCount, modNames } = summary;
  const world = {
    ...details,
    id: randomUUID(),
    searchText: createSearchText(details.title, details.tags),
    width,
    height,
    kingdomCount,
    modNames,
    fileByteLength: zip.byteLength,
    createdAt: getCurrentTime(),
  };

  const zipContent = (await open(zip.path)).createReadStream();
  let outcome: InsertOutcome | undefined;
  try {
    await fileStore.writeFile(getWorldFileKey(world.id, 'zip'), zipContent);
    await fileStore.writeFile(getWorldFileKey(world.id, 'png'), Readable.from(thumbnailPng));
    do {
      outcome = await insertWorld({ ...world, code: generateShareCode() });
    } while (outcome === 'codeTaken');
    return outcome === 'inserted';
  } finally {
    zipContent.destroy();
    if (outcome !== 'inserted') {
      await deleteWorldFiles(dependencies, world.id);
    }
  }
}
