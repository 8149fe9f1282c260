import { Fill, Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';
import {
  getViewportTransform,
  type Point,
  type ScreenRectangle,
  type Viewport,
} from '../../map/viewport';
import { BrushCursor } from './BrushCursor';
import { getLoupeGeometry, LOUPE_RADIUS } from './loupeGeometry';

interface LoupeProps {
  picture: SharedValue<SkPicture>;
  viewport: SharedValue<Viewport>;
  drawingPoint: SharedValue<Point | null>;
  cursorSize: SharedValue<number>;
  visibleArea: ScreenRectangle;
}

/** Shows the cells that the finger covers, enlarged, beside it. */
export function Loupe({
  picture,
  viewport,
  drawingPoint,
  cursorSize,
  visibleArea,
}: LoupeProps): ReactElement {
  const geometry = useDerivedValue(() => {
    const finger = drawingPoint.get();
    return finger && getLoupeGeometry(finger, viewport.get(), cursorSize.get(), visibleArea);
  });
  const center = useDerivedValue(() => geometry.get()?.center ?? null);
  const radius = useDerivedValue((): number => (geometry.get() ? LOUPE_RADIUS : 0));
  const clip = useDerivedValue(() => {
    const { x, y } = center.get() ?? { x: 0, y: 0 };
    const size = radius.get();
    return {
      rect: { x: x - size, y: y - size, width: 2 * size, height: 2 * size },
      rx: size,
      ry: size,
    };
  });
  const loupeViewport = useDerivedValue(() => geometry.get()?.viewport ?? viewport.get());
  const transform = useDerivedValue(() => getViewportTransform(loupeViewport.get()));
  const cursorRadius = useDerivedValue(
    () => (cursorSize.get() * loupeViewport.get().scale) / 2 + 1,
  );

  return (
    <>
      <Group clip={clip}>
        <Fill color={colors.background} />
        <Group transform={transform}>
          <Picture picture={picture} />
        </Group>
      </Group>
      <BrushCursor center={center} radius={cursorRadius} />
      <BrushCursor center={center} radius={radius} />
    </>
  );
}
