import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** The part of the bar that the export fills. The rest stands for the request. */
const EXPORT_FRACTION = 0.8;

export function UploadProgress({ exportProgress }: { exportProgress: number }): ReactElement {
  const label = exportProgress < 1 ? 'Packing the world' : 'Uploading';
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="textSecondary">
        {label}…
      </AppText>
      <ProgressBar label={label} progress={exportProgress * EXPORT_FRACTION} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
