import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { formatGridSize } from '../../../utils/formatting';
import type { MapEditor } from '../../../world/editing/mapEditor';
import type { TileGrid } from '../../../world/tileGrid';
import { MapRenderer } from '../../map/mapRenderer';
import { useSharedPicture } from '../../map/useSharedPicture';
import { formatShapeGuide, type ShapeGuide } from './guidePaths';

/** What follows the pointer. It lives in shared values, so a pointer move causes no React render. */
export interface EditorScene {
  picture: SharedValue<SkPicture>;
  shapeGuide: SharedValue<ShapeGuide>;
  readoutText: SharedValue<string>;
}

function formatReadout(mapEditor: MapEditor): string {
  const cell = mapEditor.findPointedCell();
  return cell
    ? `${cell.x}, ${cell.y} · ${cell.tile.name}`
    : `${formatGridSize(mapEditor.grid)} tiles`;
}

/** Updates the scene at most once a frame. `previewGrid` is the editor's, which a resize replaces. */
export function useEditorScene(
  mapEditor: MapEditor,
  previewGrid: TileGrid,
  isReliefShown: boolean,
): EditorScene {
  const [picture, showPicture] = useSharedPicture();
  const shapeGuide = useSharedValue(formatShapeGuide(undefined));
  const readoutText = useSharedValue('');

  useEffect(() => {
    const renderer = new MapRenderer(previewGrid, isReliefShown);
    let frameRequest: number | undefined;
    function updateScene(): void {
      frameRequest = undefined;
      renderer.updateChunks(mapEditor.updatePreview());
      showPicture(renderer.recordPicture());
      shapeGuide.set(formatShapeGuide(mapEditor.shape));
      readoutText.set(formatReadout(mapEditor));
    }

    updateScene();
    const unsubscribe = mapEditor.subscribe(() => {
      frameRequest ??= requestAnimationFrame(updateScene);
    });
    return () => {
      unsubscribe();
      if (frameRequest !== undefined) {
        cancelAnimationFrame(frameRequest);
      }
      renderer.dispose();
    };
  }, [mapEditor, previewGrid, isReliefShown, showPicture, shapeGuide, readoutText]);

  return useMemo(() => ({ picture, shapeGuide, readoutText }), [picture, shapeGuide, readoutText]);
}
