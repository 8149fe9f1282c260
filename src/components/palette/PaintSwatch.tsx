import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { getPaintTiles, type Paint } from '../../world/editing/paint';

interface PaintSwatchProps {
  paint: Paint;
  width: number;
  height: number;
}

/** A biome shows its low colour above the diagonal and its high colour below it. */
export function PaintSwatch({ paint, width, height }: PaintSwatchProps): ReactElement {
  const [lowTile, highTile = lowTile] = getPaintTiles(paint);
  return (
    <View style={[styles.swatch, { width, height, backgroundColor: lowTile.color }]}>
      <View
        style={[
          styles.triangle,
          { borderLeftWidth: width, borderBottomWidth: height, borderBottomColor: highTile.color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden', borderRadius: radii.badge },
  triangle: { width: 0, height: 0, borderLeftColor: colors.transparent },
});
