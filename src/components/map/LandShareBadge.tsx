import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import { computeLandShare } from '../../world/landShare';
import type { TileGrid } from '../../world/tileGrid';
import { Badge } from '../common/Badge';

/** The land share and size of a preview, in its bottom left corner. */
export const LandShareBadge = memo(function LandShareBadge({
  grid,
}: {
  grid: TileGrid;
}): ReactElement {
  const percentage = Math.round(computeLandShare(grid) * 100);
  return <Badge text={`${percentage}% land · ${formatGridSize(grid)}`} style={styles.badge} />;
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
