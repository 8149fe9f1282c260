import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize, type LayoutSize } from '../../hooks/useLayoutSize';
import { sizes } from '../../theme/tokens';
import type { ProjectDraft } from '../../world/project/worldProject';
import type { GridSize } from '../../world/tileGrid';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { MapPreview } from '../map/MapPreview';

function fitSize({ width, height }: GridSize, bounds: LayoutSize): LayoutSize {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}

/** Shows the map in a card of its own shape, as large as the free space allows. */
export function RealMapPreview({ draft }: { draft?: ProjectDraft }): ReactElement {
  const [bounds, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.area}>
      {draft && bounds ? (
        <Card style={[styles.card, fitSize(draft, bounds)]}>
          <MapPreview label={`Preview of ${draft.name}`} grid={draft} />
        </Card>
      ) : (
        <Skeleton style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: sizes.screenMargin,
  },
  card: { position: 'absolute' },
});
