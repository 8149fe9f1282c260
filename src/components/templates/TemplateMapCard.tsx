import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import type { Kingdom } from '../../world/kingdoms/kingdom';
import type { GridSize } from '../../world/tileGrid';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { CapitalMarkers } from '../kingdoms/CapitalMarkers';
import { fitViewport } from '../map/viewport';

interface TemplateMapCardProps {
  image: number;
  mapSize: GridSize;
  kingdoms: readonly Kingdom[];
}

export function TemplateMapCard({ image, mapSize, kingdoms }: TemplateMapCardProps): ReactElement {
  const [size = { width: 0, height: 0 }, handleLayout] = useLayoutSize();
  const bounds = { mapSize, visibleArea: { x: 0, y: 0, ...size } };
  const viewport = useDerivedValue(() => fitViewport(bounds, 'contain'));
  return (
    <Card onLayout={handleLayout}>
      <Image source={image} alt="" style={{ aspectRatio: mapSize.width / mapSize.height }} />
      {size.width > 0 && <CapitalMarkers project={{ kingdoms }} viewport={viewport} />}
      <Badge text={formatGridSize(mapSize)} style={styles.badge} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
