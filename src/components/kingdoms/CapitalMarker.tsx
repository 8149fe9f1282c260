import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../theme/tokens';
import type { BannerDesign } from '../../world/kingdoms/banner';
import type { Point, Viewport } from '../map/viewport';
import { BANNER_ASPECT_RATIO, KingdomBanner } from './KingdomBanner';

const DOT_SIZE = 8;

interface CapitalMarkerProps {
  label: string;
  cell: Point;
  design: BannerDesign;
  viewport: SharedValue<Viewport>;
  width?: number;
  opacity?: number;
}

/** A banner of constant size above a dot on `cell`. It follows `viewport` on the UI thread. */
export function CapitalMarker({
  label,
  cell: { x, y },
  design,
  viewport,
  width = 24,
  opacity = 1,
}: CapitalMarkerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const current = viewport.get();
    return {
      transform: [
        { translateX: current.x + (x + 0.5) * current.scale },
        { translateY: current.y + (y + 0.5) * current.scale },
      ],
    };
  });
  const anchorStyle = { left: -width / 2, top: -width * BANNER_ASPECT_RATIO - DOT_SIZE / 2 };
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.marker, anchorStyle, { opacity }, positionStyle]}
    >
      <KingdomBanner design={design} width={width} />
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1.5,
    borderColor: colors.background,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.textPrimary,
  },
});
