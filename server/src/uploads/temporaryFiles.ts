import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const NAME_PATTERN = /^terraquill-upload-(\d+)-[0-9a-f-]{36}$/;
/** Node ends a request whose body has not arrived after five minutes. */
const MAXIMUM_AGE_MS = 60 * 60 * 1000;

/** The name holds its creation time. */
export function createTemporaryFileName(): string {
  return `terraquill-upload-${Date.now()}-${randomUUID()}`;
}

/** Deletes the uploads that a killed process has left in the system's temporary directory. */
export async function deleteStaleTemporaryFiles(): Promise<void> {
  for (const fileName of await readdir(tmpdir())) {
    const creationTime = NAME_PATTERN.exec(fileName)?.[1];
    if (creationTime && Date.now() - Number(creationTime) > MAXIMUM_AGE_MS) {
      await rm(path.join(tmpdir(), fileName), { force: true });
    }
  }
}
