import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { FeatureCollection, MultiLineString } from 'geojson';

/** Longitude and latitude in degrees. */
export type Coordinates = [longitude: number, latitude: number];

export const SURFACE = { ocean: 0, land: 1, lake: 2, glacier: 3, iceShelf: 4 } as const;

/** The surface raster's resolution, and that of the other rasters. */
export const SURFACE_CELLS_PER_DEGREE = 24;
export const CELLS_PER_DEGREE = 12;

const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** In cells of about 9 km. */
const RELIEF_WINDOW_RADIUS = 2;

export interface RiverLine {
  /** From 1 for the largest rivers to 10 for the smallest. */
  readonly rank: number;
  readonly points: readonly Coordinates[];
}

/** The rasters are equirectangular and row-major, from 90° N, 180° W. */
export interface EarthData {
  readonly surface: Uint8Array;
  /** In metres, negative on the sea floor. */
  readonly elevation: Int16Array;
  /** The elevation range in metres within about 45 km, counting the sea as level. */
  readonly relief: Int16Array;
  /** IGBP classes. */
  readonly landCover: Uint8Array;
  /** Köppen-Geiger classes. */
  readonly climate: Uint8Array;
  readonly rivers: readonly RiverLine[];
}

export function getRasterIndex([longitude, latitude]: Coordinates, cellsPerDegree: number): number {
  const columnCount = 360 * cellsPerDegree;
  const row = Math.min(180 * cellsPerDegree - 1, Math.floor((90 - latitude) * cellsPerDegree));
  return row * columnCount + (Math.floor((longitude + 180) * cellsPerDegree) % columnCount);
}

function filterWindow(values: Int16Array, select: (a: number, b: number) => number): Int16Array {
  const filterAxis = (source: Int16Array, stride: number): Int16Array =>
    source.map((value, index) => {
      let result = value;
      for (let offset = -RELIEF_WINDOW_RADIUS; offset <= RELIEF_WINDOW_RADIUS; offset++) {
        const neighbor = index + offset * stride;
        if (neighbor >= 0 && neighbor < source.length) {
          result = select(result, source[neighbor]);
        }
      }
      return result;
    });
  return filterAxis(filterAxis(values, 1), COLUMN_COUNT);
}

function computeRelief(elevation: Int16Array): Int16Array {
  const altitudes = elevation.map((metres) => Math.max(0, metres));
  const minima = filterWindow(altitudes, Math.min);
  return filterWindow(altitudes, Math.max).map((maximum, index) => maximum - minima[index]);
}

function readRivers(filePath: string): RiverLine[] {
  const { features } = JSON.parse(readFileSync(filePath, 'utf8')) as FeatureCollection<
    MultiLineString,
    { scalerank: number }
  >;
  return features.flatMap(({ geometry, properties }) =>
    geometry.coordinates.map((points) => ({
      rank: properties.scalerank,
      points: points as Coordinates[],
    })),
  );
}

export function readEarthData(sourceDirectory: string): EarthData {
  const readRaster = (fileName: string): Uint8Array =>
    new Uint8Array(gunzipSync(readFileSync(path.join(sourceDirectory, fileName))));
  const elevation = new Int16Array(readRaster('elevation-4320x2160.int16le.gz').buffer);
  return {
    surface: readRaster('surface-8640x4320.uint8.gz'),
    elevation,
    relief: computeRelief(elevation),
    landCover: readRaster('land-cover-4320x2160.uint8.gz'),
    climate: readRaster('climate-4320x2160.uint8.gz'),
    rivers: readRivers(path.join(sourceDirectory, 'rivers.geojson')),
  };
}
