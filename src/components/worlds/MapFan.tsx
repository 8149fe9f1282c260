import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { LAYOUT_IMAGES } from '../map/layoutImages';

/** Three overlapping example maps, for the empty state. */
export function MapFan(): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      <Image source={LAYOUT_IMAGES['lake-land']} style={[styles.map, styles.leftMap]} />
      <Image source={LAYOUT_IMAGES['ring-atoll']} style={[styles.map, styles.rightMap]} />
      <Image source={LAYOUT_IMAGES.continents} style={[styles.map, styles.centerMap]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: 290, height: 176, alignItems: 'center' },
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
