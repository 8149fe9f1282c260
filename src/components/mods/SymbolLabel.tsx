import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { SymbolStyle } from './modSymbols';

interface SymbolLabelProps {
  symbol: SymbolStyle;
  title: string;
  caption: string;
}

/** The flexible part of a list row for a mod or an age. */
export function SymbolLabel({ symbol, title, caption }: SymbolLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <View style={styles.symbol}>
        <Icon name={symbol.icon} color={symbol.color} />
      </View>
      <View style={styles.text}>
        <AppText variant="itemTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbol: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
});
