import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { MapEditor } from '../../world/editing/mapEditor';
import type { TileGrid } from '../../world/tileGrid';
import { MapRenderer } from './mapRenderer';

/** Runs on the UI thread, because only there is the previous picture known to be out of use. */
function replacePicture(sharedPicture: SharedValue<SkPicture>, nextPicture: SkPicture): void {
  'worklet';
  const previousPicture = sharedPicture.get();
  sharedPicture.set(nextPicture);
  previousPicture.dispose();
}

/** Returns a picture of `grid` that follows the edits of `mapEditor` without a React render. */
export function useMapPicture(grid: TileGrid, mapEditor?: MapEditor): SharedValue<SkPicture> {
  const picture = useSharedValue(() => createPicture(() => undefined));

  useEffect(() => {
    const renderer = new MapRenderer(grid);
    let frameRequest: number | undefined;
    function showPicture(): void {
      frameRequest = undefined;
      scheduleOnUI(replacePicture, picture, renderer.recordPicture());
    }

    showPicture();
    const unsubscribe = mapEditor?.subscribe((chunkIndexes) => {
      renderer.invalidateChunks(chunkIndexes);
      frameRequest ??= requestAnimationFrame(showPicture);
    });
    return () => {
      unsubscribe?.();
      if (frameRequest !== undefined) {
        cancelAnimationFrame(frameRequest);
      }
      renderer.dispose();
    };
  }, [grid, mapEditor, picture]);

  return picture;
}
