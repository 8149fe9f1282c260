import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolStore } from '../../../hooks/useAppContext';
import { sizes, spacing } from '../../../theme/tokens';
import { isBrushSizeUsed, TOOLS } from '../../../world/editing/tools/tools';
import { MAXIMUM_BRUSH_SIZE, MINIMUM_BRUSH_SIZE } from '../../../world/editing/tools/toolTypes';
import { AppText } from '../../common/AppText';
import { Slider } from '../../common/Slider';
import { ToolButton } from '../ToolButton';

export function BrushOptionsRow(): ReactElement {
  const hasBrushSize = useToolStore(isBrushSizeUsed);
  const usesPaint = useToolStore((state) => TOOLS[state.tool].usesPaint);
  const brushSize = useToolStore((state) => state.brushSize);
  const isCoastEnabled = useToolStore((state) => state.isCoastEnabled);
  const isLandOnly = useToolStore((state) => state.isLandOnly);
  const setOptions = useToolStore((state) => state.setOptions);
  // A coast forms only around land that is painted into water, so the two switches exclude each other.
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="label" color="textSecondary">
        Size
      </AppText>
      <Slider
        label="Brush size"
        value={brushSize}
        minimum={MINIMUM_BRUSH_SIZE}
        maximum={MAXIMUM_BRUSH_SIZE}
        disabled={!hasBrushSize}
        onChange={(size) => setOptions({ brushSize: size })}
      />
      <ToolButton
        role="switch"
        label="Coast"
        icon="waves"
        isChecked={isCoastEnabled}
        disabled={!usesPaint}
        style={styles.coastSwitch}
        onPress={() => setOptions({ isCoastEnabled: !isCoastEnabled, isLandOnly: false })}
      />
      <ToolButton
        role="switch"
        label="Land only"
        icon="lock-outline"
        isChecked={isLandOnly}
        onPress={() => setOptions({ isLandOnly: !isLandOnly, isCoastEnabled: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.sm,
  },
  coastSwitch: { marginLeft: spacing.xs },
});
