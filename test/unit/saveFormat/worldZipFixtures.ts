import { inflateSync } from 'node:zlib';
import JSZip from 'jszip';
import { PNG } from 'pngjs';
import { createProject, type WorldProject } from '../../../src/world/project/worldProject';
import type { RgbaImage } from '../../../src/world/rgbaImage';
import { parseGameSave } from '../../../src/world/saveFormat/gameSave';
import { decodeHeights } from '../../../src/world/saveFormat/heightCoding';
import { listSaveCandidates } from '../../../src/world/saveFormat/importWorld';
import type { WorldManifest } from '../../../src/world/saveFormat/manifest';
import type { SaveDocument } from '../../../src/world/saveFormat/saveDocument';
import { convertToTileGrid } from '../../../src/world/saveFormat/tileMatching';
import { exportWorldZip, type WorldZipOptions } from '../../../src/world/saveFormat/worldZip';
import { runTaskSync } from '../../../src/world/task';
import { createTileGrid } from '../../../src/world/tileGrid';

export const CREATION_TIME = new Date('2026-03-04T05:06:07.000Z');
export const EXPORT_TIME = new Date('2026-07-08T09:10:12.500Z');

export function createOceanProject(width = 64, height = 64): WorldProject {
  const grid = createTileGrid(width, height);
  return createProject({ ...grid, name: 'River Realms', source: 'generated' }, 'id', CREATION_TIME);
}

/** Choosing a filter for each row would take most of the time of these tests. */
function encodeUnfilteredPng({ width, height, pixels }: RgbaImage) {
  const png = Object.assign(new PNG({ width, height }), { data: Buffer.from(pixels) });
  return PNG.sync.write(png, { filterType: 0, deflateLevel: 1 });
}

export function exportProject(project: WorldProject, options: Partial<WorldZipOptions> = {}) {
  return exportWorldZip(project, {
    slot: 1,
    exportTime: EXPORT_TIME,
    encodePng: encodeUnfilteredPng,
    customMods: [],
    ...options,
  });
}

/** Reads a world zip with Node's zlib and pngjs, independently of the app's decoder. */
export async function readWorldZip(zipBytes: Uint8Array, slot = 1) {
  const archive = await JSZip.loadAsync(zipBytes, { checkCRC32: true });
  const readEntry = (entryName: string) => archive.files[entryName].async('nodebuffer');
  const saveBytes = await readEntry(`save${slot}/map.wbox`);
  const saveText = inflateSync(saveBytes).toString();
  return {
    saveText,
    entryNames: Object.keys(archive.files),
    saveBytes,
    document: JSON.parse(saveText) as SaveDocument,
    metadata: JSON.parse((await readEntry(`save${slot}/map.meta`)).toString()) as object,
    preview: PNG.sync.read(await readEntry(`save${slot}/preview.png`)),
    smallPreview: PNG.sync.read(await readEntry(`save${slot}/preview_small.png`)),
    readme: (await readEntry('README.txt')).toString(),
    manifest: JSON.parse((await readEntry('terraquill.json')).toString()) as WorldManifest,
  };
}

export async function exportAndRead(project: WorldProject, slot = 1) {
  return readWorldZip(await exportProject(project, { slot }), slot);
}

export function decodeSaveTerrain(saveBytes: Uint8Array) {
  return runTaskSync(parseGameSave(saveBytes)).terrain;
}

export function decodeSaveGrid(saveBytes: Uint8Array) {
  return runTaskSync(convertToTileGrid(decodeSaveTerrain(saveBytes)));
}

export function decodeManifestHeights(manifest: WorldManifest) {
  return runTaskSync(decodeHeights(Buffer.from(manifest.heights, 'base64'), manifest));
}

/** Imports the first save of a file. */
export async function importFile(fileBytes: Uint8Array) {
  return (await listSaveCandidates(fileBytes))[0].readWorld();
}

export async function importProject(fileBytes: Uint8Array) {
  return createProject((await importFile(fileBytes)).draft, 'id', CREATION_TIME);
}

export function createZip(files: Record<string, Uint8Array | string>) {
  const archive = new JSZip();
  Object.entries(files).forEach(([name, data]) =>
    archive.file(name, data, { createFolders: false, date: EXPORT_TIME }),
  );
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** Makes `runTask` end its time slice after every step. */
export function simulateSlowSteps() {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
}
