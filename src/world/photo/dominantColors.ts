import { findMinimumIndex } from '../numberArrays';
import type { RgbaImage } from '../rgbaImage';
import type { Task } from '../task';
import {
  computeBlendDistance,
  computeSquaredDistance,
  getPixelWords,
  unpackColor,
  type RgbColor,
} from './colors';

const MAXIMUM_COLOR_COUNT = 16;
const MAXIMUM_SAMPLE_COUNT = 20_000;
const SAMPLES_PER_STEP = 1000;
/** The fractional parts of its multiples are spread evenly and follow no pattern of a picture. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MAXIMUM_PIXEL_ART_SIDE = 64;

/** Squared RGB distances. */
const FLAT_TOLERANCE = 20 ** 2;
const FREQUENT_COLOR_SEPARATION = 24 ** 2;
/** Larger, because compression leaves faint halos around edges. */
const RARE_COLOR_SEPARATION = 40 ** 2;
const MINIMUM_FREQUENT_SHARE = 0.01;

/** The smallest shares of the samples that make a colour of areas, and one of thin lines. */
const MINIMUM_AREA_SHARE = 0.0002;
const MINIMUM_LINE_SHARE = 0.0005;

export interface DominantColor {
  readonly color: RgbColor;
  readonly share: number;
}

/** The samples that agree in the upper four bits of each channel. */
interface Bin {
  r: number;
  g: number;
  b: number;
  count: number;
}

interface Histograms {
  /** Pixels that resemble their four neighbours. */
  readonly areaBins: Map<number, Bin>;
  readonly edgeBins: Map<number, Bin>;
}

/** In a picture this small, single pixels are deliberate and none counts as a fringe. */
export function isPixelArt({ width, height }: RgbaImage): boolean {
  return Math.max(width, height) <= MAXIMUM_PIXEL_ART_SIDE;
}

function addSample(bins: Map<number, Bin>, word: number): void {
  const { r, g, b } = unpackColor(word);
  const bin = bins.get(word & 0xf0f0f0) ?? { r: 0, g: 0, b: 0, count: 0 };
  bin.r += r;
  bin.g += g;
  bin.b += b;
  bin.count++;
  bins.set(word & 0xf0f0f0, bin);
}

function isInFlatArea(words: Int32Array, width: number, pixel: number): boolean {
  const word = words[pixel];
  const color = unpackColor(word);
  return [pixel - 1, pixel + 1, pixel - width, pixel + width].every((neighbor) => {
    const neighborWord = neighbor >= 0 && neighbor < words.length ? words[neighbor] : word;
    return (
      neighborWord === word ||
      (neighborWord < 0 &&
        computeSquaredDistance(color, unpackColor(neighborWord)) <= FLAT_TOLERANCE)
    );
  });
}

function* computeHistograms(picture: RgbaImage): Task<Histograms> {
  const words = getPixelWords(picture);
  const sampleCount = Math.min(words.length, MAXIMUM_SAMPLE_COUNT);
  const histograms: Histograms = { areaBins: new Map(), edgeBins: new Map() };
  for (let sample = 0; sample < sampleCount; sample++) {
    const pixel =
      sampleCount === words.length
        ? sample
        : Math.floor(((sample * GOLDEN_RATIO) % 1) * words.length);
    if (words[pixel] < 0) {
      const isArea = isPixelArt(picture) || isInFlatArea(words, picture.width, pixel);
      addSample(isArea ? histograms.areaBins : histograms.edgeBins, words[pixel]);
    }
    if (sample % SAMPLES_PER_STEP === 0) {
      yield sample / sampleCount;
    }
  }
  return histograms;
}

function listBinColors(bins: Map<number, Bin>, sampleCount: number): DominantColor[] {
  return Array.from(bins.values(), ({ r, g, b, count }) => ({
    color: { r: Math.round(r / count), g: Math.round(g / count), b: Math.round(b / count) },
    share: count / sampleCount,
  }));
}

/**
 * Appends to `colors` the candidate with the largest product of its share and its distance from
 * them, until none is far enough away. `getDistance` measures from one of them.
 */
function* appendDistantColors(
  colors: RgbColor[],
  candidates: readonly DominantColor[],
  getDistance: (color: RgbColor, colorIndex: number) => number,
): Task<void> {
  const distances = candidates.map(() => 3 * 256 ** 2);
  for (let measuredCount = 0; colors.length < MAXIMUM_COLOR_COUNT;) {
    for (; measuredCount < colors.length; measuredCount++) {
      for (const [index, { color }] of candidates.entries()) {
        distances[index] = Math.min(distances[index], getDistance(color, measuredCount));
      }
      yield 1;
    }
    const scores = candidates.map(({ share }, index) => {
      const separation =
        share >= MINIMUM_FREQUENT_SHARE ? FREQUENT_COLOR_SEPARATION : RARE_COLOR_SEPARATION;
      return distances[index] >= separation ? share * distances[index] : 0;
    });
    const highestScore = Math.max(0, ...scores);
    if (highestScore === 0) {
      return;
    }
    colors.push(candidates[scores.indexOf(highestScore)].color);
  }
}

function* computeShares(colors: RgbColor[], bins: readonly DominantColor[]): Task<number[]> {
  const shares = colors.map(() => 0);
  for (const { color, share } of bins) {
    const distances = colors.map((keyColor) => computeSquaredDistance(color, keyColor));
    shares[findMinimumIndex(distances)] += share;
    yield 1;
  }
  return shares;
}

/**
 * Returns up to 16 distinct colours of the picture's opaque pixels, most frequent first. Colours of
 * flat areas come first; one that occurs only on edges counts if it is no blend of two others.
 */
export function* findDominantColors(picture: RgbaImage): Task<DominantColor[]> {
  const { areaBins, edgeBins } = yield* computeHistograms(picture);
  const allBins = [...areaBins.values(), ...edgeBins.values()];
  const sampleCount = allBins.reduce((total, { count }) => total + count, 0);
  const areaColors = listBinColors(areaBins, sampleCount);
  const edgeColors = listBinColors(edgeBins, sampleCount);

  const colors: RgbColor[] = [];
  yield* appendDistantColors(
    colors,
    areaColors.filter(({ share }) => share >= MINIMUM_AREA_SHARE),
    (color, colorIndex) => computeSquaredDistance(color, colors[colorIndex]),
  );
  // A picture of noise has no area colour, and possibly no frequent edge colour either.
  const minimumEdgeShare = colors.length > 0 ? MINIMUM_LINE_SHARE : 0;
  yield* appendDistantColors(
    colors,
    edgeColors.filter(({ share }) => share >= minimumEdgeShare),
    (color, colorIndex) =>
      Math.min(...colors.map((other) => computeBlendDistance(color, colors[colorIndex], other))),
  );

  const shares = yield* computeShares(colors, [...areaColors, ...edgeColors]);
  return colors
    .map((color, index) => ({ color, share: shares[index] }))
    .sort((first, second) => second.share - first.share);
}
