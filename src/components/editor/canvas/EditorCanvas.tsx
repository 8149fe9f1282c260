import { useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useEditorStore, useToolStore } from '../../../hooks/useAppContext';
import { TRANSITION_MILLISECONDS } from '../../../theme/tokens';
import { clipRectangle } from '../../../world/editing/chunks';
import { isBrushSizeUsed } from '../../../world/editing/tools/tools';
import type { ToolSettings } from '../../../world/editing/tools/toolTypes';
import type { CellRectangle } from '../../../world/geometry';
import { CapitalMarkers } from '../../kingdoms/CapitalMarkers';
import {
  convertToMapPoint,
  fitViewport,
  type Point,
  type Viewport,
  type ViewportBounds,
} from '../../map/viewport';
import { MapSurface } from './MapSurface';
import type { EditorScene } from './useEditorScene';
import { useMapGesture } from './useMapGesture';

export interface EditorCanvasHandle {
  showWholeMap(): void;
  /** Returns the part of the map that is on the screen, in cells. */
  getVisibleRectangle(): CellRectangle;
}

interface EditorCanvasProps {
  ref: Ref<EditorCanvasHandle>;
  scene: EditorScene;
  bounds: ViewportBounds;
  initialViewport: Viewport;
}

function getCursorSize(settings: ToolSettings): number {
  if (settings.tool === 'text' || settings.tool === 'paste') {
    return 0;
  }
  const isCornerUnderFinger = settings.tool === 'box' || settings.tool === 'ellipse';
  return isBrushSizeUsed(settings) && !isCornerUnderFinger ? settings.brushSize : 1;
}

export function EditorCanvas({
  ref,
  scene,
  bounds,
  initialViewport,
}: EditorCanvasProps): ReactElement {
  const project = useEditorStore((state) => state.session?.project);
  const isDrawingEnabled = useToolStore((state) => state.tool !== 'move');
  const toolCursorSize = useToolStore(getCursorSize);
  const viewport = useSharedValue(initialViewport);
  const drawingPoint = useSharedValue<Point | null>(null);
  const cursorSize = useSharedValue(toolCursorSize);
  const gesture = useMapGesture({ viewport, drawingPoint, bounds, isDrawingEnabled });

  useEffect(() => cursorSize.set(toolCursorSize), [cursorSize, toolCursorSize]);

  useImperativeHandle(ref, () => ({
    showWholeMap: () =>
      viewport.set(
        withTiming({ ...fitViewport(bounds, 'contain') }, { duration: TRANSITION_MILLISECONDS }),
      ),
    getVisibleRectangle() {
      const { visibleArea, mapSize } = bounds;
      const { scale } = viewport.get();
      const corner = convertToMapPoint(viewport.get(), visibleArea);
      return clipRectangle(
        { ...corner, width: visibleArea.width / scale, height: visibleArea.height / scale },
        mapSize,
      );
    },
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
          scene={scene}
          bounds={bounds}
          viewport={viewport}
          drawingPoint={drawingPoint}
          cursorSize={cursorSize}
        />
        {project && <CapitalMarkers project={project} viewport={viewport} />}
      </View>
    </GestureDetector>
  );
}
