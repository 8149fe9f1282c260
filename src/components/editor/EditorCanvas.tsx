import { useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useEditorStore } from '../../hooks/useAppContext';
import { TRANSITION_MILLISECONDS } from '../../theme/tokens';
import type { MapEditor } from '../../world/editing/mapEditor';
import { fitViewport, type Point, type Viewport, type ViewportBounds } from '../map/viewport';
import { MapSurface } from './MapSurface';
import { useMapGesture } from './useMapGesture';

export interface EditorCanvasHandle {
  showWholeMap(): void;
}

interface EditorCanvasProps {
  ref: Ref<EditorCanvasHandle>;
  mapEditor: MapEditor;
  bounds: ViewportBounds;
  initialViewport: Viewport;
}

export function EditorCanvas({
  ref,
  mapEditor,
  bounds,
  initialViewport,
}: EditorCanvasProps): ReactElement {
  const tool = useEditorStore((state) => state.tool);
  const brushSize = useEditorStore((state) => state.brushSize);
  const viewport = useSharedValue(initialViewport);
  const drawingPoint = useSharedValue<Point | null>(null);
  const cursorSize = useSharedValue(brushSize);
  const gesture = useMapGesture({
    viewport,
    drawingPoint,
    bounds,
    isDrawingEnabled: tool !== 'move',
  });

  useEffect(() => cursorSize.set(tool === 'fill' ? 1 : brushSize), [cursorSize, tool, brushSize]);

  useImperativeHandle(ref, () => ({
    showWholeMap: () =>
      viewport.set(
        withTiming({ ...fitViewport(bounds, 'contain') }, { duration: TRANSITION_MILLISECONDS }),
      ),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="World map"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <MapSurface
          mapEditor={mapEditor}
          viewport={viewport}
          drawingPoint={drawingPoint}
          cursorSize={cursorSize}
        />
      </View>
    </GestureDetector>
  );
}
