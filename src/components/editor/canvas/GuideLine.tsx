import { Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';
import type { Viewport } from '../../map/viewport';

const CASING_WIDTH = 2;

interface GuideLineProps {
  path: string | DerivedValue<string>;
  viewport: DerivedValue<Viewport>;
  color: string;
  /** In dp, at any zoom. */
  width: number;
}

/** A line with a dark casing, so that it shows on snow and on deep ocean alike. */
export function GuideLine({ path, viewport, color, width }: GuideLineProps): ReactElement {
  const lineWidth = useDerivedValue(() => width / viewport.get().scale);
  const casingWidth = useDerivedValue(() => (width + CASING_WIDTH) / viewport.get().scale);
  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      <Path path={path} color={colors.scrim} strokeWidth={casingWidth} />
      <Path path={path} color={color} strokeWidth={lineWidth} />
    </Group>
  );
}
