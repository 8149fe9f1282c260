import { fromByteArray } from 'base64-js';
import { Z_RLE } from 'pako';
import type { GenParams } from '../generation/genParams';
import type { WorldProject } from '../project/worldProject';
import type { Task } from '../task';
import { deflateInSteps } from './deflateInSteps';

const MANIFEST_FORMAT_VERSION = 1;
const ADLER32_BYTE_LENGTH = 4;

/** The content of terraquill.json: the parts of a project that a game save has no field for. */
export interface WorldManifest {
  formatVersion: number;
  /** Adler-32 of the JSON in map.wbox. A manifest beside a save with another value is stale. */
  saveAdler32: number;
  name: string;
  /** The size in tiles before padding. */
  width: number;
  height: number;
  seed?: string;
  genParams?: GenParams;
  /** Base64 of a zlib stream of each cell's height minus the previous cell's, modulo 256. */
  heights: string;
}

/** Neighbouring heights are close, so their differences compress far better than their values. */
function encodeDeltas(values: Uint8Array): Uint8Array {
  const { length } = values;
  const deltas = new Uint8Array(length);
  for (let index = 0, previousValue = 0; index < length; index++) {
    const value = values[index];
    deltas[index] = value - previousValue;
    previousValue = value;
  }
  return deltas;
}

/** A zlib stream ends with the big-endian Adler-32 of its uncompressed data. */
function readAdler32({ buffer, byteOffset, byteLength }: Uint8Array): number {
  return new DataView(buffer).getUint32(byteOffset + byteLength - ADLER32_BYTE_LENGTH);
}

export function* createManifest(project: WorldProject, saveBytes: Uint8Array): Task<WorldManifest> {
  const { name, width, height, seed, genParams } = project;
  const heightBytes = yield* deflateInSteps(encodeDeltas(project.heights), { strategy: Z_RLE });
  yield 1;
  return {
    formatVersion: MANIFEST_FORMAT_VERSION,
    saveAdler32: readAdler32(saveBytes),
    name,
    width,
    height,
    seed,
    genParams,
    heights: fromByteArray(heightBytes),
  };
}
