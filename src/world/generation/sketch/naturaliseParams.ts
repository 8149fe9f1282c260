import type { GeographyParams } from '../genParams';

export const NATURALISE_SLIDER_IDS = ['coasts', 'mountains', 'rivers', 'climate', 'rain'] as const;

/** `mountains` adds ranges to the drawn ones. */
export interface NaturaliseParams extends GeographyParams {
  /** From 0, which follows the drawn coasts closely, to 100, which cuts deep bays. */
  readonly coasts: number;
}

export const DEFAULT_NATURALISE_PARAMS: NaturaliseParams = {
  theme: 'natural',
  coasts: 50,
  mountains: 20,
  rivers: 50,
  climate: 50,
  rain: 50,
};
