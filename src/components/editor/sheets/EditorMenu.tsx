import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorStore, useToolStore } from '../../../hooks/useAppContext';
import type { RootNavigation } from '../../../navigation/routes';
import { colors, spacing } from '../../../theme/tokens';
import { formatGridSize } from '../../../utils/formatting';
import type { WorldProject } from '../../../world/project/worldProject';
import { ActionRow } from '../../common/ActionRow';
import { MenuSheet } from '../../common/MenuSheet';
import { RowList } from '../../common/RowList';
import { ToolButton } from '../ToolButton';
import { TOOL_DISPLAYS } from '../toolDisplay';
import type { OverlayId } from './overlayId';

interface EditorMenuProps {
  project: WorldProject;
  /** Absent while the clipboard is empty. */
  onPaste?: () => void;
  onChangeOverlay: (overlay: OverlayId | undefined) => void;
}

export function EditorMenu({ project, onPaste, onChangeOverlay }: EditorMenuProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const settleShape = useEditorStore((state) => state.settleShape);
  const selectTool = useToolStore((state) => state.selectTool);
  const showGestureHint = useToolStore((state) => state.showGestureHint);
  const hasGameRecords = project.playedWorld?.hasRecords === true;

  function closeAndRun(action?: () => void): void {
    onChangeOverlay(undefined);
    action?.();
  }

  function openResize(): void {
    settleShape();
    onChangeOverlay('resize');
  }

  return (
    <MenuSheet title={project.name} onClose={() => closeAndRun()}>
      <View style={styles.tools}>
        <ToolButton
          {...TOOL_DISPLAYS.text}
          onPress={() => onChangeOverlay('text')}
          style={styles.tool}
        />
        <ToolButton
          {...TOOL_DISPLAYS.copy}
          onPress={() => closeAndRun(() => selectTool('copy'))}
          style={styles.tool}
        />
        <ToolButton
          {...TOOL_DISPLAYS.paste}
          disabled={!onPaste}
          onPress={() => closeAndRun(onPaste)}
          style={styles.tool}
        />
        <ToolButton
          {...TOOL_DISPLAYS.move}
          onPress={() => closeAndRun(() => selectTool('move'))}
          style={styles.tool}
        />
      </View>
      <RowList>
        <ActionRow
          title="Naturalise"
          caption="Turn a rough sketch into coasts, ranges and rivers"
          icon="auto-fix"
          onPress={() => closeAndRun(() => navigation.navigate('Naturalise'))}
        />
        <ActionRow
          title="Add a photo"
          caption="Lay a picture over this world"
          icon="image-plus"
          onPress={() => closeAndRun(() => navigation.navigate('PhotoOverlay'))}
        />
        <ActionRow
          title="Resize"
          caption={
            hasGameRecords
              ? 'Not possible once a world has life or buildings from the game'
              : `Add sea or trim the edges of ${formatGridSize(project)}`
          }
          icon="resize"
          disabled={hasGameRecords}
          onPress={openResize}
        />
        <ActionRow
          title="Statistics"
          caption="How much land, and of which biomes"
          icon="chart-bar"
          onPress={() => onChangeOverlay('statistics')}
        />
        <ActionRow
          title="Gestures"
          caption="Undo, redo and pick without a button"
          icon="gesture-tap"
          onPress={() => closeAndRun(showGestureHint)}
        />
      </RowList>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  tool: {
    flex: 1,
    minHeight: 64,
    gap: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
