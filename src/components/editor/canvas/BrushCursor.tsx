import { Circle, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';
import type { Point } from '../../map/viewport';

interface BrushCursorProps {
  center: Readonly<SharedValue<Point | null>>;
  radius: Readonly<SharedValue<number>>;
}

/** A ring in screen coordinates, hidden while `center` is `null`. */
export function BrushCursor({ center, radius }: BrushCursorProps): ReactElement {
  const position = useDerivedValue(() => center.get() ?? { x: 0, y: 0 });
  const opacity = useDerivedValue(() => (center.get() && radius.get() > 0 ? 1 : 0));
  return (
    <Group opacity={opacity} style="stroke">
      <Circle c={position} r={radius} color={colors.scrim} strokeWidth={3.5} />
      <Circle c={position} r={radius} color={colors.textPrimary} strokeWidth={1.5} />
    </Group>
  );
}
