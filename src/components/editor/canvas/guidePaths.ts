import { listGuidePoints, type Shape } from '../../../world/editing/shapes/shape';
import { getMirrorAxes, type MirrorMode } from '../../../world/editing/writeOptions';
import type { GridSize } from '../../../world/tileGrid';

// These functions return SVG path data in cell coordinates.

export interface ShapeGuide {
  readonly outline: string;
  /** Very short segments, which a round stroke cap turns into dots. */
  readonly vertices: string;
}

/** Skia rejects an empty string as path data. */
const EMPTY_PATH = 'M0 0';

export function formatShapeGuide(shape: Shape | undefined): ShapeGuide {
  const coordinates = shape ? listGuidePoints(shape).map(({ x, y }) => `${x} ${y}`) : [];
  return {
    outline: coordinates.length > 0 ? `M${coordinates.join('L')}Z` : EMPTY_PATH,
    vertices:
      shape?.kind === 'polygon'
        ? coordinates.map((point) => `M${point}h0.001`).join('')
        : EMPTY_PATH,
  };
}

export function formatGridLines({ width, height }: GridSize, spacing: number): string {
  const listPositions = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / spacing) - 1 }, (_, index) => (index + 1) * spacing);
  return [
    EMPTY_PATH,
    ...listPositions(width).map((x) => `M${x} 0V${height}`),
    ...listPositions(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

export function formatMirrorAxes({ width, height }: GridSize, mirror: MirrorMode): string {
  const { isLeftRight, isTopBottom } = getMirrorAxes(mirror);
  return [
    EMPTY_PATH,
    isLeftRight ? `M${width / 2} 0V${height}` : '',
    isTopBottom ? `M0 ${height / 2}H${width}` : '',
  ].join('');
}
