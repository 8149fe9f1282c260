import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import type { TileGrid } from '../../world/tileGrid';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Skeleton } from '../common/Skeleton';
import { LandShareBadge } from '../map/LandShareBadge';
import { MapPreview } from '../map/MapPreview';

interface GeneratorPreviewCardProps {
  grid?: TileGrid;
  /** From 0 to 1, while a newer world is pending. */
  progress?: number;
  label?: string;
}

export function GeneratorPreviewCard({
  grid,
  progress,
  label = 'World preview',
}: GeneratorPreviewCardProps): ReactElement {
  const maxHeight =
    Math.min(useWindowDimensions().width, sizes.maximumContentWidth) - 2 * sizes.screenMargin;
  const isUpdating = progress !== undefined;
  return (
    <Card style={[styles.card, { maxHeight }, grid && styles.ocean]}>
      {grid && <MapPreview label={label} grid={grid} />}
      {!grid && isUpdating && <Skeleton style={StyleSheet.absoluteFill} />}
      {!grid && !isUpdating && <AppText color="textSecondary">Your world appears here</AppText>}
      {grid && <LandShareBadge grid={grid} />}
      {isUpdating && (
        <View style={styles.progress}>
          <AppText aria-hidden variant="caption">
            Generating
          </AppText>
          <ProgressBar label="Generating preview" progress={progress} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: sizes.screenMargin,
  },
  ocean: { backgroundColor: DEEP_OCEAN.color },
  progress: {
    gap: spacing.xs,
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOverlay,
  },
});
