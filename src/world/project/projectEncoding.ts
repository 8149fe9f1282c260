import { z } from 'zod';
import { findTile, TILE_KEYS } from '../tiles/tileCatalog';
import { decodeContainerBody, decodeContainerHeader, encodeContainer } from './projectContainer';
import { ProjectFormatError } from './projectFormatError';
import {
  projectSummarySchema,
  summarizeProject,
  type ProjectSummary,
  type WorldProject,
} from './worldProject';

const FORMAT_VERSION = 2;

const headerSchema = z.object({
  /** Version 1 has no mods, kingdoms or relations, which the summary's defaults supply. */
  formatVersion: z.literal([1, FORMAT_VERSION]),
  summary: projectSummarySchema,
  /** The body's tile bytes are indexes into this list, so the catalog can be reordered. */
  tileKeys: z.array(z.string()),
});

type ProjectHeader = z.infer<typeof headerSchema>;

/** Encodes everything but `sourceSave`, which never changes and is stored in a file of its own. */
export function encodeProject(project: WorldProject): Uint8Array {
  const header: ProjectHeader = {
    formatVersion: FORMAT_VERSION,
    summary: summarizeProject(project),
    tileKeys: TILE_KEYS,
  };
  return encodeContainer(header, [project.tiles, project.heights]);
}

/** A header with a valid checksum and unknown content was written by a later release. */
function decodeHeader(fileBytes: Uint8Array): ProjectHeader {
  const result = headerSchema.safeParse(decodeContainerHeader(fileBytes));
  if (!result.success) {
    throw new ProjectFormatError('newer-version', z.prettifyError(result.error));
  }
  return result.data;
}

function getCatalogIndex(tileKey: string): number {
  const tile = findTile(tileKey);
  if (!tile) {
    throw new ProjectFormatError('newer-version', `Tile key "${tileKey}" is not in the catalog`);
  }
  return tile.index;
}

function convertToCatalogIndexes(storedTiles: Uint8Array, tileKeys: string[]): Uint8Array {
  const catalogIndexes = Uint8Array.from(tileKeys, getCatalogIndex);
  if (catalogIndexes.every((catalogIndex, storedIndex) => catalogIndex === storedIndex)) {
    return storedTiles.slice();
  }
  const cellCount = storedTiles.length;
  const tiles = new Uint8Array(cellCount);
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    tiles[cellIndex] = catalogIndexes[storedTiles[cellIndex]];
  }
  return tiles;
}

/** Needs only the first section of a file. */
export function decodeProjectSummary(fileBytes: Uint8Array): ProjectSummary {
  return decodeHeader(fileBytes).summary;
}

export function decodeProject(fileBytes: Uint8Array): WorldProject {
  const { summary, tileKeys } = decodeHeader(fileBytes);
  const body = decodeContainerBody(fileBytes);
  const cellCount = summary.width * summary.height;
  if (body.length !== 2 * cellCount) {
    throw new ProjectFormatError(
      'damaged',
      `Body has ${body.length} bytes, expected ${2 * cellCount}`,
    );
  }
  return {
    ...summary,
    tiles: convertToCatalogIndexes(body.subarray(0, cellCount), tileKeys),
    heights: new Uint8Array(body.subarray(cellCount)),
  };
}
