import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createInflate } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { ApiError } from '../http/ApiError.js';
import { createLimitError, MAXIMUM_INFLATED_BYTE_LENGTH } from './limits.js';
import { listModNames, readManifestModNames } from './modNames.js';
import { readSaveSummary, type SaveSummary } from './saveSummary.js';

const MANIFEST_NAME = 'terraquill.json';
const SAVE_NAME_PATTERN = /^save\d+\/map\.wbox$/;
const SLOT_NAME_PATTERN = /^save([1-9]|[12]\d|30)\//;
const ROOT_FILE_NAMES = [MANIFEST_NAME, 'README.txt'];
/** The empty name is the slot directory's own entry. */
const SLOT_FILE_NAMES = [
  '',
  'map.wbox',
  'map.meta',
  'map_stats.s3db',
  'preview.png',
  'preview_small.png',
];

export interface WorldSummary extends SaveSummary {
  modNames: string[];
}

function createZipError(message: string): ApiError {
  return new ApiError('invalid_file', message, { field: 'file' });
}

/** Other users download the zip as it is, so it may hold nothing but one world. */
async function listEntries(zip: ZipFile): Promise<Entry[]> {
  const entriesByName = new Map<string, Entry>();
  const slotNames = new Set<string>();
  for await (const entry of zip.eachEntry()) {
    const slotName = SLOT_NAME_PATTERN.exec(entry.fileName)?.[0];
    const isAllowed = slotName
      ? SLOT_FILE_NAMES.includes(entry.fileName.slice(slotName.length))
      : ROOT_FILE_NAMES.includes(entry.fileName);
    if (!isAllowed || entriesByName.has(entry.fileName)) {
      throw createZipError('The zip holds a file that is not part of a world.');
    }
    if (slotName && slotNames.add(slotName).size > 1) {
      throw createZipError('The zip must hold exactly one save slot.');
    }
    entriesByName.set(entry.fileName, entry);
  }
  return [...entriesByName.values()];
}

async function readInflatedSave<Result>(
  zip: ZipFile,
  saveEntry: Entry,
  readJson: (json: Readable) => Promise<Result>,
): Promise<Result> {
  const json = createInflate();
  // A failure of the pipeline destroys `json`, which makes readJson reject with the same error.
  pipeline(await zip.openReadStreamPromise(saveEntry), json).catch(() => undefined);
  return readJson(json);
}

/** Inflates everything once without parsing it, which is much faster than the scan that follows. */
async function checkInflatedSize(zip: ZipFile, entries: Entry[], saveEntry: Entry): Promise<void> {
  let inflatedByteLength = 0;
  async function countBytes(stream: Readable): Promise<void> {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      inflatedByteLength += chunk.length;
      if (inflatedByteLength > MAXIMUM_INFLATED_BYTE_LENGTH) {
        throw createLimitError('inflated');
      }
    }
  }

  // yauzl fails an entry whose real size differs from its declared size.
  const declaredByteLength = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (declaredByteLength > MAXIMUM_INFLATED_BYTE_LENGTH) {
    throw createLimitError('inflated');
  }
  for (const entry of entries) {
    await (entry === saveEntry
      ? readInflatedSave(zip, entry, countBytes)
      : countBytes(await zip.openReadStreamPromise(entry)));
  }
}

async function summarizeZip(zip: ZipFile): Promise<WorldSummary> {
  const entries = await listEntries(zip);
  const saveEntry = entries.find(({ fileName }) => SAVE_NAME_PATTERN.test(fileName));
  if (!saveEntry) {
    throw createZipError('The zip must hold exactly one save slot.');
  }
  await checkInflatedSize(zip, entries, saveEntry);

  const save = await readInflatedSave(zip, saveEntry, readSaveSummary);
  const manifestEntry = entries.find(({ fileName }) => fileName === MANIFEST_NAME);
  const manifestModNames = manifestEntry
    ? await readManifestModNames(await zip.openReadStreamPromise(manifestEntry))
    : [];
  return { ...save, modNames: listModNames(manifestModNames, save) };
}

/** Checks the world zip at `filePath` as a stream, without blocking the event loop. */
export async function readWorldZip(filePath: string): Promise<WorldSummary> {
  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(filePath, { autoClose: false, strictFileNames: true });
    return await summarizeZip(zip);
  } catch (error) {
    const isDiskError = error instanceof Error && 'syscall' in error;
    throw error instanceof ApiError || isDiskError ? error : createZipError('File not recognised');
  } finally {
    zip?.close();
  }
}
