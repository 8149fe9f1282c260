import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolStore } from '../../../hooks/useAppContext';
import { sizes, spacing } from '../../../theme/tokens';
import type { ToolId } from '../../../world/editing/tools/toolTypes';
import { ToolButton } from '../ToolButton';
import { HEIGHT_TOOLS, MENU_TOOLS, SHAPE_TOOLS, TOOL_DISPLAYS, type Display } from '../toolDisplay';

interface ToolGroup extends Display {
  readonly tools: readonly ToolId[];
}

const TOOL_GROUPS: readonly ToolGroup[] = [
  { ...TOOL_DISPLAYS.brush, tools: ['brush'] },
  { ...TOOL_DISPLAYS.eraser, tools: ['eraser'] },
  { ...TOOL_DISPLAYS.fill, tools: ['fill'] },
  { label: 'Shapes', icon: 'shape-outline', tools: SHAPE_TOOLS },
  { label: 'Height', icon: 'arrow-expand-vertical', tools: HEIGHT_TOOLS },
  { ...TOOL_DISPLAYS.picker, tools: ['picker'] },
];

/** Selects the tool of its group that was used last. */
function ToolGroupButton({ tools, label, icon }: ToolGroup): ReactElement {
  const selectedTool = useToolStore((state) => state.tool);
  const selectTool = useToolStore((state) => state.selectTool);
  const [lastTool, setLastTool] = useState(tools[0]);
  const isSelected = tools.includes(selectedTool);
  if (isSelected && selectedTool !== lastTool) {
    setLastTool(selectedTool);
  }
  return (
    <ToolButton
      role="radio"
      label={label}
      icon={icon}
      isChecked={isSelected}
      isFilled={isSelected}
      onPress={() => selectTool(lastTool)}
      style={styles.tool}
    />
  );
}

export function ToolRow({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  const menuTool = useToolStore(({ tool }) =>
    MENU_TOOLS.includes(tool) ? TOOL_DISPLAYS[tool] : undefined,
  );
  return (
    <View style={styles.row}>
      {TOOL_GROUPS.map((group) => (
        <ToolGroupButton key={group.label} {...group} />
      ))}
      <ToolButton
        label="More"
        caption={menuTool?.label}
        icon={menuTool?.icon ?? 'dots-horizontal'}
        isFilled={menuTool !== undefined}
        onPress={onOpenMenu}
        style={styles.tool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tool: { flex: 1, minHeight: sizes.button, paddingHorizontal: 0, borderWidth: 0 },
});
