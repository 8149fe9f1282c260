import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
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
import { clamp } from '../../world/arithmetic';
import type { TileGrid } from '../../world/tileGrid';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { IconButton } from '../common/IconButton';
import { useBrowseGesture, zoomViewport } from './useBrowseGesture';
import { useMapPicture } from './useMapPicture';
import { fitViewport, getViewportTransform, type Point, type Viewport } from './viewport';

const ZOOM_STEP = 2;
/** Up to this multiple of the scale that fits the whole map, the map counts as not zoomed. */
const ZOOM_TOLERANCE = 1.05;
/** The least distance of a revealed cell from the edges, in dp. */
const REVEAL_MARGIN = 64;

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

  const wholeMapScaleRef = useRef(fitViewport(bounds, 'contain').scale);

  // A map that was in view as a whole stays so when its frame is resized.
  useEffect(() => {
    const wholeMap = fitViewport(bounds, 'contain');
    const current = viewport.get();
    if (current.scale <= wholeMapScaleRef.current * ZOOM_TOLERANCE) {
      viewport.set(wholeMap);
    } else if (revealedCell) {
      animateViewport(viewport, panToReveal(current, revealedCell, bounds.visibleArea));
    }
    wholeMapScaleRef.current = wholeMap.scale;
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

function panToReveal({ x, y, scale }: Viewport, cell: Point, size: LayoutSize): Viewport {
  return {
    scale,
    x: clamp(x + cell.x * scale, REVEAL_MARGIN, size.width - REVEAL_MARGIN) - cell.x * scale,
    y: clamp(y + cell.y * scale, REVEAL_MARGIN, size.height - REVEAL_MARGIN) - cell.y * scale,
  };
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
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: DEEP_OCEAN.color },
  canvas: { flex: 1 },
  zoomButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceOverlay,
  },
});
