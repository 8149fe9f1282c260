import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';
import type { WorldProject } from '../../world/project/worldProject';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { Card } from '../common/Card';
import { MapPreview } from '../map/MapPreview';
import { fitViewport } from '../map/viewport';
import { CapitalMarkers } from './CapitalMarkers';
import { useProjectGrid } from './useProjectGrid';

const WINDOW_HEIGHT_FRACTION = 0.34;
/** Leaves room for the banner of a capital at the map's top edge. */
const TOP_INSET = spacing.lg;

/** The whole map with its banners. It has no gestures, so it can be part of a scrolling page. */
export function KingdomOverviewMap({ project }: { project: WorldProject }): ReactElement {
  const grid = useProjectGrid(project);
  const [size = { width: 0, height: 0 }, handleLayout] = useLayoutSize();
  const windowSize = useWindowDimensions();
  const height = Math.min(
    windowSize.height * WINDOW_HEIGHT_FRACTION,
    (windowSize.width * grid.height) / grid.width + TOP_INSET,
  );
  const bounds = {
    mapSize: { width: grid.width, height: grid.height },
    visibleArea: { x: 0, y: TOP_INSET, ...size },
  };
  const viewport = useDerivedValue(() => fitViewport(bounds, 'contain'));
  return (
    <Card style={[styles.card, { height }]}>
      <View onLayout={handleLayout} style={styles.map}>
        <MapPreview label="Map of the kingdoms" grid={grid} />
      </View>
      {size.width > 0 && <CapitalMarkers project={project} viewport={viewport} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: DEEP_OCEAN.color },
  map: { flex: 1, marginTop: TOP_INSET },
});
