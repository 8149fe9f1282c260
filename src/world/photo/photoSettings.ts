import type { Paint } from '../editing/paint';
import type { SizeId } from '../generation/genParams';
import type { RgbColor } from './colors';

export type PhotoMode = 'nearest-biome' | 'height-map' | 'color-key';

/** `fit` shows the whole picture, and `crop` fills the whole map. */
export type Framing = 'fit' | 'crop';

export interface Placement {
  readonly framing: Framing;
  /** The picture's size relative to the size that `framing` gives it. */
  readonly scalePercentage: number;
  /** From the map's centre to the picture's centre, as fractions of the map's width and height. */
  readonly offsetX: number;
  readonly offsetY: number;
}

export interface ColorKeyEntry {
  readonly color: RgbColor;
  /** The fraction of the picture's opaque pixels that are nearest to `color`. */
  readonly share: number;
  readonly paint: Paint;
}

export interface HeightMapSettings {
  /** The percentage of the luminance range that is water. */
  readonly seaLevel: number;
  readonly isInverted: boolean;
  readonly isContrastStretched: boolean;
  readonly hasGrass: boolean;
}

export interface PhotoSettings extends HeightMapSettings {
  readonly mode: PhotoMode;
  /** The longer side of a new world. An existing world keeps its size. */
  readonly size: SizeId;
  readonly placement: Placement;
  /** Whether `nearest-biome` may choose lava, explosives and grey goo. */
  readonly hasHazardTiles: boolean;
  readonly colorKey: readonly ColorKeyEntry[];
  readonly isCleanedUp: boolean;
  readonly isDithered: boolean;
}

export const MAXIMUM_SEA_LEVEL = 100;
export const MINIMUM_SCALE_PERCENTAGE = 10;
export const MAXIMUM_SCALE_PERCENTAGE = 200;

export const DEFAULT_PLACEMENT: Placement = {
  framing: 'fit',
  scalePercentage: 100,
  offsetX: 0,
  offsetY: 0,
};

export const DEFAULT_PHOTO_SETTINGS: PhotoSettings = {
  mode: 'nearest-biome',
  size: 'medium',
  placement: DEFAULT_PLACEMENT,
  hasHazardTiles: false,
  seaLevel: 40,
  isInverted: false,
  isContrastStretched: false,
  hasGrass: false,
  colorKey: [],
  isCleanedUp: false,
  isDithered: false,
};
