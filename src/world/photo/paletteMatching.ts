import type { Task } from '../task';
import { processRowsInSteps, type ColorLayer } from './cellLayers';
import { ColorMatcher } from './colorMatcher';
import type { RgbColor } from './colors';

/** Less than the whole error is passed on, so that it cannot pile up outside the palette's range. */
const ERROR_SHARE = 0.8;
const CHANNEL_COUNT = 3;

/** Returns the index of the nearest colour of `palette` for each cell. */
export function* matchColors(layer: ColorLayer, palette: readonly RgbColor[]): Task<Uint8Array> {
  const matcher = new ColorMatcher(palette);
  const indexes = new Uint8Array(layer.words.length);
  yield* processRowsInSteps(layer, (start, end) =>
    matcher.matchWords(layer.words, indexes, start, end),
  );
  return indexes;
}

/** Like `matchColors`, with Sierra Lite error diffusion: half to the right, a quarter twice below. */
export function* ditherColors(layer: ColorLayer, palette: readonly RgbColor[]): Task<Uint8Array> {
  const { width, height } = layer;
  const matcher = new ColorMatcher(palette);
  const paletteBytes = Uint8Array.from(palette.flatMap(({ r, g, b }) => [r, g, b]));
  const words = layer.words.slice();
  const bytes = new Uint8ClampedArray(words.buffer);
  const indexes = new Uint8Array(words.length);

  function ditherRow(rowStart: number): void {
    for (let x = 0, cell = rowStart; x < width; x++, cell++) {
      matcher.matchWords(words, indexes, cell, cell + 1);
      if (words[cell] >= 0) {
        continue;
      }
      const paletteOffset = CHANNEL_COUNT * indexes[cell];
      for (let channel = 0, offset = 4 * cell; channel < CHANNEL_COUNT; channel++, offset++) {
        const quarterError =
          ((bytes[offset] - paletteBytes[paletteOffset + channel]) * ERROR_SHARE) / 4;
        // A typed array ignores the writes below the last row.
        bytes[offset + 4 * width] += quarterError;
        if (x > 0) {
          bytes[offset + 4 * width - 4] += quarterError;
        }
        if (x < width - 1) {
          bytes[offset + 4] += 2 * quarterError;
        }
      }
    }
  }

  for (let y = 0; y < height; y++) {
    ditherRow(y * width);
    yield y / height;
  }
  return indexes;
}
