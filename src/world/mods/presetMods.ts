import type { RuleMod } from './ruleMod';

export interface PresetMod extends RuleMod {
  readonly description: string;
}

const PRESET_DEFINITIONS = [
  {
    id: 'peaceful-kingdoms',
    name: 'Peaceful Kingdoms',
    description: 'No new wars or rebellions',
    laws: {
      world_law_diplomacy: false,
      world_law_rebellions: false,
      world_law_border_stealing: false,
      world_law_angry_civilians: false,
    },
  },
  {
    id: 'total-chaos',
    name: 'Total Chaos',
    description: 'Wars, rebels and disasters on',
    laws: {
      world_law_diplomacy: true,
      world_law_rebellions: true,
      world_law_border_stealing: true,
      world_law_angry_civilians: true,
      world_law_civ_army: true,
      world_law_disasters_nature: true,
      world_law_disasters_other: true,
      world_law_rat_plague: true,
      world_law_peaceful_monsters: false,
      world_law_gaias_covenant: false,
    },
  },
  {
    id: 'eternal-winter',
    name: 'Eternal Winter',
    description: 'Snow and ice should never melt',
    laws: { world_law_forever_cold: true, age_sun: false },
  },
  {
    id: 'lava-world',
    name: 'Lava World',
    description: 'Lava never cools',
    laws: { world_law_forever_lava: true, age_tears: false },
  },
  {
    id: 'wild-nature',
    name: 'Wild Nature',
    description: 'Plants should grow fast and thick',
    laws: {
      world_law_spread_trees: true,
      world_law_spread_fungi: true,
      world_law_spread_plants: true,
      world_law_spread_fast_trees: true,
      world_law_spread_fast_fungi: true,
      world_law_spread_fast_plants: true,
      world_law_spread_density_high: true,
      world_law_vegetation_random_seeds: true,
      world_law_roots_without_borders: true,
      world_law_animals_spawn: true,
      world_law_animals_babies: true,
    },
  },
  {
    id: 'weird-science',
    name: 'Weird Science',
    description: 'Extra random traits',
    laws: {
      world_law_gene_spaghetti: true,
      world_law_mutant_box: true,
      world_law_glitched_noosphere: true,
      world_law_evolution_events: true,
    },
  },
  {
    id: 'immortal-civs',
    name: 'Immortal Civs',
    description: 'No hunger, no old age',
    laws: { world_law_hunger: false, world_law_old_age: false },
  },
  {
    id: 'plant-pranks',
    name: 'Plant Pranks',
    description: 'Plants should trip, tickle and bite',
    laws: {
      world_law_exploding_mushrooms: true,
      world_law_entanglewood: true,
      world_law_bark_bites_back: true,
      world_law_plants_tickles: true,
      world_law_root_pranks: true,
      world_law_nectar_nap: true,
    },
  },
  {
    id: 'tiny-towns',
    name: 'Tiny Towns',
    description: 'Towns stop at 100 people',
    laws: { world_law_civ_limit_population_100: true, world_law_civ_migrants: false },
  },
  {
    id: 'tumor-outbreak',
    name: 'Tumor Outbreak',
    description: 'Tumor ground should never fade',
    laws: { world_law_forever_tumor_creep: true },
  },
] as const;

export type PresetModId = (typeof PRESET_DEFINITIONS)[number]['id'];

export const PRESET_MODS: readonly PresetMod[] = PRESET_DEFINITIONS.map((definition) => ({
  ...definition,
  preset: true,
  createdAt: new Date(0).toISOString(),
}));

export function findPresetMod(modId: string): PresetMod | undefined {
  return PRESET_MODS.find(({ id }) => id === modId);
}
