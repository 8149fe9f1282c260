import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { TILE_COLOR_BYTES, type RgbaImage } from '../../world/rgbaImage';
import { ELEVATION } from '../../world/tiles/elevation';
import { TILES } from '../../world/tiles/tileCatalog';

/**
 * Colours a cell from its tile, with a slight variation per cell and a darker edge where the
 * ground drops to the right or below. The terrain view adds a tint by height and light from the top
 * left. Coordinates are in cells.
 */
const MAP_SHADER_SOURCE = `
uniform shader tileIndexes;
uniform shader heights;
uniform shader tileTable;
uniform float isReliefShown;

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

float readHeight(float2 cell) {
  return heights.eval(cell).r;
}

half3 shadeRelief(half3 color, float2 cell, bool isAboveWater) {
  float rise = 0.0;
  for (int offset = -1; offset <= 1; offset++) {
    float2 across = float2(1.0, float(offset));
    float2 down = float2(float(offset), 1.0);
    rise += readHeight(cell + across) - readHeight(cell - across);
    rise += readHeight(cell + down) - readHeight(cell - down);
  }
  float light = rise / (abs(rise) + 0.16);
  float height = readHeight(cell);
  if (!isAboveWater) {
    return color * (0.62 + 1.1 * height + 0.06 * light);
  }
  half3 lowlandTint = mix(half3(0.42, 0.62, 0.36), half3(0.82, 0.74, 0.48), smoothstep(0.45, 0.66, height));
  half3 highlandTint = mix(half3(0.66, 0.52, 0.40), half3(0.97), smoothstep(0.78, 1.0, height));
  half3 tint = mix(lowlandTint, highlandTint, smoothstep(0.64, 0.76, height));
  return mix(color, tint, 0.4 + 0.4 * smoothstep(0.6, 0.75, height)) * (1.0 + 0.45 * light);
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
  half3 shadedColor = isReliefShown > 0.5
    ? shadeRelief(color, cell, isAboveWater)
    : color * (1.0 + variation - edgeShade);
  return half4(saturate(shadedColor), 1.0);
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
