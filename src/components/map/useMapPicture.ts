import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { TileGrid } from '../../world/tileGrid';
import { MapRenderer } from './mapRenderer';
import { useSharedPicture } from './useSharedPicture';

/** Returns a picture of `grid` in cell coordinates. */
export function useMapPicture(grid: TileGrid): SharedValue<SkPicture> {
  const [picture, showPicture] = useSharedPicture();
  useEffect(() => {
    const renderer = new MapRenderer(grid);
    showPicture(renderer.recordPicture());
    renderer.dispose();
  }, [grid, showPicture]);
  return picture;
}
