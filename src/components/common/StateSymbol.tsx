import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface StateSymbolProps {
  icon: IconName;
  color: 'info' | 'danger';
}

/** The illustration of an `EmptyState` that is not about maps. */
export function StateSymbol({ icon, color }: StateSymbolProps): ReactElement {
  return (
    <View style={[styles.symbol, { backgroundColor: colors[`${color}Fill`] }]}>
      <Icon name={icon} color={color} size={40} />
    </View>
  );
}

const styles = StyleSheet.create({ symbol: { padding: spacing.xl, borderRadius: radii.sheet } });
