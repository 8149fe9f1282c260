import { createRandom, pickItem, pickNumber, type Random } from '../random';
import { ELEVATION, getMinimumHeight } from '../tiles/elevation';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field, type LandMask } from './field';
import type { GeographyParams } from './genParams';
import { mapSlider, type SliderRange } from './sliderRange';
import { THEMES } from './themes';
import { createNoiseField } from './valueNoise';

/** Both fields run from about 0 (polar, arid) to about 1 (tropical, drenched). */
export interface Climate {
  readonly temperature: Field;
  readonly rainfall: Field;
}

const NOISE_FREQUENCY = 5;
const NOISE_OCTAVE_COUNT = 4;
const LOWLAND_HEIGHT = getMinimumHeight(ELEVATION.lowSoil);

const MEAN_TEMPERATURE: SliderRange = [0.1, 0.6, 1];
/** Temperature difference from the top of the map to the bottom. */
const LATITUDE_GRADIENT = 0.72;
/** Largest difference from left to right, which keeps climate zones from lying level. */
const MAXIMUM_TILT = 0.25;
const COOLING_PER_HEIGHT = 0.0016;

const MEAN_RAINFALL: SliderRange = [0, 0.52, 1];
const RAINFALL_NOISE = 0.62;
const RAINFALL_PER_HUMIDITY = 0.55;
const MEAN_HUMIDITY = 0.62;
/** Share of a cell's air that comes from the row before instead of the column before. */
const CROSSWIND_RANGE = [0.25, 0.5] as const;
// Fractions by which the air's humidity changes in one cell.
const EVAPORATION_RATE = 0.09;
const LOWLAND_DRYING_RATE = 0.008;
const DRYING_RATE_PER_SQUARED_HEIGHT = 0.000009;

function computeTemperature(
  random: Random,
  heights: Field,
  noise: Field,
  noiseAmplitude: number,
  mean: number,
): Field {
  const side = FIELD_SIDE;
  const tilt = pickNumber(random, -MAXIMUM_TILT, MAXIMUM_TILT);
  const temperature = new Float32Array(FIELD_CELL_COUNT);
  for (let y = 0, index = 0; y < side; y++) {
    const rowTemperature = mean + (y / side - 0.5) * LATITUDE_GRADIENT;
    for (let x = 0; x < side; x++, index++) {
      temperature[index] =
        rowTemperature +
        (x / side - 0.5) * tilt +
        noise[index] * noiseAmplitude -
        (heights[index] - LOWLAND_HEIGHT) * COOLING_PER_HEIGHT;
    }
  }
  return temperature;
}

/**
 * Blows air diagonally across the map. It gains humidity over water and loses it over land, most
 * of all over mountains, which leaves a rain shadow behind them.
 */
function computeHumidity(random: Random, landMask: LandMask, heights: Field): Field {
  const side = FIELD_SIDE;
  const stepX = pickItem(random, [1, -1]);
  const stepY = pickItem(random, [1, -1]);
  const crosswind = pickNumber(random, ...CROSSWIND_RANGE);
  const humidity = new Float32Array(FIELD_CELL_COUNT).fill(1);
  for (let row = 1; row < side; row++) {
    let index = (stepY > 0 ? row : side - 1 - row) * side + (stepX > 0 ? 1 : side - 2);
    let air = 1;
    for (let column = 1; column < side; column++, index += stepX) {
      air += (humidity[index - stepY * side] - air) * crosswind;
      if (landMask[index]) {
        const altitude = heights[index] - LOWLAND_HEIGHT;
        air -= air * (LOWLAND_DRYING_RATE + altitude * altitude * DRYING_RATE_PER_SQUARED_HEIGHT);
      } else {
        air += (1 - air) * EVAPORATION_RATE;
      }
      humidity[index] = air;
    }
  }
  return humidity;
}

function computeRainfall(humidity: Field, noise: Field, mean: number): Field {
  const rainfall = new Float32Array(FIELD_CELL_COUNT);
  for (let index = 0, count = rainfall.length; index < count; index++) {
    rainfall[index] =
      mean +
      (humidity[index] - MEAN_HUMIDITY) * RAINFALL_PER_HUMIDITY +
      noise[index] * RAINFALL_NOISE;
  }
  return rainfall;
}

export function simulateClimate(
  seed: string,
  params: GeographyParams,
  landMask: LandMask,
  heights: Field,
): Climate {
  const random = createRandom(seed, 'climate');
  const theme = THEMES[params.theme];
  const spectrum = {
    frequency: NOISE_FREQUENCY,
    octaveCount: NOISE_OCTAVE_COUNT,
    persistence: theme.climateRoughness,
  };
  const temperatureNoise = createNoiseField(random, spectrum);
  const rainfallNoise = createNoiseField(random, spectrum);
  const meanTemperature = mapSlider(params.climate, MEAN_TEMPERATURE);
  const temperature = computeTemperature(
    random,
    heights,
    temperatureNoise,
    theme.temperatureNoise,
    meanTemperature,
  );
  const humidity = computeHumidity(random, landMask, heights);
  const meanRainfall = mapSlider(params.rain, MEAN_RAINFALL);
  return { temperature, rainfall: computeRainfall(humidity, rainfallNoise, meanRainfall) };
}
