import { inflateSync } from 'node:zlib';
import JSZip from 'jszip';
import { PNG } from 'pngjs';
import { encodePngOnNode } from '../../../scripts/nodePngEncoder';
import { createProject, type WorldProject } from '../../../src/world/project/worldProject';
import type { WorldManifest } from '../../../src/world/saveFormat/manifest';
import type { SaveDocument } from '../../../src/world/saveFormat/saveDocument';
import { exportWorldZip, type WorldZipOptions } from '../../../src/world/saveFormat/worldZip';
import { createTileGrid } from '../../../src/world/tileGrid';

export const CREATION_TIME = new Date('2026-03-04T05:06:07.000Z');
export const EXPORT_TIME = new Date('2026-07-08T09:10:12.500Z');

export function createOceanProject(width = 64, height = 64): WorldProject {
  const grid = createTileGrid(width, height);
  return createProject({ ...grid, name: 'River Realms', source: 'generated' }, 'id', CREATION_TIME);
}

export function exportProject(project: WorldProject, options: Partial<WorldZipOptions> = {}) {
  return exportWorldZip(project, {
    slot: 1,
    exportTime: EXPORT_TIME,
    encodePng: encodePngOnNode,
    ...options,
  });
}

/** Reads a world zip with Node's zlib and pngjs, independently of the app's decoder. */
export async function readWorldZip(zipBytes: Uint8Array, slot = 1) {
  const archive = await JSZip.loadAsync(zipBytes, { checkCRC32: true });
  const readEntry = (entryName: string) => archive.files[entryName].async('nodebuffer');
  const saveBytes = await readEntry(`save${slot}/map.wbox`);
  return {
    entryNames: Object.keys(archive.files),
    saveBytes,
    document: JSON.parse(inflateSync(saveBytes).toString()) as SaveDocument,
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

/** Follows the specification in docs/save-format.md. */
export function decodeManifestHeights(manifest: WorldManifest): Uint8Array {
  const { width, height } = manifest;
  const bytes = Buffer.from(manifest.heights, 'base64');
  const bits = Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
  const heights = new Uint8Array(width * height);
  const getHeight = (x: number, y: number) => (x < 0 || y < 0 ? 0 : heights[y * width + x]);
  let bitOffset = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const codeBitCount = 2 * (bits.indexOf('1', bitOffset) - bitOffset) + 1;
      const code = parseInt(bits.slice(bitOffset, bitOffset + codeBitCount), 2);
      bitOffset += codeBitCount;
      const residual = code % 2 === 0 ? code / 2 : (1 - code) / 2;
      heights[y * width + x] =
        getHeight(x - 1, y) + getHeight(x, y - 1) - getHeight(x - 1, y - 1) + residual;
    }
  }
  return heights;
}
