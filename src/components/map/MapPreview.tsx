import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { TileGrid } from '../../world/tileGrid';
import { useMapPicture } from './useMapPicture';
import { fitViewport, getViewportTransform } from './viewport';

interface MapPreviewProps {
  label: string;
  grid: TileGrid;
}

/** Shows the whole map, centred in the parent view. */
export const MapPreview = memo(function MapPreview({ label, grid }: MapPreviewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const picture = useMapPicture(grid);
  const viewport =
    size && fitViewport({ mapSize: grid, visibleArea: { x: 0, y: 0, ...size } }, 'contain');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      {viewport && (
        <Canvas colorSpace="srgb" style={size}>
          <Group transform={getViewportTransform(viewport)}>
            <Picture picture={picture} />
          </Group>
        </Canvas>
      )}
    </View>
  );
});
