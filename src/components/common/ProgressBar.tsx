import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../theme/tokens';

interface ProgressTrackProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

/** Decorative: the label of the row or control around it has the value. */
export function ProgressTrack({ progress, color = 'accent' }: ProgressTrackProps): ReactElement {
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <ProgressTrack progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill },
});
