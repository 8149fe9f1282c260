import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { TILE_COLOR_BYTES, type RgbaImage } from '../../world/rgbaImage';
import { ELEVATION } from '../../world/tiles/elevation';
import { TILES } from '../../world/tiles/tileCatalog';

/**
 * Colours a cell from its tile, with a slight variation per cell and a darker edge where the
 * ground drops to the right or below. Coordinates are in cells.
 */
const MAP_SHADER_SOURCE = `
uniform shader tileIndexes;
uniform shader tileTable;

const float SAND_ELEVATION = ${ELEVATION.sand};

float readTile(float2 cell) {
  return floor(tileIndexes.eval(cell).r * 255.0 + 0.5);
}

float readElevation(float tile) {
  return floor(tileTable.eval(float2(tile + 0.5, 1.5)).r * 255.0 + 0.5);
}

float hashCell(float2 cell) {
  float3 mixed = fract(cell.xyx * float3(0.1173, 0.0941, 0.1319));
  mixed += dot(mixed, mixed.yzx + 27.19);
  return fract((mixed.x + mixed.y) * mixed.z);
}

half4 main(float2 position) {
  float2 cell = floor(position) + 0.5;
  float tile = readTile(cell);
  float elevation = readElevation(tile);
  float lowestNeighbor = min(
    readElevation(readTile(cell + float2(1.0, 0.0))),
    readElevation(readTile(cell + float2(0.0, 1.0)))
  );
  bool isAboveWater = elevation >= SAND_ELEVATION;
  float variation = (hashCell(cell) - 0.5) * (isAboveWater ? 0.07 : 0.025);
  float edgeShade = isAboveWater && lowestNeighbor < elevation ? 0.14 : 0.0;
  half3 color = tileTable.eval(float2(tile + 0.5, 0.5)).rgb;
  return half4(saturate(color * (1.0 + variation - edgeShade)), 1.0);
}`;

let mapEffect: SkRuntimeEffect | null = null;

export function getMapEffect(): SkRuntimeEffect {
  mapEffect ??= Skia.RuntimeEffect.Make(MAP_SHADER_SOURCE);
  if (!mapEffect) {
    throw new Error('The map shader did not compile');
  }
  return mapEffect;
}

const elevationPixels = TILES.flatMap(({ elevation }) => [elevation, elevation, elevation, 255]);

/** One column per catalog tile: its colour in row 0 and its elevation, as a grey value, in row 1. */
export const TILE_TABLE_IMAGE: RgbaImage = {
  width: TILES.length,
  height: 2,
  pixels: Uint8Array.from([...TILE_COLOR_BYTES, ...elevationPixels]),
};
