import { interpolate } from '../arithmetic';
import { SLIDER_MAXIMUM } from './genParams';

/** The values of a quantity with its slider at 0, 50 and 100. */
export type SliderRange = readonly [atMinimum: number, atMidpoint: number, atMaximum: number];

export function mapSlider(slider: number, [atMinimum, atMidpoint, atMaximum]: SliderRange): number {
  const offset = (2 * slider) / SLIDER_MAXIMUM - 1;
  return offset < 0
    ? interpolate(atMidpoint, atMinimum, -offset)
    : interpolate(atMidpoint, atMaximum, offset);
}
