import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { LAYOUT_IMAGES } from '../map/layoutImages';

const HEIGHT = 176;
const SHORT_WINDOW_SCALE = 0.7;

/** Three overlapping example maps, for the empty state. */
export function MapFan(): ReactElement {
  const isShortWindow = useWindowDimensions().height <= sizes.shortWindowHeight;
  return (
    <View aria-hidden style={[styles.fan, isShortWindow && styles.smallFan]}>
      <Image source={LAYOUT_IMAGES['lake-land']} style={[styles.map, styles.leftMap]} />
      <Image source={LAYOUT_IMAGES['ring-atoll']} style={[styles.map, styles.rightMap]} />
      <Image source={LAYOUT_IMAGES.continents} style={[styles.map, styles.centerMap]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: 290, height: HEIGHT, alignItems: 'center' },
  smallFan: {
    marginVertical: (HEIGHT * (SHORT_WINDOW_SCALE - 1)) / 2,
    transform: [{ scale: SHORT_WINDOW_SCALE }],
  },
  map: {
    position: 'absolute',
    width: 128,
    height: 128,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.card,
  },
  leftMap: { top: 32, left: 10, transform: [{ rotate: '-11deg' }] },
  rightMap: { top: 32, right: 10, transform: [{ rotate: '11deg' }] },
  centerMap: { width: 156, height: 156 },
});
