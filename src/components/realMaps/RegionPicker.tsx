import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { REGION_IDS, REGION_NAMES, type RegionId } from '../../world/realMaps/regions';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Option } from '../common/Touchable';
import { REAL_MAP_IMAGES } from './realMapImages';

interface RegionPickerProps {
  value: RegionId;
  onChange: (regionId: RegionId) => void;
}

/** A grid of four columns, of which the planet takes two. */
export function RegionPicker({ value, onChange }: RegionPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Region" style={styles.grid}>
      {REGION_IDS.map((regionId) => {
        const isSelected = regionId === value;
        const isWide = regionId === 'planet';
        return (
          <Option
            key={regionId}
            label={REGION_NAMES[regionId]}
            isSelected={isSelected}
            onSelect={() => onChange(regionId)}
            style={{ width: isWide ? '50%' : '25%' }}
          >
            <View style={{ aspectRatio: isWide ? 2 : 1 }}>
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <Image source={REAL_MAP_IMAGES[regionId]} alt="" style={styles.image} />
                {isSelected && (
                  <View style={styles.checkMark}>
                    <Icon name="check-bold" color="background" size={14} />
                  </View>
                )}
              </View>
            </View>
            <AppText
              variant="toolLabel"
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.name}
            >
              {REGION_NAMES[regionId]}
            </AppText>
          </Option>
        );
      })}
    </View>
  );
}

const HALF_GAP = spacing.xs;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -HALF_GAP,
    marginBottom: spacing.md,
  },
  frame: {
    flex: 1,
    margin: HALF_GAP,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  selectedFrame: { borderColor: colors.accent },
  image: { flex: 1 },
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.xs - 1,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.accent,
  },
  name: { textAlign: 'center' },
});
