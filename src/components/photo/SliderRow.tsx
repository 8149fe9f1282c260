import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Slider } from '../common/Slider';

export function SliderRow(props: ComponentProps<typeof Slider>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="bodyStrong">
        {props.label}
      </AppText>
      <Slider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
