import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface ColumnGridProps extends Omit<ViewProps, 'style'> {
  columnCount: number;
  gap: number;
}

/** Lays out a short list of children in equal columns. */
export function ColumnGrid({
  columnCount,
  gap,
  children,
  ...viewProps
}: ColumnGridProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
