import type { CellRectangle } from '../geometry';
import type { RgbaImage } from '../rgbaImage';
import type { Task } from '../task';
import type { GridSize } from '../tileGrid';
import { processRowsInSteps, type ColorLayer } from './cellLayers';
import { getPixelWords } from './colors';

/** For each cell along one axis, the two pixel coordinates that it samples. */
interface PixelCoordinates {
  readonly first: Int32Array;
  readonly second: Int32Array;
}

/**
 * Returns the samples of the picture's cells from `start` up to but excluding `end`. A cell that
 * covers at most one pixel samples its centre twice, so enlarging never blurs.
 */
function computePixelCoordinates(
  pixelCount: number,
  cellCount: number,
  start: number,
  end: number,
): PixelCoordinates {
  const spread = pixelCount > cellCount ? 0.25 : 0;
  const listCoordinates = (cellFraction: number): Int32Array =>
    new Int32Array(end - start).map(
      (_, index) => ((start + index + cellFraction) * pixelCount) / cellCount,
    );
  return { first: listCoordinates(0.5 - spread), second: listCoordinates(0.5 + spread) };
}

/**
 * Writes each cell of `target` from four pixels. A colour that occurs twice among them is kept, so
 * the edges of flat artwork get no blends. Four different opaque colours are averaged.
 */
function reduceRow(
  target: Int32Array,
  [upperRow, lowerRow]: readonly Int32Array[],
  { first, second }: PixelCoordinates,
): void {
  for (let cell = 0, count = target.length; cell < count; cell++) {
    const left = first[cell];
    const right = second[cell];
    const a = upperRow[left];
    const b = upperRow[right];
    const c = lowerRow[left];
    const d = lowerRow[right];
    if (a === b || a === c || a === d || (a & b & c & d) >= 0) {
      target[cell] = a;
    } else if (b === c || b === d) {
      target[cell] = b;
    } else if (c === d) {
      target[cell] = c;
    } else {
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002;
      const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
      target[cell] = ((redBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00) | (0xff << 24);
    }
  }
}

/** Scales `picture` into `rectangle` of a map. Cells outside the rectangle are transparent. */
export function* resamplePicture(
  picture: RgbaImage,
  { width, height }: GridSize,
  rectangle: CellRectangle,
): Task<ColorLayer> {
  const pixelWords = getPixelWords(picture);
  const layer = { width, height, words: new Int32Array(width * height) };
  const left = Math.max(0, rectangle.x);
  const right = Math.min(width, rectangle.x + rectangle.width);
  const top = Math.max(0, rectangle.y);
  const bottom = Math.min(height, rectangle.y + rectangle.height);
  const columns = computePixelCoordinates(
    picture.width,
    rectangle.width,
    left - rectangle.x,
    right - rectangle.x,
  );
  const rows = computePixelCoordinates(
    picture.height,
    rectangle.height,
    top - rectangle.y,
    bottom - rectangle.y,
  );
  const isUnscaled = picture.width === rectangle.width && picture.height === rectangle.height;
  const getPixelRow = (y: number): Int32Array =>
    pixelWords.subarray(y * picture.width, (y + 1) * picture.width);

  yield* processRowsInSteps(layer, (start, end) => {
    for (let y = Math.max(start / width, top); y < Math.min(end / width, bottom); y++) {
      const target = layer.words.subarray(y * width + left, y * width + right);
      const upperRow = getPixelRow(rows.first[y - top]);
      if (isUnscaled) {
        target.set(upperRow.subarray(left - rectangle.x, right - rectangle.x));
      } else {
        reduceRow(target, [upperRow, getPixelRow(rows.second[y - top])], columns);
      }
    }
  });
  return layer;
}
