import { runInBatches } from '../batches';
import type { Field } from '../generation/field';
import type { Point } from '../geometry';
import { scaleProgress, type Task } from '../task';
import { type TileGrid, setTile } from '../tileGrid';
import { isSoilElevation } from '../tiles/elevation';
import { getBiome, getTile, TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';

/** Returns the tile that replaces `currentTile`. */
export type TileRule = (currentTile: Tile) => Tile;

/** A polyline with round ends, in cells. One point gives a disc. */
export interface Stroke {
  readonly rule: TileRule;
  readonly points: readonly Point[];
  readonly radius: number;
  /** The most that noise moves the outline, in cells. */
  readonly roughness?: number;
}

const CELLS_PER_STEP = 20_000;

export function createTileRule(tileKey: string): TileRule {
  const tile = getTile(tileKey);
  return () => tile;
}

/** Changes only soil, and keeps its level. */
export function createBiomeRule(biomeId: string): TileRule {
  const biome = getBiome(biomeId);
  return (tile) => (isSoilElevation(tile.elevation) ? biome[tile.level] : tile);
}

/** Parses `"x,y x,y …"`. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

function paintSegment(
  grid: TileGrid,
  noise: Field,
  { rule, radius, roughness = 0 }: Stroke,
  start: Point,
  end: Point,
): Task<void> {
  const { tiles, width } = grid;
  const maximumRadius = radius + roughness;
  const left = Math.max(0, Math.floor(Math.min(start.x, end.x) - maximumRadius));
  const top = Math.max(0, Math.floor(Math.min(start.y, end.y) - maximumRadius));
  const right = Math.min(width, Math.ceil(Math.max(start.x, end.x) + maximumRadius));
  const bottom = Math.min(grid.height, Math.ceil(Math.max(start.y, end.y) + maximumRadius));
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const squaredLength = spanX * spanX + spanY * spanY || 1;
  const replacements = TILES.map(rule);
  return runInBatches(
    bottom - top,
    Math.ceil(CELLS_PER_STEP / (right - left)),
    (startRow, endRow) => {
      for (let y = top + startRow; y < top + endRow; y++) {
        const offsetY = y + 0.5 - start.y;
        for (let x = left, index = y * width + left; x < right; x++, index++) {
          const offsetX = x + 0.5 - start.x;
          const projection = (offsetX * spanX + offsetY * spanY) / squaredLength;
          const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
          const deltaX = offsetX - spanX * fraction;
          const deltaY = offsetY - spanY * fraction;
          const limit = radius + noise[index] * roughness;
          if (limit > 0 && deltaX * deltaX + deltaY * deltaY < limit * limit) {
            setTile(grid, index, replacements[tiles[index]]);
          }
        }
      }
    },
  );
}

/** Paints `strokes` in order. `noise` has one value from -1 to 1 for each cell of `grid`. */
export function* paintStrokes(
  grid: TileGrid,
  noise: Field,
  strokes: readonly Stroke[],
): Task<void> {
  const segments = strokes.flatMap((stroke) =>
    stroke.points.map((end, index) => ({
      stroke,
      start: stroke.points[Math.max(index - 1, 0)],
      end,
    })),
  );
  for (const [index, { stroke, start, end }] of segments.entries()) {
    const painting = paintSegment(grid, noise, stroke, start, end);
    yield* scaleProgress(painting, index / segments.length, (index + 1) / segments.length);
  }
}
