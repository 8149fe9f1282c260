import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useLayoutSize, type LayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, spacing, TRANSITION_MILLISECONDS } from '../../theme/tokens';
import type { TileGrid } from '../../world/tileGrid';
import { IconButton } from '../common/IconButton';
import { useBrowseGesture, zoomViewport } from './useBrowseGesture';
import { useMapPicture } from './useMapPicture';
import { fitViewport, getViewportTransform, type Point, type Viewport } from './viewport';

const ZOOM_STEP = 2;
/** A revealed cell that is nearer than this to an edge, in dp, moves to the centre. */
const REVEAL_MARGIN = 48;

interface ZoomableMapProps {
  label: string;
  /** The map is drawn again whenever this object changes. */
  grid: TileGrid;
  /** Gets the tapped cell, which can be outside the map. */
  onTapCell?: (cell: Point) => void;
  /** When this changes to a cell that is out of view, the map pans to it. */
  revealedCell?: Point;
  renderOverlay?: (viewport: SharedValue<Viewport>) => ReactNode;
}

/** A read-only map that fills its parent, with pan, pinch, tap and two zoom buttons. */
export function ZoomableMap(props: ZoomableMapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.frame}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  label,
  grid,
  onTapCell,
  revealedCell,
  renderOverlay,
  size,
}: ZoomableMapProps & { size: LayoutSize }): ReactElement {
  const { width, height } = grid;
  const bounds = useMemo(
    () => ({ mapSize: { width, height }, visibleArea: { x: 0, y: 0, ...size } }),
    [width, height, size],
  );
  const viewport = useSharedValue(fitViewport(bounds, 'contain'));
  const gesture = useBrowseGesture(viewport, bounds, onTapCell);

  useEffect(() => {
    const current = viewport.get();
    if (!revealedCell || current.scale <= fitViewport(bounds, 'contain').scale) {
      return;
    }
    const { visibleArea } = bounds;
    const offsetX = visibleArea.width / 2 - (current.x + revealedCell.x * current.scale);
    const offsetY = visibleArea.height / 2 - (current.y + revealedCell.y * current.scale);
    if (
      Math.abs(offsetX) > visibleArea.width / 2 - REVEAL_MARGIN ||
      Math.abs(offsetY) > visibleArea.height / 2 - REVEAL_MARGIN
    ) {
      animateViewport(viewport, { ...current, x: current.x + offsetX, y: current.y + offsetY });
    }
  }, [revealedCell, viewport, bounds]);

  function zoomBy(factor: number): void {
    const center = { x: size.width / 2, y: size.height / 2 };
    const wholeMap = fitViewport(bounds, 'contain');
    const zoomed = zoomViewport(viewport.get(), center, factor, bounds);
    animateViewport(viewport, zoomed.scale <= wholeMap.scale ? wholeMap : zoomed);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
          <MapCanvas grid={grid} viewport={viewport} />
        </View>
      </GestureDetector>
      {renderOverlay?.(viewport)}
      <View style={styles.zoomButtons}>
        <IconButton label="Zoom in" icon="plus" onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton label="Zoom out" icon="minus" onPress={() => zoomBy(1 / ZOOM_STEP)} />
      </View>
    </>
  );
}

function animateViewport(viewport: SharedValue<Viewport>, target: Viewport): void {
  viewport.set(withTiming({ ...target }, { duration: TRANSITION_MILLISECONDS }));
}

interface MapCanvasProps {
  grid: TileGrid;
  viewport: SharedValue<Viewport>;
}

const MapCanvas = memo(function MapCanvas({ grid, viewport }: MapCanvasProps): ReactElement {
  const picture = useMapPicture(grid);
  const transform = useDerivedValue(() => getViewportTransform(viewport.get()));
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  canvas: { flex: 1 },
  zoomButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceOverlay,
  },
});
