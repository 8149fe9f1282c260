import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useToolStore } from '../../hooks/useAppContext';
import { spacing } from '../../theme/tokens';
import { getPaintName } from '../../world/editing/paint';
import type { WriteOptions } from '../../world/editing/writeOptions';
import { Badge } from '../common/Badge';
import { MIRROR_DISPLAYS } from './toolDisplay';

function listActiveModes({
  mirror,
  replaceTarget,
  isLandOnly,
  isCoastEnabled,
}: WriteOptions): string[] {
  return [
    mirror !== 'off' && MIRROR_DISPLAYS[mirror].label,
    replaceTarget && `Only over ${getPaintName(replaceTarget)}`,
    isLandOnly && 'Land only',
    isCoastEnabled && 'Coast',
  ].filter((mode) => typeof mode === 'string');
}

/** Names every mode that changes what the tools write, also while its control is hidden. */
export function ModeBadges(): ReactElement {
  const modes = useToolStore(useShallow(listActiveModes));
  return (
    <View aria-live="polite" style={styles.badges}>
      {modes.map((mode) => (
        <Badge key={mode} text={mode} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, pointerEvents: 'none' },
});
