import type { Task } from '../../task';
import { getTile, TILES } from '../../tiles/tileCatalog';
import { clipRectangle } from '../chunks';
import { visitRegion } from '../floodSearch';
import { findCellIndex } from '../mapPoint';
import { getPaintedTile, getPaintTiles } from '../paint';
import { getPalettePaint } from '../palette';
import type { ToolContext, ToolGesture } from './toolTypes';

const WATER_TILES = TILES.filter(({ group }) => group === 'water');
const SAND = getTile('sand');

/** Paints the sand within one cell of a span. */
function coverBeach({ grid, writer }: ToolContext, y: number, firstX: number, lastX: number): void {
  const area = clipRectangle(
    { x: firstX - 1, y: y - 1, width: lastX - firstX + 3, height: 3 },
    grid,
  );
  const { width, tiles } = grid;
  const sandIndex = SAND.index;
  for (let row = area.y; row < area.y + area.height; row++) {
    for (let x = area.x, end = x + area.width; x < end; x++) {
      if (tiles[row * width + x] === sandIndex) {
        writer.writeSpan(row, x, x);
      }
    }
  }
}

function startFill(context: ToolContext, cellIndex: number): Task<void> | undefined {
  const { grid, writer, settings } = context;
  const oldTile = TILES[grid.tiles[cellIndex]];
  const newTile = getPaintedTile(settings.paint, oldTile);
  if (newTile === oldTile) {
    return undefined;
  }
  // An outline that was drawn with a coast has one on its inside too, which would remain as a moat.
  if (settings.isCoastEnabled && oldTile.group === 'water' && newTile.isLand) {
    return visitRegion(grid, cellIndex, WATER_TILES, (y, firstX, lastX) => {
      writer.writeSpan(y, firstX, lastX);
      coverBeach(context, y, firstX, lastX);
    });
  }
  // A biome replaces both levels of another biome.
  const regionTiles =
    settings.paint.kind === 'biome' ? getPaintTiles(getPalettePaint(oldTile)) : [oldTile];
  return visitRegion(grid, cellIndex, regionTiles, (y, firstX, lastX) =>
    writer.writeSpan(y, firstX, lastX),
  );
}

/** Fills on release, so that the first finger of a pinch starts no fill. */
export function startFillGesture(context: ToolContext): ToolGesture {
  return {
    releasePointer(point) {
      const cellIndex = findCellIndex(context.grid, point);
      return cellIndex === undefined ? undefined : startFill(context, cellIndex);
    },
  };
}
