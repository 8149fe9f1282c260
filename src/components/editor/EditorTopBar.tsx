import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEditorStore } from '../../hooks/useAppContext';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SaveFailureBanners } from '../worlds/SaveFailureBanners';
import { ControlGroup } from './ControlGroup';

/** Height of the button row and its margins, below the status bar. */
export const TOP_BAR_HEIGHT = 66;

interface EditorTopBarProps {
  projectName: string;
  onBack: () => void;
  onInstall: () => void;
  onShowWholeMap: () => void;
}

export function EditorTopBar({
  projectName,
  onBack,
  onInstall,
  onShowWholeMap,
}: EditorTopBarProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Editor'>['navigation']>();
  const insets = useSafeAreaInsets();
  const canUndo = useEditorStore((state) => state.canUndo);
  const canRedo = useEditorStore((state) => state.canRedo);
  const undo = useEditorStore((state) => state.undo);
  const redo = useEditorStore((state) => state.redo);

  function stepHistory(step: () => void): void {
    playHaptic('selection');
    step();
  }

  return (
    <View style={styles.container}>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <View style={[styles.content, { marginLeft: insets.left, marginRight: insets.right }]}>
        <View style={styles.row}>
          <ControlGroup>
            <IconButton label="Back" icon="chevron-left" onPress={onBack} />
          </ControlGroup>
          <ControlGroup>
            <IconButton
              label="Undo"
              icon="undo"
              disabled={!canUndo}
              onPress={() => stepHistory(undo)}
            />
            <IconButton
              label="Redo"
              icon="redo"
              disabled={!canRedo}
              onPress={() => stepHistory(redo)}
            />
          </ControlGroup>
          <View style={styles.spacer} />
          <ControlGroup>
            <IconButton
              label="Mods"
              icon="tune-variant"
              onPress={() => navigation.navigate('Mods')}
            />
            <IconButton
              label="Kingdoms"
              icon="crown-outline"
              onPress={() => navigation.navigate('Kingdoms')}
            />
            <Button label="Install" isCompact onPress={onInstall} />
          </ControlGroup>
        </View>
        <SaveFailureBanners />
        <View style={styles.row}>
          <Badge text={projectName} style={styles.nameBadge} />
          <View style={styles.spacer} />
          <ControlGroup>
            <IconButton
              label="Naturalise"
              icon="auto-fix"
              onPress={() => navigation.navigate('Naturalise')}
            />
            <IconButton
              label="Add a photo"
              icon="image-plus"
              onPress={() => navigation.navigate('PhotoOverlay')}
            />
            <IconButton
              label="Show whole map"
              icon="fit-to-screen-outline"
              onPress={onShowWholeMap}
            />
          </ControlGroup>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  statusBarBackdrop: { backgroundColor: colors.scrim },
  content: { gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  nameBadge: { flexShrink: 1 },
});
