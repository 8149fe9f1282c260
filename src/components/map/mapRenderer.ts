import {
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
  type SkShader,
} from '@shopify/react-native-skia';
import { createSkiaImage } from '../../services/skiaImages';
import { countChunks, getTextureRectangle, listChunkRectangles } from '../../world/editing/chunks';
import { cropValues } from '../../world/editing/gridTransforms';
import type { CellRectangle } from '../../world/geometry';
import type { TileGrid } from '../../world/tileGrid';
import { getMapEffect, TILE_TABLE_IMAGE } from './mapShader';

/** Disposes `image`: the returned shader holds its own reference to the pixels. */
function convertToShader(image: SkImage, x: number, y: number): SkShader {
  const matrix = Skia.Matrix().translate(x, y);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
    matrix,
  );
  image.dispose();
  return shader;
}

/**
 * Draws a grid from one texture per chunk and one picture per row of chunks, so that the cost of an
 * edit follows the chunks that it touched.
 */
export class MapRenderer {
  private readonly tileTableShader = convertToShader(
    createSkiaImage(TILE_TABLE_IMAGE, ColorType.RGBA_8888, TILE_TABLE_IMAGE.pixels),
    0,
    0,
  );
  private readonly chunks: { rectangle: CellRectangle; paint: SkPaint }[];
  private readonly columnCount: number;
  private readonly rowPictures = new Map<number, SkPicture>();

  constructor(
    private readonly grid: TileGrid,
    private readonly isReliefShown = false,
  ) {
    this.columnCount = countChunks(grid.width);
    this.chunks = listChunkRectangles(grid).map((rectangle) => {
      const paint = Skia.Paint();
      // Anti-aliased edges would show as seams between chunks.
      paint.setAntiAlias(false);
      return { rectangle, paint };
    });
    this.updateChunks(new Set(this.chunks.keys()));
  }

  updateChunks(chunkIndexes: ReadonlySet<number>): void {
    const staleRows = new Set<number>();
    chunkIndexes.forEach((chunkIndex) => {
      this.updateChunk(chunkIndex);
      staleRows.add(Math.floor(chunkIndex / this.columnCount));
    });
    staleRows.forEach((row) => this.updateRow(row));
  }

  /** Returns the map in cell coordinates. The picture stays valid after `dispose`. */
  recordPicture(): SkPicture {
    return this.recordDrawing((canvas) =>
      this.rowPictures.forEach((picture) => canvas.drawPicture(picture)),
    );
  }

  dispose(): void {
    this.chunks.forEach(({ paint }) => paint.dispose());
    this.rowPictures.forEach((picture) => picture.dispose());
    this.tileTableShader.dispose();
  }

  private recordDrawing(draw: (canvas: SkCanvas) => void): SkPicture {
    const { width, height } = this.grid;
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  private updateRow(row: number): void {
    const rowChunks = this.chunks.slice(row * this.columnCount, (row + 1) * this.columnCount);
    this.rowPictures.get(row)?.dispose();
    this.rowPictures.set(
      row,
      this.recordDrawing((canvas) =>
        rowChunks.forEach(({ rectangle, paint }) => canvas.drawRect(rectangle, paint)),
      ),
    );
  }

  private createTextureShader(values: Uint8Array, chunk: CellRectangle): SkShader {
    const rectangle = getTextureRectangle(chunk, this.grid);
    const pixels = cropValues(values, this.grid.width, rectangle);
    return convertToShader(
      createSkiaImage(rectangle, ColorType.Gray_8, pixels),
      rectangle.x,
      rectangle.y,
    );
  }

  private updateChunk(chunkIndex: number): void {
    const { rectangle, paint } = this.chunks[chunkIndex];
    const tileShader = this.createTextureShader(this.grid.tiles, rectangle);
    const heightShader = this.isReliefShown
      ? this.createTextureShader(this.grid.heights, rectangle)
      : undefined;
    // The effect needs all its children, but reads heights only for the relief.
    const shader = getMapEffect().makeShaderWithChildren(
      [Number(this.isReliefShown)],
      [tileShader, heightShader ?? tileShader, this.tileTableShader],
    );
    paint.setShader(shader);
    shader.dispose();
    heightShader?.dispose();
    tileShader.dispose();
  }
}
