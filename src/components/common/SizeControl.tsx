import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import { SIZE_IDS, type SizeId } from '../../world/generation/genParams';
import type { GridSize } from '../../world/tileGrid';
import { SIZE_NAMES } from '../map/sizeOptions';
import { AppText } from './AppText';
import { Option } from './Touchable';

interface SizeControlProps {
  value: SizeId;
  onChange: (size: SizeId) => void;
  getGridSize: (size: SizeId) => GridSize;
}

/** The three world sizes, each with its dimensions in tiles. */
export function SizeControl({ value, onChange, getGridSize }: SizeControlProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Size" style={styles.group}>
      {SIZE_IDS.map((size) => {
        const isSelected = size === value;
        const dimensions = formatGridSize(getGridSize(size));
        return (
          <Option
            key={size}
            label={`${SIZE_NAMES[size]}, ${dimensions}`}
            isSelected={isSelected}
            onSelect={() => onChange(size)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'textPrimary'}>
              {SIZE_NAMES[size]}
            </AppText>
            <AppText variant="code" color="textSecondary">
              {dimensions}
            </AppText>
          </Option>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
});
