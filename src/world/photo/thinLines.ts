import type { CellRectangle } from '../geometry';
import type { RgbaImage } from '../rgbaImage';
import type { Task } from '../task';
import { processRowsInSteps, type ColorLayer } from './cellLayers';
import { computeSquaredDistance, getPixelWords, unpackColor } from './colors';

const BACKGROUND_SAMPLE_COUNT = 1009;
/** A pixel within this squared RGB distance of the background is noise or a faint edge. */
const MINIMUM_CONTRAST = 80 * 80;
/** A line of half a cell's width that straddles two cells covers a quarter of one. */
const MINIMUM_COVERAGE = 0.2;

/** Returns the pixel word that more than half of the picture has, as in a logo or a drawing. */
function findBackground(pixelWords: Int32Array): number | undefined {
  const samples = new Int32Array(BACKGROUND_SAMPLE_COUNT)
    .map(
      (_, index) => pixelWords[Math.floor((index * pixelWords.length) / BACKGROUND_SAMPLE_COUNT)],
    )
    .sort();
  const median = samples[Math.floor(samples.length / 2)];
  return samples.lastIndexOf(median) - samples.indexOf(median) >= samples.length / 2
    ? median
    : undefined;
}

function measureContrast(word: number, background: number): number {
  if (word >= 0 || background >= 0) {
    return word < 0 === background < 0 ? 0 : Infinity;
  }
  return computeSquaredDistance(unpackColor(word), unpackColor(background));
}

/** Returns the pixel of `area` that stands out most, or `background` when too few stand out. */
function findLineColor(
  pixelWords: Int32Array,
  pictureWidth: number,
  area: CellRectangle,
  background: number,
): number {
  const { x, y, width, height } = area;
  let lineWord = background;
  let lineContrast = 0;
  let linePixelCount = 0;
  for (let row = y; row < y + height; row++) {
    for (let index = row * pictureWidth + x, end = index + width; index < end; index++) {
      const word = pixelWords[index];
      const contrast = word === background ? 0 : measureContrast(word, background);
      if (contrast > MINIMUM_CONTRAST) {
        linePixelCount++;
        lineWord = contrast > lineContrast ? word : lineWord;
        lineContrast = Math.max(contrast, lineContrast);
      }
    }
  }
  return linePixelCount >= MINIMUM_COVERAGE * width * height ? lineWord : background;
}

/**
 * Sampling a reduced picture can miss a line that is thinner than a cell. For artwork on a plain
 * background, this reads every pixel of the cells that came out as background and restores such lines.
 */
export function* restoreThinLines(
  picture: RgbaImage,
  layer: ColorLayer,
  rectangle: CellRectangle,
): Task<void> {
  const pixelWords = getPixelWords(picture);
  const background = picture.width > rectangle.width ? findBackground(pixelWords) : undefined;
  if (background === undefined) {
    return;
  }
  const listPixelEdges = (cellCount: number, pixelCount: number): Int32Array =>
    new Int32Array(cellCount + 1).map((_, cell) => Math.round((cell * pixelCount) / cellCount));
  const edgesX = listPixelEdges(rectangle.width, picture.width);
  const edgesY = listPixelEdges(rectangle.height, picture.height);

  yield* processRowsInSteps(layer, (start, end) => {
    for (let cellIndex = start; cellIndex < end; cellIndex++) {
      const column = (cellIndex % layer.width) - rectangle.x;
      const row = Math.floor(cellIndex / layer.width) - rectangle.y;
      const isInPicture =
        column >= 0 && column < rectangle.width && row >= 0 && row < rectangle.height;
      if (isInPicture && layer.words[cellIndex] === background) {
        const x = edgesX[column];
        const y = edgesY[row];
        const area = { x, y, width: edgesX[column + 1] - x, height: edgesY[row + 1] - y };
        layer.words[cellIndex] = findLineColor(pixelWords, picture.width, area, background);
      }
    }
  });
}
