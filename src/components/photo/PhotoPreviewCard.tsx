import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { LandShareBadge } from '../map/LandShareBadge';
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
  return (
    <Card onLayout={handleLayout} style={styles.card}>
      {viewport && <PlacementView {...placementProps} scale={viewport.scale} />}
      {grid && <LandShareBadge grid={grid} />}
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
