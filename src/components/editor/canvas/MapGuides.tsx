import { Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';
import type { MirrorMode } from '../../../world/editing/writeOptions';
import type { GridSize } from '../../../world/tileGrid';
import type { Viewport } from '../../map/viewport';
import { GuideLine } from './GuideLine';
import { formatGridLines, formatMirrorAxes, type ShapeGuide } from './guidePaths';

const GAME_CHUNK_SIZE = 64;
const GAME_ZONE_SIZE = 8;

interface MapGuidesProps {
  mapSize: GridSize;
  viewport: SharedValue<Viewport>;
  shapeGuide: SharedValue<ShapeGuide>;
  mirror: MirrorMode;
  isGridShown: boolean;
}

/** The lines over the map, in cell coordinates. The grid adds the game's zones when zoomed in. */
export function MapGuides({
  mapSize,
  viewport,
  shapeGuide,
  mirror,
  isGridShown,
}: MapGuidesProps): ReactElement {
  const outline = useDerivedValue(() => shapeGuide.get().outline);
  const vertices = useDerivedValue(() => shapeGuide.get().vertices);
  const gridLineWidth = useDerivedValue(() => 1 / viewport.get().scale);
  const zoneOpacity = useDerivedValue(() =>
    interpolate(viewport.get().scale, [3, 6], [0, 0.25], 'clamp'),
  );
  return (
    <>
      {isGridShown && (
        <Group style="stroke" color={colors.background} strokeWidth={gridLineWidth}>
          <Path path={formatGridLines(mapSize, GAME_ZONE_SIZE)} opacity={zoneOpacity} />
          <Path path={formatGridLines(mapSize, GAME_CHUNK_SIZE)} opacity={0.7} />
        </Group>
      )}
      <GuideLine
        path={formatMirrorAxes(mapSize, mirror)}
        viewport={viewport}
        color={colors.accent}
        width={1.5}
      />
      <GuideLine path={outline} viewport={viewport} color={colors.textPrimary} width={1.5} />
      <GuideLine path={vertices} viewport={viewport} color={colors.accent} width={11} />
    </>
  );
}
