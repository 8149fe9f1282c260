import JSZip from 'jszip';
import {
  assertRecognised,
  assertWithinLimit,
  ImportError,
  MAXIMUM_ZIP_ENTRY_COUNT,
} from './importLimits';
import { MANIFEST_FILE_NAME } from './manifest';
import { readEntryChecksums } from './zipDirectory';
import type { ZipEntry } from './zipExtraction';

/** A save in a zip. */
export interface ArchivedSave {
  /** Distinguishes it from the other saves of the zip, such as "save3". */
  readonly label: string;
  readonly saveEntry: ZipEntry;
  readonly manifestEntry?: ZipEntry;
}

const SAVE_EXTENSION = /\.wb[oa]x$/;
const MACOS_METADATA = /(^|\/)(__macosx\/|\._)/;

function splitPath({ name }: JSZip.JSZipObject): string[] {
  return name.split(/[/\\]/).filter((segment) => segment !== '');
}

function normalizePath(segments: string[]): string {
  return segments.join('/').toLowerCase();
}

/** Returns the shortest end of the save's path that no other save shares. */
function formatLabel(segments: string[], allPaths: string[]): string {
  const hasDefaultName = segments.length > 1 && /^map\.\w+$/i.test(segments[segments.length - 1]);
  const parts = hasDefaultName ? segments.slice(0, -1) : segments;
  const pathSuffix = `/${normalizePath(segments.slice(parts.length - 1))}`;
  const isAmbiguous = allPaths.filter((path) => `/${path}`.endsWith(pathSuffix)).length > 1;
  return isAmbiguous ? parts.join('/') : parts[parts.length - 1];
}

/** Pads each number, so that save2 sorts before save10. */
function getSortKey(path: string): string {
  return path.replace(/\d+/g, (digits) => digits.padStart(16, '0'));
}

/** Lists the saves at any depth of a zip. A .wbax beside the .wbox of the same name is left out. */
export async function listArchivedSaves(zipBytes: Uint8Array): Promise<ArchivedSave[]> {
  const checksums = readEntryChecksums(zipBytes);
  const archive = await JSZip.loadAsync(zipBytes).catch((cause: unknown) => {
    throw new ImportError('not-recognised', 'Expected a readable zip', { cause });
  });
  const entries = Object.values(archive.files);
  assertWithinLimit(entries.length, MAXIMUM_ZIP_ENTRY_COUNT, 'too-many-entries');

  const filesByPath = new Map(
    entries.filter(({ dir }) => !dir).map((entry) => [normalizePath(splitPath(entry)), entry]),
  );
  const saveFiles = [...filesByPath]
    .filter(([path]) => SAVE_EXTENSION.test(path) && !MACOS_METADATA.test(path))
    .filter(([path]) => path.endsWith('.wbox') || !filesByPath.has(path.replace(/ax$/, 'ox')))
    .sort(([first], [second]) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  assertRecognised(saveFiles.length > 0, 'a .wbox or .wbax file in the zip');

  const savePaths = saveFiles.map(([path]) => path);
  return saveFiles.map(([, saveFile]) => {
    const segments = splitPath(saveFile);
    const findManifest = (levelCount: number): JSZip.JSZipObject | undefined =>
      filesByPath.get(normalizePath([...segments.slice(0, -levelCount), MANIFEST_FILE_NAME]));
    const manifestFile = findManifest(1) ?? findManifest(2);
    return {
      label: formatLabel(segments, savePaths),
      saveEntry: { file: saveFile, checksums },
      manifestEntry: manifestFile && { file: manifestFile, checksums },
    };
  });
}
