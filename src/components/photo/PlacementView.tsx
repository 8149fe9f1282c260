import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PhotoPreview } from '../../hooks/usePhotoPreview';
import { colors } from '../../theme/tokens';
import type { Placement } from '../../world/photo/photoSettings';
import { getPictureRectangle } from '../../world/photo/placement';
import type { RgbaImage } from '../../world/rgbaImage';
import type { GridSize, TileGrid } from '../../world/tileGrid';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { MapPreview } from '../map/MapPreview';
import { PictureView } from './PictureView';

const MOVING_PICTURE_OPACITY = 0.85;
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move the picture left', x: -0.05, y: 0 },
  { name: 'moveRight', label: 'Move the picture right', x: 0.05, y: 0 },
  { name: 'moveUp', label: 'Move the picture up', x: 0, y: -0.05 },
  { name: 'moveDown', label: 'Move the picture down', x: 0, y: 0.05 },
];

export interface PlacementViewProps {
  picture: RgbaImage;
  placement: Placement;
  mapSize: GridSize;
  world?: TileGrid;
  preview?: PhotoPreview;
  /** Several calls can arrive between two renders, so each passes a function of the last value. */
  onMove: (getPlacement: (current: Placement) => Placement) => void;
}

/**
 * The map at `scale` dp a cell, on which the picture is dragged and pinched. The picture itself is
 * shown until the preview has its placement.
 */
export function PlacementView({
  picture,
  placement,
  mapSize,
  world,
  preview,
  onMove,
  scale,
}: PlacementViewProps & { scale: number }): ReactElement {
  const viewSize = { width: mapSize.width * scale, height: mapSize.height * scale };
  const { x, y, width, height } = getPictureRectangle(picture, mapSize, placement);
  const rectangle = { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
  const isPlaced = preview?.settings.placement === placement;
  const grid = isPlaced ? preview.grid : (world ?? preview?.grid);

  function movePicture(changeX: number, changeY: number): void {
    onMove((current) => ({
      ...current,
      offsetX: current.offsetX + changeX,
      offsetY: current.offsetY + changeY,
    }));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    movePicture(action?.x ?? 0, action?.y ?? 0);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('picture-pan')
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        movePicture(changeX / viewSize.width, changeY / viewSize.height),
      ),
    Gesture.Pinch()
      .withTestId('picture-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        onMove((current) => ({
          ...current,
          scalePercentage: current.scalePercentage * scaleChange,
        })),
      ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label="Picture on the map"
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[viewSize, { backgroundColor: isPlaced ? colors.surface : DEEP_OCEAN.color }]}
      >
        <View style={[StyleSheet.absoluteFill, { opacity: isPlaced || world ? 1 : 0 }]}>
          {grid && <MapPreview label="World preview" grid={grid} />}
        </View>
        <View style={[StyleSheet.absoluteFill, { opacity: isPlaced ? 0 : MOVING_PICTURE_OPACITY }]}>
          <PictureView picture={picture} size={viewSize} rectangle={rectangle} />
        </View>
      </View>
    </GestureDetector>
  );
}
