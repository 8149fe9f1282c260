import {
  geoAzimuthalEqualArea,
  geoAzimuthalEquidistant,
  geoEquirectangular,
  geoStereographic,
  type GeoProjection,
} from 'd3-geo';
import { clamp } from '../../src/world/arithmetic';
import type { SizeId } from '../../src/world/generation/genParams';
import type { Point } from '../../src/world/geometry';
import { getRealMapSize, type RegionId } from '../../src/world/realMaps/regions';
import type { GridSize } from '../../src/world/tileGrid';
import type { Coordinates } from './earthData';

const EARTH_RADIUS_KILOMETRES = 6371;
const EQUATOR_KILOMETRES = 2 * Math.PI * EARTH_RADIUS_KILOMETRES;

type FrameDefinition = readonly [
  createProjection: () => GeoProjection,
  center: Coordinates,
  /** At the scale of the centre. */
  widthKilometres: number,
];

const FRAME_DEFINITIONS: Readonly<Record<RegionId, FrameDefinition>> = {
  // Opposite 11° E lies the Bering Strait, so the map's edge divides no continent.
  planet: [geoEquirectangular, [11, 0], EQUATOR_KILOMETRES],
  europe: [geoAzimuthalEqualArea, [17, 54], 5100],
  asia: [geoAzimuthalEquidistant, [93, 43], 11800],
  'north-america': [geoStereographic, [-97, 48], 9800],
  'south-america': [geoAzimuthalEqualArea, [-61, -21], 8300],
  africa: [geoAzimuthalEqualArea, [17, 2], 8900],
  oceania: [geoAzimuthalEqualArea, [149, -22], 7900],
};

/** A grid and the projection from coordinates to its cells. */
export interface MapFrame extends GridSize {
  readonly projection: GeoProjection;
  /** The side of a cell at the centre of the map. */
  readonly cellKilometres: number;
}

export function createMapFrame(regionId: RegionId, size: SizeId): MapFrame {
  const { width, height } = getRealMapSize(regionId, size);
  const [createProjection, [longitude, latitude], widthKilometres] = FRAME_DEFINITIONS[regionId];
  const cellKilometres = widthKilometres / width;
  // At its centre, d3's stereographic projection has half the scale of the others.
  const scaleFactor = createProjection === geoStereographic ? 2 : 1;
  const projection = createProjection()
    .rotate([-longitude, -latitude])
    .scale((scaleFactor * EARTH_RADIUS_KILOMETRES) / cellKilometres)
    .translate([width / 2, height / 2]);
  return { width, height, projection, cellKilometres };
}

/** Returns the cell that contains `coordinates`, or undefined if they are outside the map. */
export function locateCell(frame: MapFrame, coordinates: Coordinates): Point | undefined {
  const [x, y] = frame.projection(coordinates) ?? [NaN, NaN];
  // The poles and the meridian of the planet's edge project onto the border, give or take rounding.
  const isWithin = (position: number, length: number): boolean =>
    position > -1e-6 && position < length + 1e-6;
  const getIndex = (position: number, length: number): number =>
    clamp(Math.floor(position), 0, length - 1);
  return isWithin(x, frame.width) && isWithin(y, frame.height)
    ? { x: getIndex(x, frame.width), y: getIndex(y, frame.height) }
    : undefined;
}

/** Returns the coordinates of a position in cells. */
export function getCoordinates({ projection }: MapFrame, x: number, y: number): Coordinates {
  const coordinates = projection.invert?.([x, y]);
  if (!coordinates) {
    throw new RangeError(`Position x=${x}, y=${y} has no coordinates`);
  }
  return coordinates;
}
