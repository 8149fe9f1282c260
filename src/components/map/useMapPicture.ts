import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { MapEditor } from '../../world/editing/mapEditor';
import type { TileGrid } from '../../world/tileGrid';
import { MapRenderer } from './mapRenderer';

/**
 * Runs on the UI thread. The replaced picture is disposed one call later, because Skia also reads
 * the shared value on the JS thread while a canvas renders.
 */
function replacePicture(
  visiblePicture: SharedValue<SkPicture>,
  replacedPicture: SharedValue<SkPicture | null>,
  nextPicture: SkPicture,
): void {
  'worklet';
  replacedPicture.get()?.dispose();
  replacedPicture.set(visiblePicture.get());
  visiblePicture.set(nextPicture);
}

/** Returns a picture of `grid` that follows the edits of `mapEditor` without a React render. */
export function useMapPicture(grid: TileGrid, mapEditor?: MapEditor): SharedValue<SkPicture> {
  const picture = useSharedValue(() => createPicture(() => undefined));
  const replacedPicture = useSharedValue<SkPicture | null>(null);

  useEffect(() => {
    const renderer = new MapRenderer(grid);
    let frameRequest: number | undefined;
    function showPicture(): void {
      frameRequest = undefined;
      scheduleOnUI(replacePicture, picture, replacedPicture, renderer.recordPicture());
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
  }, [grid, mapEditor, picture, replacedPicture]);

  return picture;
}
