import { processInStrips } from '../batches';
import { sumLayers, type Field } from '../generation/field';
import { SIDE_LENGTH_BY_SIZE } from '../generation/genParams';
import {
  DEFAULT_NATURALISE_PARAMS,
  type NaturaliseParams,
} from '../generation/sketch/naturaliseParams';
import { naturaliseSketch } from '../generation/sketch/naturaliseSketch';
import { createOctaves, type NoiseSpectrum } from '../generation/valueNoise';
import { createRandom } from '../random';
import { scaleProgress, type Task } from '../task';
import { createTileGrid, type TileGrid } from '../tileGrid';
import { paintStrokes, type Stroke } from './strokes';

export const DESIGN_SIDE = SIDE_LENGTH_BY_SIZE.medium;

export interface MapDesign {
  readonly seed: string;
  /** Land, water and mountains on an ocean, which Naturalise turns into terrain. */
  readonly sketch: readonly Stroke[];
  readonly params: Partial<NaturaliseParams>;
  /** Copies the top left quarter of the terrain to the other three, mirrored. */
  readonly isSymmetric?: boolean;
  /** Painted over the terrain. */
  readonly details: readonly Stroke[];
}

const OUTLINE_SPECTRUM: NoiseSpectrum = { frequency: 14, octaveCount: 4, persistence: 0.65 };

function* createOutlineNoise(grid: TileGrid, seed: string): Task<Field> {
  const noise = new Float32Array(grid.tiles.length);
  const layers = createOctaves(createRandom(seed, 'outline'), OUTLINE_SPECTRUM, DESIGN_SIDE);
  yield* processInStrips(grid, (rows) =>
    noise.set(sumLayers(layers, rows), rows.start * DESIGN_SIDE),
  );
  return noise;
}

function mirrorQuarter(values: Uint8Array | Field): void {
  const halfSide = DESIGN_SIDE / 2;
  for (let y = 0; y < halfSide; y++) {
    const row = values.subarray(y * DESIGN_SIDE, (y + 1) * DESIGN_SIDE);
    row.set(row.slice(0, halfSide).reverse(), halfSide);
    values.set(row, (DESIGN_SIDE - 1 - y) * DESIGN_SIDE);
  }
}

export function* buildDesignedMap(design: MapDesign): Task<TileGrid> {
  const sketch = createTileGrid(DESIGN_SIDE, DESIGN_SIDE);
  const noise = yield* scaleProgress(createOutlineNoise(sketch, design.seed), 0, 0.1);
  yield* scaleProgress(paintStrokes(sketch, noise, design.sketch), 0.1, 0.25);
  const params = { ...DEFAULT_NATURALISE_PARAMS, ...design.params };
  const grid = yield* scaleProgress(naturaliseSketch(sketch, design.seed, params), 0.25, 0.8);
  if (design.isSymmetric) {
    [grid.tiles, grid.heights, noise].forEach(mirrorQuarter);
  }
  yield* scaleProgress(paintStrokes(grid, noise, design.details), 0.8, 1);
  return grid;
}
