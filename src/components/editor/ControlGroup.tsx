import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';

interface ControlGroupProps {
  isVertical?: boolean;
  children: ReactNode;
}

/** Buttons that float over the map. */
export function ControlGroup({ isVertical, children }: ControlGroupProps): ReactElement {
  return <View style={[styles.group, isVertical && styles.verticalGroup]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: 2,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.controlGroup,
    backgroundColor: colors.surfaceOverlay,
  },
  verticalGroup: { flexDirection: 'column' },
});
