import { clamp } from '../../arithmetic';
import type { Point } from '../../geometry';
import type { GridSize } from '../../tileGrid';
import type { CellWriter } from '../cellWriter';
import { foldText } from './foldText';
import { CAPITAL_HEIGHT, GLYPHS } from './glyphs';

export const MINIMUM_TEXT_SCALE = 1;
export const MAXIMUM_TEXT_SCALE = 12;

/** Returns the rows of the text's bitmap, with one empty column between glyphs. */
function layOutText(text: string): string[] {
  const glyphs = Array.from(foldText(text), (character) => {
    const glyph = GLYPHS.get(character);
    if (!glyph) {
      throw new RangeError(`Character "${character}" has no glyph`);
    }
    return glyph;
  });
  const rowCount = Math.max(CAPITAL_HEIGHT, ...glyphs.map((glyph) => glyph.length));
  return Array.from({ length: rowCount }, (_, row) =>
    glyphs
      .map((glyph) => (row < glyph.length ? glyph[row] : '.'.repeat(glyph[0].length)))
      .join('.'),
  );
}

/** `text` must satisfy `mapTextSchema`. */
export function measureText(text: string, scale: number): GridSize {
  const rows = layOutText(text);
  return { width: rows[0].length * scale, height: rows.length * scale };
}

/** Returns the largest scale at which `text` is at most `width` cells wide, or the smallest scale. */
export function fitTextScale(text: string, width: number): number {
  const scale = Math.floor(width / measureText(text, 1).width);
  return clamp(scale, MINIMUM_TEXT_SCALE, MAXIMUM_TEXT_SCALE);
}

export function drawText(writer: CellWriter, text: string, scale: number, origin: Point): void {
  layOutText(text).forEach((pixels, row) => {
    for (const { 0: run, index: column } of pixels.matchAll(/#+/g)) {
      const firstX = origin.x + column * scale;
      for (let y = row * scale; y < (row + 1) * scale; y++) {
        writer.writeSpan(origin.y + y, firstX, firstX + run.length * scale - 1);
      }
    }
  });
}
