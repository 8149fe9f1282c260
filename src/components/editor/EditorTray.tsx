import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEditorStore } from '../../hooks/useAppContext';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { MAXIMUM_BRUSH_SIZE, MINIMUM_BRUSH_SIZE } from '../../world/editing/tools/toolTypes';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Slider } from '../common/Slider';
import { Touchable } from '../common/Touchable';
import { PaletteSheet } from './PaletteSheet';
import { PaletteStrip } from './PaletteStrip';
import { ToolRow } from './ToolRow';

/** In a shorter window the open tray would cover more than 40% of the map, so it starts collapsed. */
const MINIMUM_WINDOW_HEIGHT_FOR_OPEN_TRAY = 720;
const PANEL_TOP_PADDING = spacing.lg;
/** The handle reaches this far above the panel. */
export const HANDLE_OVERHANG = sizes.touchTarget - PANEL_TOP_PADDING;

export function EditorTray({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setIsExpanded] = useState(windowHeight >= MINIMUM_WINDOW_HEIGHT_FOR_OPEN_TRAY);
  const [isPaletteSheetVisible, setIsPaletteSheetVisible] = useState(false);
  const [paletteSheetCloseCount, setPaletteSheetCloseCount] = useState(0);
  const hasBrushSize = useEditorStore(({ tool }) => tool === 'brush' || tool === 'eraser');
  const brushSize = useEditorStore((state) => state.brushSize);
  const setBrushSize = useEditorStore((state) => state.setBrushSize);

  function closePaletteSheet(): void {
    setIsPaletteSheetVisible(false);
    setPaletteSheetCloseCount(paletteSheetCloseCount + 1);
  }

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
        {isExpanded && (
          <>
            {/* A new key reopens the strip at the paint that was chosen in the sheet. */}
            <PaletteStrip key={paletteSheetCloseCount} />
            <View style={styles.sizeRow}>
              <AppText aria-hidden variant="label" color="textSecondary">
                Size
              </AppText>
              <Slider
                label="Brush size"
                value={brushSize}
                minimum={MINIMUM_BRUSH_SIZE}
                maximum={MAXIMUM_BRUSH_SIZE}
                disabled={!hasBrushSize}
                onChange={setBrushSize}
              />
            </View>
          </>
        )}
        <ToolRow onOpenPalette={() => setIsPaletteSheetVisible(true)} />
      </View>
      <Touchable
        label={isExpanded ? 'Hide palette' : 'Show palette'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.handle}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
      </Touchable>
      <PaletteSheet isVisible={isPaletteSheetVisible} onClose={closePaletteSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    alignSelf: 'center',
    paddingTop: HANDLE_OVERHANG,
    pointerEvents: 'box-none',
  },
  panel: {
    paddingTop: PANEL_TOP_PADDING,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceOverlay,
  },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 64,
    height: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.controlGroup,
    borderTopRightRadius: radii.controlGroup,
    // On Android, gesture-handler passes touches through a view without a background to the map.
    backgroundColor: colors.surfaceOverlay,
  },
  sizeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
  },
});
