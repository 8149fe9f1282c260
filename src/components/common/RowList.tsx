import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Touchable, type TouchableProps } from './Touchable';

/** A card whose children are padded rows with a hairline between them. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card role="list">
      {Children.map(children, (child, index) => (
        <View role="listitem" style={[styles.row, index > 0 && styles.dividedRow]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/** A child of `RowList` whose whole row, padding included, is the touch target. */
export function TouchableRow({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable {...touchableProps} style={[styles.touchableRow, style]} />;
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  touchableRow: {
    minHeight: sizes.button,
    margin: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
