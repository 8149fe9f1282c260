import { inflate } from 'pako';
import { z } from 'zod';
import { CHUNK_SIDE_LENGTH } from './chunks';
import { decodeTerrainRuns, type PalettedTerrain, type TerrainRuns } from './terrainRuns';

const MAXIMUM_SIDE_LENGTH = 2048;
/** Decoded cells are 16-bit indexes into `tileMap`. */
const MAXIMUM_TILE_ID_COUNT = 0x10000;

export class InvalidSaveError extends Error {}

function hasConsistentRuns(save: TerrainRuns & { width: number; height: number }): boolean {
  const { tileMap, tileArray, tileAmounts } = save;
  const rowCount = save.height * CHUNK_SIDE_LENGTH;
  const rowLength = save.width * CHUNK_SIDE_LENGTH;
  return (
    tileArray.length === rowCount &&
    tileAmounts.length === rowCount &&
    tileAmounts.every(
      (runLengths, rowIndex) =>
        runLengths.length === tileArray[rowIndex].length &&
        runLengths.reduce((sum, runLength) => sum + runLength, 0) === rowLength &&
        tileArray[rowIndex].every((tileMapIndex) => tileMapIndex < tileMap.length),
    )
  );
}

const chunkCountSchema = z
  .int()
  .positive()
  .max(MAXIMUM_SIDE_LENGTH / CHUNK_SIDE_LENGTH);

const terrainDocumentSchema = z
  .object({
    width: chunkCountSchema,
    height: chunkCountSchema,
    tileMap: z.array(z.string()).max(MAXIMUM_TILE_ID_COUNT),
    tileArray: z.array(z.array(z.int().nonnegative())),
    tileAmounts: z.array(z.array(z.int().positive())),
  })
  .refine(hasConsistentRuns, 'tileArray and tileAmounts disagree with width, height or tileMap');

/** The terrain fields of a save of any version. `width` and `height` count chunks. */
export type TerrainDocument = z.infer<typeof terrainDocumentSchema>;

/** Parses the bytes of a map.wbox file. Throws `InvalidSaveError` if they hold no valid terrain. */
export function parseTerrainDocument(saveBytes: Uint8Array): TerrainDocument {
  try {
    return terrainDocumentSchema.parse(JSON.parse(inflate(saveBytes, { toText: true })));
  } catch (cause) {
    throw new InvalidSaveError('saveBytes is not a zlib stream of JSON with valid terrain', {
      cause,
    });
  }
}

export function decodeTerrain(document: TerrainDocument): PalettedTerrain {
  return decodeTerrainRuns(document, {
    width: document.width * CHUNK_SIDE_LENGTH,
    height: document.height * CHUNK_SIDE_LENGTH,
  });
}
