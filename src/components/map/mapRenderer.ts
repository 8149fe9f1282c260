import {
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkPaint,
  type SkPicture,
  type SkShader,
} from '@shopify/react-native-skia';
import { createSkiaImage } from '../../services/skiaImages';
import { listChunkRectangles, type CellRectangle } from '../../world/editing/chunks';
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

/** The texture includes the next column and row, which the shader reads for a cell's edge. */
function createChunkTexture(grid: TileGrid, chunk: CellRectangle): SkImage {
  const width = Math.min(chunk.width + 1, grid.width - chunk.x);
  const height = Math.min(chunk.height + 1, grid.height - chunk.y);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const sourceOffset = (chunk.y + row) * grid.width + chunk.x;
    pixels.set(grid.tiles.subarray(sourceOffset, sourceOffset + width), row * width);
  }
  return createSkiaImage({ width, height }, ColorType.Gray_8, pixels);
}

/** Draws a grid from one texture per chunk, so that an edit uploads only the chunks it touched. */
export class MapRenderer {
  private readonly tileTableShader = convertToShader(
    createSkiaImage(TILE_TABLE_IMAGE, ColorType.RGBA_8888, TILE_TABLE_IMAGE.pixels),
    0,
    0,
  );
  private readonly chunks: { rectangle: CellRectangle; paint: SkPaint }[];
  private readonly staleChunkIndexes: Set<number>;

  constructor(private readonly grid: TileGrid) {
    this.chunks = listChunkRectangles(grid).map((rectangle) => {
      const paint = Skia.Paint();
      // Anti-aliased edges would show as seams between chunks.
      paint.setAntiAlias(false);
      return { rectangle, paint };
    });
    this.staleChunkIndexes = new Set(this.chunks.keys());
  }

  invalidateChunks(chunkIndexes: ReadonlySet<number>): void {
    chunkIndexes.forEach((chunkIndex) => this.staleChunkIndexes.add(chunkIndex));
  }

  /** Returns the map in cell coordinates. The picture stays valid after `dispose`. */
  recordPicture(): SkPicture {
    this.staleChunkIndexes.forEach((chunkIndex) => this.updateChunk(chunkIndex));
    this.staleChunkIndexes.clear();

    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({
      x: 0,
      y: 0,
      width: this.grid.width,
      height: this.grid.height,
    });
    for (const { rectangle, paint } of this.chunks) {
      canvas.drawRect(rectangle, paint);
    }
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  dispose(): void {
    this.chunks.forEach(({ paint }) => paint.dispose());
    this.tileTableShader.dispose();
  }

  private updateChunk(chunkIndex: number): void {
    const { rectangle, paint } = this.chunks[chunkIndex];
    const indexShader = convertToShader(
      createChunkTexture(this.grid, rectangle),
      rectangle.x,
      rectangle.y,
    );
    const shader = getMapEffect().makeShaderWithChildren([], [indexShader, this.tileTableShader]);
    paint.setShader(shader);
    shader.dispose();
    indexShader.dispose();
  }
}
