import { useMemo } from 'react';
import type { TileGrid } from '../../world/tileGrid';

/** Returns a grid that keeps its identity when only the details of the project change. */
export function useProjectGrid({ width, height, tiles, heights }: TileGrid): TileGrid {
  return useMemo(() => ({ width, height, tiles, heights }), [width, height, tiles, heights]);
}
