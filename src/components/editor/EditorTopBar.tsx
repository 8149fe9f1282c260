import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEditorStore } from '../../hooks/useAppContext';
import type { RootNavigation } from '../../navigation/routes';
import { colors, spacing } from '../../theme/tokens';
import { ChallengeProgress } from '../challenge/ChallengeProgress';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SaveFailureBanners } from '../worlds/SaveFailureBanners';
import { CellReadout } from './CellReadout';
import { ControlGroup } from './ControlGroup';
import { ModeBadges } from './ModeBadges';
import { ModeToggles } from './ModeToggles';
import { ToolButton } from './ToolButton';

/** Height of the button row and its margins, below the status bar. */
export const TOP_BAR_HEIGHT = 66;

interface EditorTopBarProps {
  readoutText: SharedValue<string>;
  onInstall: () => void;
  onShowWholeMap: () => void;
}

export function EditorTopBar({
  readoutText,
  onInstall,
  onShowWholeMap,
}: EditorTopBarProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const insets = useSafeAreaInsets();
  const canUndo = useEditorStore((state) => state.canUndo);
  const canRedo = useEditorStore((state) => state.canRedo);
  const undo = useEditorStore((state) => state.undo);
  const redo = useEditorStore((state) => state.redo);

  return (
    <View style={styles.container}>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <View style={[styles.content, { marginLeft: insets.left, marginRight: insets.right }]}>
        <View style={styles.row}>
          <ControlGroup>
            <IconButton label="Back" icon="chevron-left" onPress={() => navigation.goBack()} />
            <ToolButton
              label="Undo"
              caption={null}
              icon="undo"
              disabled={!canUndo}
              onPress={undo}
            />
            <ToolButton
              label="Redo"
              caption={null}
              icon="redo"
              disabled={!canRedo}
              onPress={redo}
            />
          </ControlGroup>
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
            <Button label="Install" isCompact onPress={onInstall} style={styles.installButton} />
          </ControlGroup>
        </View>
        <SaveFailureBanners />
        <View style={styles.row}>
          <View style={styles.status}>
            <CellReadout text={readoutText} />
            <ChallengeProgress />
            <ModeBadges />
          </View>
          <View style={styles.sideControls}>
            <ModeToggles />
            <ControlGroup>
              <IconButton
                label="Show whole map"
                icon="fit-to-screen-outline"
                onPress={onShowWholeMap}
              />
            </ControlGroup>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  statusBarBackdrop: { backgroundColor: colors.scrim },
  content: { gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  // The width gives the padding, which a large font can then take up on a narrow phone.
  installButton: { flexShrink: 1, minWidth: 96, paddingHorizontal: 2 },
  status: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  sideControls: { gap: spacing.sm, pointerEvents: 'box-none' },
});
