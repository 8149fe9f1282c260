import { extractGrid } from '../../editing/gridTransforms';
import { createRandom } from '../../random';
import { scaleProgress, type Task } from '../../task';
import type { TileGrid } from '../../tileGrid';
import { processInStrips } from '../../batches';
import { measureCoastDistance } from '../coastDistance';
import { createCoastNoise } from '../coastNoise';
import { createDomainWarp, warpField } from '../domainWarp';
import { simulateGeography, type Landforms } from '../geography';
import { createUplift } from '../mountainRanges';
import { rasterizeGeography } from '../rasterization';
import { getElevationShares } from '../relief';
import { mapSlider, type SliderRange } from '../sliderRange';
import { removeSpeckle } from '../speckle';
import type { NaturaliseParams } from './naturaliseParams';
import { roughenCoasts, selectDrawnLand, selectFramedLand } from './sketchCoasts';
import { measureCoverage, type SketchCoverage } from './sketchCoverage';
import { createSketchFrame, type SketchFrame } from './sketchFrame';
import { addDrawnRanges, shapeDrawnRanges } from './sketchRanges';

const COAST_NOISE_FREQUENCY = 7;
/** The deepest bay in field cells, by the coasts slider. */
const BAY_DEPTH: SliderRange = [2, 26, 38];
/** How far the domain warp bends the sketch, in map widths. */
const WARP_AMPLITUDE: SliderRange = [0.008, 0.075, 0.115];

function* shapeLandforms(
  seed: string,
  params: NaturaliseParams,
  coverage: SketchCoverage,
  frame: SketchFrame,
): Task<Landforms> {
  const random = createRandom(seed, 'sketch');
  const warp = createDomainWarp(random);
  const warpAmplitude = mapSlider(params.coasts, WARP_AMPLITUDE) * frame.scale;
  yield 0.1;
  const noise = createCoastNoise(random, COAST_NOISE_FREQUENCY / frame.scale, warp);
  yield 0.2;
  const drawnDistance = measureCoastDistance(selectDrawnLand(coverage.land));
  yield 0.25;
  const bayDepth = mapSlider(params.coasts, BAY_DEPTH) * frame.scale;
  const potential = yield* scaleProgress(roughenCoasts(drawnDistance, noise, bayDepth), 0.25, 0.5);
  yield 0.5;
  const landMask = selectFramedLand(
    warpField(potential, warp, warpAmplitude),
    drawnDistance,
    frame,
  );
  const coastDistance = measureCoastDistance(landMask);
  yield 0.6;
  const uplift = yield* scaleProgress(createUplift(seed, coastDistance), 0.6, 0.8);
  yield 0.8;
  const ranges = shapeDrawnRanges(random, coverage.mountains, frame.scale);
  yield 0.95;
  const elevationShares = getElevationShares(params.mountains);
  const landforms = { landMask, coastDistance, uplift, elevationShares };
  return addDrawnRanges(landforms, warpField(ranges, warp, warpAmplitude));
}

/** Returns a world of the size of `sketch`, with land, water and mountains where it has them. */
export function* naturaliseSketch(
  sketch: TileGrid,
  seed: string,
  params: NaturaliseParams,
): Task<TileGrid> {
  const frame = createSketchFrame(sketch);
  const coverage = yield* scaleProgress(measureCoverage(sketch, frame), 0, 0.1);
  yield 0.1;
  const landforms = yield* scaleProgress(shapeLandforms(seed, params, coverage, frame), 0.1, 0.4);
  yield 0.4;
  const geography = yield* scaleProgress(simulateGeography(seed, params, landforms), 0.4, 0.6);
  const rasterization = rasterizeGeography(seed, params.theme, geography, frame.side);
  const square = yield* scaleProgress(rasterization, 0.6, 0.95);
  const grid = extractGrid(square, { ...frame, x: frame.left, y: frame.top });
  // Cropping can isolate a tile at the edge.
  yield* scaleProgress(
    processInStrips(grid, (rows) => removeSpeckle(grid, rows)),
    0.95,
    1,
  );
  return grid;
}
