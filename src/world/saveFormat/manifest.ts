import { fromByteArray } from 'base64-js';
import type { GenParams } from '../generation/genParams';
import type { WorldProject } from '../project/worldProject';
import type { Task } from '../task';
import { encodeHeights } from './heightCoding';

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
  /** Base64 of the output of `encodeHeights`. */
  heights: string;
}

/** A zlib stream ends with the big-endian Adler-32 of its uncompressed data. */
function readAdler32({ buffer, byteOffset, byteLength }: Uint8Array): number {
  return new DataView(buffer).getUint32(byteOffset + byteLength - ADLER32_BYTE_LENGTH);
}

export function* createManifest(project: WorldProject, saveBytes: Uint8Array): Task<WorldManifest> {
  const { name, width, height, seed, genParams } = project;
  const heightBytes = yield* encodeHeights(project);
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
