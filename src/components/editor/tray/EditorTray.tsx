import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToolStore } from '../../../hooks/useAppContext';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { TOOLS } from '../../../world/editing/tools/tools';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { ControlGroup } from '../ControlGroup';
import { PaintSwatch } from '../../palette/PaintSwatch';
import type { OverlayId } from '../sheets/overlayId';
import { BrushOptionsRow } from './BrushOptionsRow';
import { PaletteStrip } from './PaletteStrip';
import { ToolOptionsBar } from './ToolOptionsBar';
import { ToolRow } from './ToolRow';

/** In a shorter window the open tray would cover more than 40% of the map, so it starts collapsed. */
const MINIMUM_WINDOW_HEIGHT_FOR_OPEN_TRAY = 720;

interface EditorTrayProps {
  onPanelLayout: ViewProps['onLayout'];
  onOpenOverlay: (overlay: OverlayId) => void;
}

/** The tool row, with the palette and the options that the selected tool uses above it. */
export function EditorTray({ onPanelLayout, onOpenOverlay }: EditorTrayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setIsExpanded] = useState(windowHeight >= MINIMUM_WINDOW_HEIGHT_FOR_OPEN_TRAY);
  const paint = useToolStore((state) => state.paint);
  const { usesPaint, usesSize } = useToolStore((state) => TOOLS[state.tool]);
  const hasBrushOptions = usesPaint ?? usesSize !== undefined;

  return (
    <>
      <View style={styles.floatingRow}>
        <View style={styles.toolOptions}>
          <ToolOptionsBar onEditText={() => onOpenOverlay('text')} />
        </View>
        {hasBrushOptions && (
          <ControlGroup>
            <Touchable
              label={isExpanded ? 'Hide palette' : 'Show palette'}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.handle}
            >
              {usesPaint && <PaintSwatch paint={paint} width={30} height={20} />}
              <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={20} />
            </Touchable>
          </ControlGroup>
        )}
      </View>
      <View
        onLayout={onPanelLayout}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}
      >
        {isExpanded && usesPaint && <PaletteStrip onOpenAllTiles={() => onOpenOverlay('tiles')} />}
        {isExpanded && hasBrushOptions && <BrushOptionsRow />}
        <ToolRow onOpenMenu={() => onOpenOverlay('menu')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  floatingRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  toolOptions: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceOverlay,
  },
});
