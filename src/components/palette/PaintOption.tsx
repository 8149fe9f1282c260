import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { getPaintName, type Paint } from '../../world/editing/paint';
import { AppText } from '../common/AppText';
import { Option } from '../common/Touchable';
import { PaintSwatch } from './PaintSwatch';

interface PaintOptionProps extends Pick<ViewProps, 'onLayout'> {
  paint: Paint;
  isSelected: boolean;
  onSelect: (paint: Paint) => void;
}

export function PaintOption({
  paint,
  isSelected,
  onSelect,
  onLayout,
}: PaintOptionProps): ReactElement {
  const name = getPaintName(paint);
  return (
    <Option
      label={name}
      isSelected={isSelected}
      onSelect={() => onSelect(paint)}
      onLayout={onLayout}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <PaintSwatch paint={paint} width={54} height={42} />
      </View>
      <AppText
        variant="toolLabel"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        style={styles.name}
      >
        {name}
      </AppText>
    </Option>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', paddingHorizontal: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.button },
  selectedRing: { borderColor: colors.accent },
  name: { paddingHorizontal: 2, textAlign: 'center' },
});
