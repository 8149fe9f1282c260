import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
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
const LABEL_WIDTH = 84;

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
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View>
      {ids.map((id) => (
        <View key={id} style={styles.row}>
          <AppText aria-hidden style={{ width: labelWidth }}>
            {SLIDER_NAMES[id]}
          </AppText>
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
