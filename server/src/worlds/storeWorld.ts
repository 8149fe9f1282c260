import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import type { AppDependencies } from '../dependencies.js';
import type { CheckedUpload } from '../uploads/checkUpload.js';
import type { InsertOutcome, NewWorld } from './repository.js';
import { createSearchText } from './search.js';
import { generateShareCode } from './shareCode.js';
import { deleteWorldFiles, getWorldFileKey } from './worldFiles.js';

const RESERVATION_MS = 10 * 60 * 1000;

/** Bounds the number of zips in memory. */
const limitConcurrency = pLimit(4);

type WorldDetails = Pick<
  NewWorld,
  'creatorId' | 'idempotencyKey' | 'visibility' | 'title' | 'tags' | 'rulesAcceptedAt'
>;

/**
 * Writes the files of `upload` and then passes the new world to `insertWorld`, with another code
 * for as long as the code is taken. Returns whether the world was inserted; if not, the files are
 * deleted. After a failure they are kept only if the insertion turns out to have been committed.
 */
export async function storeWorld(
  dependencies: AppDependencies,
  { zip, summary, thumbnailPng }: CheckedUpload,
  details: WorldDetails,
  insertWorld: (world: NewWorld) => Promise<InsertOutcome>,
): Promise<boolean> {
  const { fileStore, unreferencedFileRepository, getCurrentTime } = dependencies;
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

  const reservedUntil = new Date(world.createdAt.getTime() + RESERVATION_MS);
  await unreferencedFileRepository.reserveFiles(world.id, reservedUntil);
  let outcome: InsertOutcome | undefined;
  try {
    await limitConcurrency(async () => {
      await fileStore.writeFile(getWorldFileKey(world.id, 'zip'), await readFile(zip.path));
      await fileStore.writeFile(getWorldFileKey(world.id, 'png'), thumbnailPng);
    });
    do {
      outcome = await insertWorld({ ...world, code: generateShareCode() });
    } while (outcome === 'codeTaken');
    return outcome === 'inserted';
  } finally {
    if (outcome !== 'inserted') {
      await deleteWorldFiles(dependencies, [world.id]);
    }
  }
}
