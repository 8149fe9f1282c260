import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { SLIDER_MAXIMUM } from '../../world/generation/genParams';
import { AppText } from '../common/AppText';
import { Slider } from '../common/Slider';

const SLIDER_NAMES = {
  land: 'Land',
  coasts: 'Coasts',
  mountains: 'Mountains',
  rivers: 'Rivers',
  climate: 'Climate',
  rain: 'Rain',
};

interface SettingSlidersProps<Id extends string> {
  ids: readonly Id[];
  values: Readonly<Record<Id, number>>;
  onChange: (id: Id, value: number) => void;
}

export function SettingSliders<Id extends keyof typeof SLIDER_NAMES>({
  ids,
  values,
  onChange,
}: SettingSlidersProps<Id>): ReactElement {
  // Separate columns give the labels the width of the longest one at any font size.
  return (
    <View style={styles.columns}>
      <View aria-hidden>
        {ids.map((id) => (
          <View key={id} style={styles.row}>
            <AppText>{SLIDER_NAMES[id]}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.sliders}>
        {ids.map((id) => (
          <View key={id} style={styles.row}>
            <Slider
              label={SLIDER_NAMES[id]}
              value={values[id]}
              minimum={0}
              maximum={SLIDER_MAXIMUM}
              onChange={(value) => onChange(id, value)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  sliders: { flex: 1 },
  row: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
