import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToolStore } from '../../hooks/useAppContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { sizes } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import type { MapEditor } from '../../world/editing/mapEditor';
import type { TileGrid } from '../../world/tileGrid';
import { fitViewport } from '../map/viewport';
import { EditorCanvas, type EditorCanvasHandle } from './canvas/EditorCanvas';
import { useEditorScene } from './canvas/useEditorScene';
import { EditorTopBar, TOP_BAR_HEIGHT } from './EditorTopBar';
import { GestureHint } from './GestureHint';
import { EditorOverlays } from './sheets/EditorOverlays';
import type { OverlayId } from './sheets/overlayId';
import { EditorTray } from './tray/EditorTray';

interface EditorWorkspaceProps {
  mapEditor: MapEditor;
  previewGrid: TileGrid;
  onInstall: () => void;
}

/** The full-screen map with the controls that float over it. */
export function EditorWorkspace({
  mapEditor,
  previewGrid,
  onInstall,
}: EditorWorkspaceProps): ReactElement {
  const [screenSize, handleScreenLayout] = useLayoutSize();
  const [traySize, handleTrayLayout] = useLayoutSize();
  const [overlay, setOverlay] = useState<OverlayId>();
  const topBarBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const canvasRef = useRef<EditorCanvasHandle>(null);
  const isReliefShown = useToolStore((state) => state.isReliefShown);
  const scene = useEditorScene(mapEditor, previewGrid, isReliefShown);
  const [openedGrid] = useState(previewGrid);

  const canvasGeometry = useMemo(() => {
    if (!screenSize || !traySize) {
      return undefined;
    }
    // The UI thread receives a copy of `bounds`, so it holds the map's size and not its cells.
    const mapSize = { width: previewGrid.width, height: previewGrid.height };
    const height = screenSize.height - traySize.height - topBarBottom;
    const bounds = {
      mapSize,
      visibleArea: { x: 0, y: topBarBottom, width: screenSize.width, height },
    };
    // A world opens filling the screen. After a resize the whole map shows the result.
    const initialViewport =
      previewGrid === openedGrid
        ? fitViewport({ mapSize, visibleArea: { x: 0, y: 0, ...screenSize } }, 'cover')
        : fitViewport(bounds, 'contain');
    return { bounds, initialViewport };
  }, [previewGrid, openedGrid, screenSize, traySize, topBarBottom]);

  return (
    <View testID="editor-workspace" onLayout={handleScreenLayout} style={styles.workspace}>
      {canvasGeometry && (
        <EditorCanvas
          key={formatGridSize(previewGrid)}
          ref={canvasRef}
          scene={scene}
          {...canvasGeometry}
        />
      )}
      <EditorTopBar
        readoutText={scene.readoutText}
        onInstall={onInstall}
        onShowWholeMap={() => canvasRef.current?.showWholeMap()}
      />
      <View style={styles.bottomControls}>
        <GestureHint />
        <EditorTray onPanelLayout={handleTrayLayout} onOpenOverlay={setOverlay} />
      </View>
      <EditorOverlays overlay={overlay} canvasRef={canvasRef} onChangeOverlay={setOverlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  bottomControls: { width: '100%', maxWidth: sizes.maximumContentWidth, pointerEvents: 'box-none' },
});
