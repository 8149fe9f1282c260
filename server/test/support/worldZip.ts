import { deflateSync } from 'node:zlib';
import JSZip from 'jszip';
import sharp from 'sharp';
import type { ChallengeRule } from '../../src/challenge/schemas.js';

const SIDE_LENGTH = 64;
const CELL_COUNT = SIDE_LENGTH * SIDE_LENGTH;

interface SaveContent {
  /** Deep ocean fills the rest of the 64 x 64 map. */
  tileCounts?: Record<string, number>;
  kingdomCount?: number;
  laws?: Record<string, boolean>;
}

export function createSave({ tileCounts = {}, kingdomCount = 0, laws = {} }: SaveContent = {}) {
  const cells = Object.values(tileCounts).flatMap((count, index) =>
    new Array<number>(count).fill(index + 1),
  );
  const createRows = (getValue: (cellIndex: number) => number) =>
    Array.from({ length: SIDE_LENGTH }, (_, y) =>
      Array.from({ length: SIDE_LENGTH }, (_, x) => getValue(y * SIDE_LENGTH + x)),
    );
  return {
    saveVersion: 17,
    width: 1,
    height: 1,
    worldLaws: {
      list: Object.entries(laws).map(([name, isOn]) =>
        isOn ? { name } : { name, boolVal: false },
      ),
    },
    tileMap: ['deep_ocean', ...Object.keys(tileCounts)],
    tileArray: createRows((cellIndex) => cells[cellIndex] ?? 0),
    tileAmounts: createRows(() => 1),
    kingdoms: Array.from({ length: kingdomCount }, (_, id) => ({ id, banner: { id }, cities: [] })),
  };
}

/** Returns the content of a save that meets `rules`, with `marginPercent` to spare on the first. */
export function satisfyRules(rules: readonly ChallengeRule[], marginPercent = 0) {
  const tileCounts: Record<string, number> = {};
  let remainingCellCount = CELL_COUNT;
  for (const [index, { type, value, tileIds }] of rules.entries()) {
    const [tileId] = tileIds;
    if (tileId) {
      const exactCount = ((value + (index === 0 ? marginPercent : 0)) * CELL_COUNT) / 100;
      const count = type === 'minPercentTile' ? Math.ceil(exactCount) : Math.floor(exactCount);
      tileCounts[tileId] = count;
      remainingCellCount -= count;
    }
  }
  return {
    tileCounts: { ...tileCounts, soil_low: remainingCellCount },
    kingdomCount: rules.find(({ type }) => type === 'kingdomCount')?.value ?? 0,
    laws: rules.find(({ type }) => type === 'modRequired')?.laws ?? {},
  };
}

export function createZip(
  files: Record<string, Buffer | string>,
  compression: 'STORE' | 'DEFLATE' = 'STORE',
) {
  const zip = new JSZip();
  for (const [fileName, content] of Object.entries(files)) {
    zip.file(fileName, content);
  }
  return zip.generateAsync({ type: 'nodebuffer', compression, compressionOptions: { level: 1 } });
}

export function compressSave(save: object = createSave()): Buffer {
  return deflateSync(JSON.stringify(save));
}

export function createWorldZip(save?: object, manifest: object = { formatVersion: 1 }) {
  return createZip({
    'save3/map.wbox': compressSave(save),
    'README.txt': 'Copy save3.',
    'terraquill.json': JSON.stringify(manifest),
  });
}

export function createImage(width = 64, height = width) {
  return sharp({ create: { width, height, channels: 3, background: '#3370CC' } });
}

export const WORLD_ZIP = await createWorldZip();
export const THUMBNAIL_PNG = await createImage().png().toBuffer();
