import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import { computeLandShare } from '../../world/landShare';
import type { TileGrid } from '../../world/tileGrid';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { MapPreview } from '../map/MapPreview';

interface GeneratorPreviewCardProps {
  grid?: TileGrid;
  isUpdating: boolean;
}

export function GeneratorPreviewCard({
  grid,
  isUpdating,
}: GeneratorPreviewCardProps): ReactElement {
  const maxHeight =
    Math.min(useWindowDimensions().width, sizes.maximumContentWidth) - 2 * sizes.screenMargin;
  const statistics = useMemo(
    () => grid && `${Math.round(computeLandShare(grid) * 100)}% land · ${formatGridSize(grid)}`,
    [grid],
  );
  return (
    <Card style={[styles.card, { maxHeight }, grid && styles.ocean]}>
      {grid && <MapPreview label="World preview" grid={grid} />}
      {!grid && isUpdating && <Skeleton style={StyleSheet.absoluteFill} />}
      {!grid && !isUpdating && <AppText color="textSecondary">Your world appears here</AppText>}
      {statistics !== undefined && <Badge text={statistics} style={styles.statistics} />}
      {isUpdating && (
        <View accessible role="progressbar" aria-label="Generating preview" style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.accent} />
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
  statistics: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  spinner: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOverlay,
  },
});
