import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useToolStore } from '../../../hooks/useAppContext';
import {
  getViewportTransform,
  type Point,
  type Viewport,
  type ViewportBounds,
} from '../../map/viewport';
import { BrushCursor } from './BrushCursor';
import { Loupe } from './Loupe';
import { MapGuides } from './MapGuides';
import type { EditorScene } from './useEditorScene';

interface MapSurfaceProps {
  scene: EditorScene;
  bounds: ViewportBounds;
  viewport: SharedValue<Viewport>;
  drawingPoint: SharedValue<Point | null>;
  /** Diameter of the ring around the drawing finger, in cells. 0 hides the ring and the loupe. */
  cursorSize: SharedValue<number>;
}

/** The props are stable during a gesture, so the Skia scene is driven by shared values alone. */
export const MapSurface = memo(function MapSurface({
  scene,
  bounds,
  viewport,
  drawingPoint,
  cursorSize,
}: MapSurfaceProps): ReactElement {
  const mirror = useToolStore((state) => state.mirror);
  const isGridShown = useToolStore((state) => state.isGridShown);
  const transform = useDerivedValue(() => getViewportTransform(viewport.get()));
  const cursorRadius = useDerivedValue(() => (cursorSize.get() * viewport.get().scale) / 2);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        <Picture picture={scene.picture} />
        <MapGuides
          mapSize={bounds.mapSize}
          viewport={viewport}
          shapeGuide={scene.shapeGuide}
          mirror={mirror}
          isGridShown={isGridShown}
        />
      </Group>
      <BrushCursor center={drawingPoint} radius={cursorRadius} />
      <Loupe
        scene={scene}
        viewport={viewport}
        drawingPoint={drawingPoint}
        cursorSize={cursorSize}
        visibleArea={bounds.visibleArea}
      />
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1 } });
