import { Canvas, Circle, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../theme/tokens';
import type { MapEditor } from '../../world/editing/mapEditor';
import { useMapPicture } from '../map/useMapPicture';
import { getViewportTransform, type Point, type Viewport } from '../map/viewport';

interface MapSurfaceProps {
  mapEditor: MapEditor;
  viewport: SharedValue<Viewport>;
  drawingPoint: SharedValue<Point | null>;
  /** Diameter of the outline around the drawing finger, in cells. */
  cursorSize: SharedValue<number>;
}

/** Every prop is stable, so the Skia scene is built once and then driven by shared values. */
export const MapSurface = memo(function MapSurface({
  mapEditor,
  viewport,
  drawingPoint,
  cursorSize,
}: MapSurfaceProps): ReactElement {
  const picture = useMapPicture(mapEditor.grid, mapEditor);
  const transform = useDerivedValue(() => getViewportTransform(viewport.get()));
  const cursorX = useDerivedValue(() => drawingPoint.get()?.x ?? 0);
  const cursorY = useDerivedValue(() => drawingPoint.get()?.y ?? 0);
  const cursorRadius = useDerivedValue(() => (cursorSize.get() * viewport.get().scale) / 2);
  const cursorOpacity = useDerivedValue(() => (drawingPoint.get() ? 1 : 0));

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
      <Group opacity={cursorOpacity} style="stroke">
        <Circle cx={cursorX} cy={cursorY} r={cursorRadius} color={colors.scrim} strokeWidth={3.5} />
        <Circle
          cx={cursorX}
          cy={cursorY}
          r={cursorRadius}
          color={colors.textPrimary}
          strokeWidth={1.5}
        />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1 } });
