import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';

/** Buttons that float over the map. */
export function ControlGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.controlGroup,
    backgroundColor: colors.surfaceOverlay,
  },
});
