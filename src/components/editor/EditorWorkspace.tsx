import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapEditor } from '../../world/editing/mapEditor';
import { fitViewport } from '../map/viewport';
import { EditorCanvas, type EditorCanvasHandle } from './EditorCanvas';
import { EditorTopBar, TOP_BAR_HEIGHT } from './EditorTopBar';
import { EditorTray, HANDLE_OVERHANG } from './EditorTray';

interface EditorWorkspaceProps {
  mapEditor: MapEditor;
  projectName: string;
  onBack: () => void;
  onInstall: () => void;
}

/** The full-screen map with the controls that float over it. */
export function EditorWorkspace({ mapEditor, ...topBarProps }: EditorWorkspaceProps): ReactElement {
  const [screenSize, handleScreenLayout] = useLayoutSize();
  const [traySize, handleTrayLayout] = useLayoutSize();
  const topBarBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const canvasRef = useRef<EditorCanvasHandle>(null);

  const canvasGeometry = useMemo(() => {
    if (!screenSize || !traySize) {
      return undefined;
    }
    // The UI thread receives a copy of `bounds`, so it holds the map's size and not its cells.
    const mapSize = { width: mapEditor.grid.width, height: mapEditor.grid.height };
    const trayTop = screenSize.height - traySize.height + HANDLE_OVERHANG;
    const visibleArea = {
      x: 0,
      y: topBarBottom,
      width: screenSize.width,
      height: trayTop - topBarBottom,
    };
    return {
      bounds: { mapSize, visibleArea },
      initialViewport: fitViewport(
        { mapSize, visibleArea: { x: 0, y: 0, ...screenSize } },
        'cover',
      ),
    };
  }, [mapEditor, screenSize, traySize, topBarBottom]);

  return (
    <View testID="editor-workspace" onLayout={handleScreenLayout} style={styles.workspace}>
      {canvasGeometry && <EditorCanvas ref={canvasRef} mapEditor={mapEditor} {...canvasGeometry} />}
      <EditorTopBar {...topBarProps} onShowWholeMap={() => canvasRef.current?.showWholeMap()} />
      <EditorTray onLayout={handleTrayLayout} />
    </View>
  );
}

const styles = StyleSheet.create({ workspace: { flex: 1, justifyContent: 'space-between' } });
