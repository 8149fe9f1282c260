import { Fill, Group, Picture } from '@shopify/react-native-skia';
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
import { GuideLine } from './GuideLine';
import { getLoupeGeometry, LOUPE_RADIUS } from './loupeGeometry';
import type { EditorScene } from './useEditorScene';

interface LoupeProps {
  scene: EditorScene;
  viewport: SharedValue<Viewport>;
  drawingPoint: SharedValue<Point | null>;
  cursorSize: SharedValue<number>;
  visibleArea: ScreenRectangle;
}

/** Shows the cells that the finger covers, enlarged, beside it. */
export function Loupe({
  scene: { picture, shapeGuide },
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
  const outline = useDerivedValue(() => shapeGuide.get().outline);
  const cursorRadius = useDerivedValue(
    () => (cursorSize.get() * loupeViewport.get().scale) / 2 + 1,
  );

  return (
    <>
      <Group clip={clip}>
        <Fill color={colors.background} />
        <Group transform={transform}>
          <Picture picture={picture} />
          <GuideLine
            path={outline}
            viewport={loupeViewport}
            color={colors.textPrimary}
            width={1.5}
          />
        </Group>
      </Group>
      <BrushCursor center={center} radius={cursorRadius} />
      <BrushCursor center={center} radius={radius} />
    </>
  );
}
