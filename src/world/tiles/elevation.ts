/** The game's nine elevation levels. Heights 0 to 255 are divided evenly among them. */
export const ELEVATION = {
  deepOcean: 0,
  coastalOcean: 1,
  shallowWater: 2,
  sand: 3,
  lowSoil: 4,
  highSoil: 5,
  hills: 6,
  mountains: 7,
  summit: 8,
} as const;

export const ELEVATION_COUNT = 9;
export const HEIGHT_COUNT = 256;

/** Biomes cover these two levels. */
export function isSoilElevation(elevation: number): boolean {
  return elevation === ELEVATION.lowSoil || elevation === ELEVATION.highSoil;
}

export function getElevationOfHeight(height: number): number {
  return Math.floor((height * ELEVATION_COUNT) / HEIGHT_COUNT);
}

/** Returns the smallest height that belongs to `elevation`. */
export function getMinimumHeight(elevation: number): number {
  return Math.ceil((elevation * HEIGHT_COUNT) / ELEVATION_COUNT);
}

export function getMaximumHeight(elevation: number): number {
  return getMinimumHeight(elevation + 1) - 1;
}

/** Returns the height in the middle of `elevation`, which a newly painted cell takes. */
export function getDefaultHeight(elevation: number): number {
  return Math.floor(((elevation + 0.5) * HEIGHT_COUNT) / ELEVATION_COUNT);
}
