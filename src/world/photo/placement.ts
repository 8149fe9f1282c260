import { clamp } from '../arithmetic';
import { SIDE_LENGTH_BY_SIZE } from '../generation/genParams';
import type { CellRectangle } from '../geometry';
import type { GridSize } from '../tileGrid';
import {
  MAXIMUM_SCALE_PERCENTAGE,
  MINIMUM_SCALE_PERCENTAGE,
  type PhotoSettings,
  type Placement,
} from './photoSettings';

/** A larger picture is downscaled to this longer side while it is decoded. */
export const MAXIMUM_PICTURE_SIDE = 2 * SIDE_LENGTH_BY_SIZE.large;

function scaleSize({ width, height }: GridSize, factor: number): GridSize {
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
  };
}

function scaleToLongerSide(size: GridSize, sideLength: number): GridSize {
  return scaleSize(size, sideLength / Math.max(size.width, size.height));
}

/** Returns the size of a new world: the picture's aspect ratio, or a square when it is cropped. */
export function getNewWorldSize(pictureSize: GridSize, settings: PhotoSettings): GridSize {
  const sideLength = SIDE_LENGTH_BY_SIZE[settings.size];
  return settings.placement.framing === 'fit'
    ? scaleToLongerSide(pictureSize, sideLength)
    : { width: sideLength, height: sideLength };
}

function getPlacedSize(pictureSize: GridSize, mapSize: GridSize, placement: Placement): GridSize {
  const widthRatio = mapSize.width / pictureSize.width;
  const heightRatio = mapSize.height / pictureSize.height;
  const coveringSize = scaleSize(pictureSize, Math.max(widthRatio, heightRatio));
  const containedSize = scaleSize(pictureSize, Math.min(widthRatio, heightRatio));
  // A map whose shorter side was rounded from the picture's aspect ratio is filled exactly.
  const fittedSize = scaleToLongerSide(pictureSize, Math.max(mapSize.width, mapSize.height));
  const hasMapShape = fittedSize.width === mapSize.width && fittedSize.height === mapSize.height;
  const framedSize = placement.framing === 'fit' ? containedSize : coveringSize;
  return scaleSize(hasMapShape ? mapSize : framedSize, placement.scalePercentage / 100);
}

/** Keeps a smaller picture inside the map, and a larger one over all of it. */
function clampOffset(offset: number, pictureLength: number, mapLength: number): number {
  const limit = Math.abs(pictureLength - mapLength) / (2 * mapLength);
  return limit > 0 ? clamp(offset, -limit, limit) : 0;
}

export function clampPlacement(
  pictureSize: GridSize,
  mapSize: GridSize,
  placement: Placement,
): Placement {
  const scalePercentage = clamp(
    placement.scalePercentage,
    MINIMUM_SCALE_PERCENTAGE,
    MAXIMUM_SCALE_PERCENTAGE,
  );
  const { width, height } = getPlacedSize(pictureSize, mapSize, { ...placement, scalePercentage });
  return {
    framing: placement.framing,
    scalePercentage,
    offsetX: clampOffset(placement.offsetX, width, mapSize.width),
    offsetY: clampOffset(placement.offsetY, height, mapSize.height),
  };
}

export function getPictureRectangle(
  pictureSize: GridSize,
  mapSize: GridSize,
  placement: Placement,
): CellRectangle {
  const clampedPlacement = clampPlacement(pictureSize, mapSize, placement);
  const { width, height } = getPlacedSize(pictureSize, mapSize, clampedPlacement);
  return {
    x: Math.round((mapSize.width - width) / 2 + clampedPlacement.offsetX * mapSize.width),
    y: Math.round((mapSize.height - height) / 2 + clampedPlacement.offsetY * mapSize.height),
    width,
    height,
  };
}
