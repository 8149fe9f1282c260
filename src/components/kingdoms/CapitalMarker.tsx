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
  const bannerHeight = width * BANNER_ASPECT_RATIO + DOT_SIZE / 2;
  const positionStyle = useAnimatedStyle(() => {
    const current = viewport.get();
    return {
      transform: [
        { translateX: current.x + (x + 0.5) * current.scale },
        { translateY: current.y + (y + 0.5) * current.scale },
      ],
    };
  });
  // Near the top edge the banner slides down behind its dot, so that it is not cut off.
  const slideStyle = useAnimatedStyle(() => {
    const dotY = viewport.get().y + (y + 0.5) * viewport.get().scale;
    return {
      transform: [{ translateY: Math.min(Math.max(bannerHeight - dotY, 0), bannerHeight) }],
    };
  });
  const anchorStyle = { left: -width / 2, top: -bannerHeight };
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.marker, anchorStyle, { opacity }, positionStyle]}
    >
      <Animated.View style={slideStyle}>
        <KingdomBanner design={design} width={width} />
      </Animated.View>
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
