import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import { computeLandShare } from '../../world/landShare';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { fitViewport } from '../map/viewport';
import { PlacementView, type PlacementViewProps } from './PlacementView';

interface PhotoPreviewCardProps extends PlacementViewProps {
  isUpdating: boolean;
}

export function PhotoPreviewCard({
  isUpdating,
  ...placementProps
}: PhotoPreviewCardProps): ReactElement {
  const { mapSize, preview } = placementProps;
  const [size, handleLayout] = useLayoutSize();
  const viewport =
    size && fitViewport({ mapSize, visibleArea: { x: 0, y: 0, ...size } }, 'contain');
  const grid = preview?.grid;
  const badgeText = useMemo(
    () => grid && `${Math.round(computeLandShare(grid) * 100)}% land · ${formatGridSize(grid)}`,
    [grid],
  );
  return (
    <Card onLayout={handleLayout} style={styles.card}>
      {viewport && <PlacementView {...placementProps} scale={viewport.scale} />}
      {badgeText !== undefined && <Badge text={badgeText} style={styles.badge} />}
      {isUpdating && (
        <View accessible role="progressbar" aria-label="Generating preview" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: sizes.screenMargin,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  progress: {
    pointerEvents: 'none',
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOverlay,
  },
});
