import type { LayoutId, ThemeId } from './generation/genParams';

export interface LayoutExample {
  readonly seed: string;
  readonly theme: ThemeId;
}

/** The world that illustrates each layout, with every other setting at its default. */
export const LAYOUT_EXAMPLES: Readonly<Record<LayoutId, LayoutExample>> = {
  continents: { seed: 'oak7', theme: 'natural' },
  islands: { seed: 'coral17', theme: 'fantasy' },
  archipelago: { seed: 'reef58', theme: 'natural' },
  pangaea: { seed: 'dune23', theme: 'desert' },
  'twin-lands': { seed: 'ember64', theme: 'cursed' },
  'ring-atoll': { seed: 'sugar31', theme: 'candy' },
  'lake-land': { seed: 'frost76', theme: 'frozen' },
};
