import type { Point } from '../geometry';
import type { TileGrid } from '../tileGrid';
import { ELEVATION, getDefaultHeight } from '../tiles/elevation';
import { TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import type { CellRule } from './cellRules';
import { clipRectangle } from './chunks';
import { addCoast, type Span } from './coast';
import type { MapDraft } from './mapDraft';
import { getMirrorAxes, isWritable, type WriteOptions } from './writeOptions';

/**
 * The only write path of the tools. It clips, mirrors, applies the replace and land locks, and keeps
 * heights in agreement with tiles. A cell's new value depends on its committed value alone, so
 * writing it twice in one edit has the effect of writing it once.
 */
export class CellWriter {
  private readonly isWritableByTile: Uint8Array;
  private readonly axes: ReturnType<typeof getMirrorAxes>;
  private newLandSpans: Span[] = [];

  constructor(
    private readonly draft: MapDraft,
    private readonly rule: CellRule,
    private readonly options: WriteOptions,
  ) {
    this.isWritableByTile = Uint8Array.from(TILES, (tile) => Number(isWritable(tile, options)));
    this.axes = getMirrorAxes(options.mirror);
  }

  /** Applies the rule to the cells `firstX` to `lastX` of row `y`. */
  writeSpan(y: number, firstX: number, lastX: number): void {
    const { width, height } = this.draft.committed;
    const start = Math.max(firstX, 0);
    const end = Math.min(lastX + 1, width);
    if (y < 0 || y >= height || start >= end) {
      return;
    }
    const { isLeftRight, isTopBottom } = this.axes;
    this.writeRow(y, start, end);
    if (isLeftRight) {
      this.writeRow(y, width - end, width - start);
    }
    if (isTopBottom) {
      this.writeRow(height - 1 - y, start, end);
    }
    if (isLeftRight && isTopBottom) {
      this.writeRow(height - 1 - y, width - end, width - start);
    }
  }

  /** Copies `stamp` with its top left cell at `origin`, without its water if `isWaterSkipped`. */
  writeStamp(stamp: TileGrid, origin: Point, isWaterSkipped: boolean): void {
    const { committed } = this.draft;
    const area = clipRectangle({ ...origin, width: stamp.width, height: stamp.height }, committed);
    const isCopiedByTile = Uint8Array.from(TILES, ({ group }) =>
      Number(!isWaterSkipped || group !== 'water'),
    );
    for (let y = area.y; y < area.y + area.height && area.width > 0; y++) {
      const sourceStart = (y - origin.y) * stamp.width + area.x - origin.x;
      const source = {
        tiles: stamp.tiles.subarray(sourceStart, sourceStart + area.width),
        heights: stamp.heights.subarray(sourceStart, sourceStart + area.width),
      };
      this.copyRow(source, y, area.x, isCopiedByTile);
      if (this.axes.isTopBottom) {
        this.copyRow(source, committed.height - 1 - y, area.x, isCopiedByTile);
      }
    }
  }

  /** Adds the coast of the land that was painted since the previous call. */
  writeCoast(): void {
    addCoast(this.draft, this.newLandSpans, this.isWritableByTile);
    this.newLandSpans = [];
  }

  /** Works in runs of equal tiles, because a native fill is much faster on Hermes than a loop. */
  private writeRow(y: number, startX: number, endX: number): void {
    const { width, tiles } = this.draft.committed;
    const end = y * width + endX;
    let runEnd = y * width + startX;
    while (runEnd < end) {
      const runStart = runEnd;
      const oldTile = tiles[runStart];
      while (runEnd < end && tiles[runEnd] === oldTile) {
        runEnd++;
      }
      if (this.isWritableByTile[oldTile]) {
        this.writeRun(y, runStart, runEnd, TILES[oldTile]);
      }
    }
    this.draft.markSpan(y, startX, endX - 1);
  }

  /** Writes the cell indexes from `start` to `end`, exclusive, which all hold `oldTile`. */
  private writeRun(y: number, start: number, end: number, oldTile: Tile): void {
    const { committed, preview } = this.draft;
    const { tileByOldTile, heightByOldHeight } = this.rule;
    const newTile = tileByOldTile[oldTile.index];
    preview.tiles.fill(newTile.index, start, end);
    if (heightByOldHeight) {
      for (let cellIndex = start; cellIndex < end; cellIndex++) {
        preview.heights[cellIndex] = heightByOldHeight[committed.heights[cellIndex]];
      }
    } else if (newTile.elevation !== oldTile.elevation) {
      preview.heights.fill(getDefaultHeight(newTile.elevation), start, end);
      if (
        this.options.isCoastEnabled &&
        oldTile.group === 'water' &&
        newTile.elevation >= ELEVATION.sand
      ) {
        const rowStart = y * preview.width;
        this.newLandSpans.push({ y, firstX: start - rowStart, lastX: end - 1 - rowStart });
      }
    }
  }

  /** Writes each cell together with its reflection, so a row that crosses the axis is symmetric. */
  private copyRow(
    source: Pick<TileGrid, 'tiles' | 'heights'>,
    y: number,
    firstX: number,
    isCopiedByTile: Uint8Array,
  ): void {
    const { width, tiles, heights } = this.draft.preview;
    const oldTiles = this.draft.committed.tiles;
    const { tiles: sourceTiles, heights: sourceHeights } = source;
    const { isWritableByTile } = this;
    const { isLeftRight } = this.axes;
    const cellCount = sourceTiles.length;
    for (let offset = 0; offset < cellCount; offset++) {
      const tile = sourceTiles[offset];
      if (!isCopiedByTile[tile]) {
        continue;
      }
      const cellIndex = y * width + firstX + offset;
      if (isWritableByTile[oldTiles[cellIndex]]) {
        tiles[cellIndex] = tile;
        heights[cellIndex] = sourceHeights[offset];
      }
      const reflectedIndex = y * width + width - 1 - firstX - offset;
      if (isLeftRight && isWritableByTile[oldTiles[reflectedIndex]]) {
        tiles[reflectedIndex] = tile;
        heights[reflectedIndex] = sourceHeights[offset];
      }
    }
    this.draft.markSpan(y, firstX, firstX + cellCount - 1);
    if (isLeftRight) {
      this.draft.markSpan(y, width - firstX - cellCount, width - 1 - firstX);
    }
  }
}
