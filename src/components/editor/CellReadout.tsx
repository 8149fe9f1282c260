import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { Canvas, RoundedRect, Text, useFont } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { colors, radii, spacing, textStyles } from '../../theme/tokens';

/** From the middle of a line of text down to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

/** The cell under the finger. Skia draws it, because a React text would render on every move. */
export const CellReadout = memo(function CellReadout({
  text,
}: {
  text: SharedValue<string>;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fontSize = textStyles.label.fontSize * fontScale;
  const height = textStyles.label.lineHeight * fontScale + 2 * spacing.xs;
  const font = useFont(SpaceMono_400Regular, fontSize);
  const glyphWidth = font?.getGlyphWidths(font.getGlyphIDs('0'))[0] ?? 0;
  const width = useDerivedValue(() => text.get().length * glyphWidth + 2 * spacing.sm);
  return (
    <Canvas colorSpace="srgb" style={{ height, pointerEvents: 'none' }}>
      <RoundedRect
        x={0}
        y={0}
        width={width}
        height={height}
        r={radii.badge}
        color={colors.surfaceOverlay}
      />
      <Text
        x={spacing.sm}
        y={height / 2 + fontSize * BASELINE_OFFSET}
        text={text}
        font={font}
        color={colors.textPrimary}
      />
    </Canvas>
  );
});
