import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Card } from './Card';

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

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
});
