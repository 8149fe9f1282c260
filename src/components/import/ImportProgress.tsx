import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { MapFan } from '../worlds/MapFan';

const TITLE = 'Reading the world';

export function ImportProgress({ progress }: { progress: number }): ReactElement {
  return (
    <View style={styles.container}>
      <MapFan />
      <AppText role="heading" variant="stackTitle">
        {TITLE}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={TITLE} progress={progress} />
      </View>
      <AppText variant="number" color="textSecondary">
        {Math.round(progress * 100)}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  bar: { width: 240 },
});
