import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorStore } from '../../hooks/useAppContext';
import type { EditorToolId } from '../../store/editorStore';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { getPaintName } from '../../world/editing/paint';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Option, Touchable } from '../common/Touchable';
import { PaintSwatch } from './PaintSwatch';

const TOOLS: readonly { id: EditorToolId; name: string; icon: IconName }[] = [
  { id: 'brush', name: 'Brush', icon: 'brush' },
  { id: 'eraser', name: 'Eraser', icon: 'eraser' },
  { id: 'fill', name: 'Fill', icon: 'format-color-fill' },
  { id: 'move', name: 'Move', icon: 'cursor-move' },
];

export function ToolRow({ onOpenPalette }: { onOpenPalette: () => void }): ReactElement {
  const selectedTool = useEditorStore((state) => state.tool);
  const selectTool = useEditorStore((state) => state.selectTool);
  const paint = useEditorStore((state) => state.paint);
  return (
    <View style={styles.row}>
      {TOOLS.map(({ id, name, icon }) => {
        const isSelected = id === selectedTool;
        return (
          <Option
            key={id}
            label={name}
            isSelected={isSelected}
            onSelect={() => selectTool(id)}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon name={icon} color={isSelected ? 'background' : 'textPrimary'} />
            <AppText variant="toolLabel" color={isSelected ? 'background' : 'textSecondary'}>
              {name}
            </AppText>
          </Option>
        );
      })}
      <Touchable
        label={`All tiles, ${getPaintName(paint)} selected`}
        onPress={onOpenPalette}
        style={styles.tool}
      >
        <PaintSwatch paint={paint} width={30} height={24} />
        <AppText variant="toolLabel" color="textSecondary">
          All tiles
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  tool: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.button,
  },
  selectedTool: { backgroundColor: colors.accent },
});
