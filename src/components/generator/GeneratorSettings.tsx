import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import {
  LAYOUT_IDS,
  SIZE_IDS,
  SLIDER_IDS,
  SLIDER_MAXIMUM,
  THEME_IDS,
  type GenParams,
  type SizeId,
  type SliderId,
} from '../../world/generation/genParams';
import { LAYOUTS } from '../../world/generation/layouts';
import { THEMES } from '../../world/generation/themes';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { Slider } from '../common/Slider';

const SIZE_NAMES: Record<SizeId, string> = { small: 'Small', medium: 'Medium', large: 'Large' };
const SLIDER_NAMES: Record<SliderId, string> = {
  land: 'Land',
  mountains: 'Mountains',
  rivers: 'Rivers',
  climate: 'Climate',
  rain: 'Rain',
};
const SLIDER_LABEL_WIDTH = 84;

const LAYOUT_OPTIONS = LAYOUT_IDS.map((value) => ({ value, label: LAYOUTS[value].name }));
const THEME_OPTIONS = THEME_IDS.map((value) => ({
  value,
  label: THEMES[value].name,
  swatchColor: THEMES[value].swatchColor,
}));
const SIZE_OPTIONS = SIZE_IDS.map((value) => ({ value, label: SIZE_NAMES[value] }));

interface GeneratorSettingsProps {
  params: GenParams;
  onChange: (changedParams: Partial<GenParams>) => void;
}

export function GeneratorSettings({ params, onChange }: GeneratorSettingsProps): ReactElement {
  const labelWidth = SLIDER_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.settings}>
      <ChipGroup
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={params.layout}
        onChange={(layout) => onChange({ layout })}
      />
      <ChipGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={params.theme}
        onChange={(theme) => onChange({ theme })}
      />
      <View>
        {SLIDER_IDS.map((sliderId) => (
          <View key={sliderId} style={styles.sliderRow}>
            <AppText aria-hidden style={{ width: labelWidth }}>
              {SLIDER_NAMES[sliderId]}
            </AppText>
            <Slider
              label={SLIDER_NAMES[sliderId]}
              value={params[sliderId]}
              minimum={0}
              maximum={SLIDER_MAXIMUM}
              onChange={(value) => onChange({ [sliderId]: value })}
            />
          </View>
        ))}
      </View>
      <SegmentedControl
        label="World size"
        options={SIZE_OPTIONS}
        value={params.size}
        onChange={(size) => onChange({ size })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.sm },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
